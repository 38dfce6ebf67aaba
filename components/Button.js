import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, space } from "../src/theme/sizes";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const paintsFor = (colors) => ({
  main: { ink: colors.onPrimary, fill: colors.primary },
  danger: { ink: colors.onPrimary, fill: colors.error },
  outlined: { ink: colors.heading, fill: colors.surface, edge: colors.outline },
  link: { ink: colors.link, fill: "transparent" },
});

/** Unlike Paper's button, its label wraps at large text sizes. */
export default function Button({ kind = "outlined", icon, label, ...props }) {
  const { colors } = useTheme();
  const { ink, fill, edge = fill } = paintsFor(colors)[kind];

  return (
    <Touchable
      label={label}
      style={[
        styles.button,
        styles[kind],
        { backgroundColor: fill, borderColor: edge },
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <AppText kind="label" color={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    padding: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  main: { flexGrow: 4, minHeight: 52 },
  danger: { flexGrow: 4 },
  outlined: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: "center" },
});
