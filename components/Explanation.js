import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, space } from "../src/theme/sizes";
import AppText from "./AppText";
import Icon from "./Icon";

/** A picture, a title and a sentence: for empty, refused and error states. */
export default function Explanation({ icon, tone = "info", title, message }) {
  const { ink, fill } = useTheme().colors.tones[tone];

  return (
    <View style={styles.explanation}>
      <View style={[styles.disc, { backgroundColor: fill }]}>
        <Icon name={icon} size={42} color={ink} />
      </View>
      <AppText kind="title" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText style={styles.text}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.sm,
  },
  disc: { padding: space.md, borderRadius: radius.pill },
  text: { maxWidth: "100%", textAlign: "center" },
});
