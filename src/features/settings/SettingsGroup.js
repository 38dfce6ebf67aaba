import { StyleSheet } from "react-native";
import Card from "../../../components/Card";
import Section from "../../../components/Section";
import { space } from "../../theme/sizes";

export default function SettingsGroup({ caption, children }) {
  return (
    <Section caption={caption}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
});
