import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import Banner from "../../../components/Banner";
import { selectLocating } from "../../redux/activeSpotSlice";
import { selectUnits } from "../../redux/settingsSlice";
import { locatingBanner, settledBanner, WEAK_BANNER } from "./positionBanners";

const LONGEST_BANNERS = [
  WEAK_BANNER,
  locatingBanner({ lat: 0, accuracyM: 9900 }, "metric"),
];

/** Always as tall as its longest banner, so a new one never moves the keys. */
export default function PositionStatus({ spot }) {
  const locating = useSelector(selectLocating);
  const units = useSelector(selectUnits);
  const banner = locating
    ? locatingBanner(spot, units)
    : settledBanner(spot, units);

  return (
    <View style={styles.stack}>
      {LONGEST_BANNERS.map((longest) => (
        <View key={longest.message} aria-hidden style={styles.spacer}>
          <Banner {...longest} />
        </View>
      ))}
      <Banner {...banner} style={styles.shown} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: "row" },
  spacer: { width: "100%", marginRight: "-100%", opacity: 0 },
  shown: { width: "100%" },
});
