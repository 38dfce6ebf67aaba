import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import { paintFor } from "../../theme/colors";
import { radius } from "../../theme/sizes";

const SHORT_LEVEL = /^[\w.-]{1,4}$/;

/** A square of the spot's color, holding its level if that is short. */
export default function LevelBadge({ spot }) {
  const { colors } = useTheme();
  const { ink, fill } = paintFor(spot.colorTag, colors);

  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: fill, borderColor: colors.outline },
      ]}
    >
      {SHORT_LEVEL.test(spot.level) ? (
        <AppText
          kind="heading"
          color={ink}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {spot.level}
        </AppText>
      ) : (
        <Icon name="car" color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
