import { Pressable, StyleSheet } from "react-native";
import { DISABLED_OPACITY, TOUCH_TARGET } from "../src/theme/sizes";

/** The base of every control: a role, a label, a thumb's size and feedback. */
export default function Touchable({
  role = "button",
  label,
  isDisabled = false,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});
