import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";
import Card from "../../../components/Card";
import Explanation from "../../../components/Explanation";
import Icon from "../../../components/Icon";
import { radius } from "../../theme/sizes";
import { clockHour, compassWord, wrapDegrees } from "../../utils/geo/angles";
import { useHeading } from "./useHeading";
import { useSpokenUpdates } from "./useSpokenUpdates";

/** Holds the heading itself, so that a compass tick renders nothing else. */
export default function CompassArrow({ bearing, spokenDistance }) {
  const { colors } = useTheme();
  const dialSize = useWindowDimensions().height / 4;
  const heading = useHeading();
  const angle =
    heading === null ? null : wrapDegrees(Math.round(bearing) - heading);
  const direction =
    angle === null
      ? `Head ${compassWord(bearing)}`
      : `${clockHour(angle)} o'clock`;
  const sentence = `${direction}, ${spokenDistance}`;
  useSpokenUpdates(sentence);

  if (angle === null) {
    return (
      <Explanation
        icon="compass-off-outline"
        title={direction}
        message="There is no compass reading."
      />
    );
  }
  return (
    <Card
      accessible
      role="img"
      aria-label={sentence}
      style={[styles.dial, { width: dialSize, height: dialSize }]}
    >
      <View style={{ transform: [{ rotate: `${angle}deg` }] }}>
        <Icon name="navigation" size={dialSize * 0.7} color={colors.primary} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
