import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { space, TOUCH_TARGET } from "../src/theme/sizes";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function Chip({
  text,
  detail,
  label = text,
  icon,
  paint,
  ...props
}) {
  const { colors } = useTheme();
  const { ink, fill } = paint ?? { ink: colors.heading, fill: colors.surface };

  return (
    <Touchable
      label={label}
      style={[
        styles.chip,
        { backgroundColor: fill, borderColor: colors.outline },
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <View style={styles.text}>
        <AppText kind="smallLabel" color={ink}>
          {text}
        </AppText>
        {Boolean(detail) && (
          <AppText kind="detail" color={ink}>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
  },
  text: { flexShrink: 1, alignItems: "center" },
});
