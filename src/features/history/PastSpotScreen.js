import { useSelector } from "react-redux";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import GarageSign from "../../../components/garage/GarageSign";
import Screen from "../../../components/Screen";
import { useNow } from "../../hooks/useNow";
import { selectEndedSpot } from "../../redux/historySlice";
import { formatDayAndClock } from "../../utils/formatTime";
import { MINUTE } from "../../utils/time";
import Thumbnails from "../photos/Thumbnails";
import DeleteSpotButton from "../spot/DeleteSpotButton";
import PositionCard from "../spot/PositionCard";

export default function PastSpotScreen({ route }) {
  const spot = useSelector((state) => selectEndedSpot(state, route.params.id));
  const now = useNow(MINUTE);
  // A deleted spot's screen lives on while it slides away.
  if (!spot) return null;

  return (
    <Screen title="Past spot" actions={<DeleteSpotButton spot={spot} />}>
      <GarageSign spot={spot} />
      <Card>
        {spot.note !== "" && <AppText kind="label">{spot.note}</AppText>}
        <AppText>Parked {formatDayAndClock(spot.savedAt, now)}</AppText>
        {spot.endedAt && (
          <AppText>Ended {formatDayAndClock(spot.endedAt, now)}</AppText>
        )}
      </Card>
      <Thumbnails spot={spot} />
      <PositionCard spot={spot} />
    </Screen>
  );
}
