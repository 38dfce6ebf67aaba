import { ScrollView, StyleSheet } from "react-native";
import Explanation from "../../../components/Explanation";
import { space } from "../../theme/sizes";
import { hasPosition } from "../../utils/geo/position";

const NO_SPOT = {
  icon: "parking",
  title: "Ready to park",
  message: "Your spots stay on this phone.",
};
const PARKED = {
  icon: "car",
  title: "Your car is saved",
  message: "Find My Car points the way back.",
};
const NO_POSITION = {
  icon: "map-marker-off-outline",
  title: "No pin for this spot",
  message: "A code or a photo will get you back.",
};

function explanationFor(spot) {
  if (!spot) return NO_SPOT;
  return hasPosition(spot) ? PARKED : NO_POSITION;
}

export default function PlainPanel({ spot, bottomInset }) {
  return (
    <ScrollView
      style={{ marginBottom: bottomInset }}
      contentContainerStyle={styles.panel}
    >
      <Explanation {...explanationFor(spot)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingHorizontal: space.lg },
});
