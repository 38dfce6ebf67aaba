import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, space } from "../src/theme/sizes";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";

/** A message in one of the four tones. `action` is `{label, onPress}`. */
export default function Banner({ tone, icon, message, action, style }) {
  const { ink, fill } = useTheme().colors.tones[tone];

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: fill, borderColor: ink },
        style,
      ]}
    >
      <View style={styles.line}>
        <Icon name={icon} size={20} color={ink} />
        <AppText kind="smallLabel" color={ink} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: StyleSheet.hairlineWidth,
  },
  // A short action fits beside the message, and a longer one wraps below it.
  line: {
    flexGrow: 99,
    flexBasis: "65%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  message: { flexShrink: 1 },
});
