import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import AppText from "../../../components/AppText";
import { selectUnits } from "../../redux/settingsSlice";
import { space } from "../../theme/sizes";
import { formatDistance, speakDistance } from "../../utils/formatDistance";
import { formatMinutes } from "../../utils/formatTime";
import { compassWord } from "../../utils/geo/angles";
import { joinFilled } from "../../utils/text";
import CompassArrow from "./CompassArrow";
import { useWalkingMinutes } from "./useWalkingMinutes";

export default function Pointer({ spot, walk }) {
  const units = useSelector(selectUnits);
  const minutes = useWalkingMinutes(walk, spot);
  const spokenDistance = speakDistance(walk.distanceM, units);

  return (
    <View style={styles.pointer}>
      <CompassArrow bearing={walk.bearing} spokenDistance={spokenDistance} />
      <View style={styles.figures}>
        <AppText kind="display" aria-label={spokenDistance}>
          {formatDistance(walk.distanceM, units)}
        </AppText>
        <AppText>
          {joinFilled([
            minutes && `${formatMinutes(minutes)} walk`,
            compassWord(walk.bearing),
          ])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pointer: { alignItems: "center", gap: space.xs },
  figures: { alignItems: "center" },
});
