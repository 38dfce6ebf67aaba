import { ScrollView, StyleSheet } from "react-native";
import Card from "../../../components/Card";
import Row from "../../../components/Row";
import { space } from "../../theme/sizes";

/** Floats over the map. On a small phone its text scrolls and its buttons stay. */
export default function ActionCard({ buttons, children }) {
  return (
    <Card style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      <Row>{buttons}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: space.md },
  body: { gap: space.sm },
});
