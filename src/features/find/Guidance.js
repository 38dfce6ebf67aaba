import { useEffect } from "react";
import { useSelector } from "react-redux";
import Card from "../../../components/Card";
import Explanation from "../../../components/Explanation";
import { useDevice } from "../../context/DeviceContext";
import { selectUnits } from "../../redux/settingsSlice";
import { formatRoughDistance } from "../../utils/formatDistance";
import { hasCode } from "../../utils/garage/code";
import { speakCode } from "../../utils/garage/wordCode";
import { hasPosition } from "../../utils/geo/position";
import Pointer from "./Pointer";

/** The arrow, or what there is to say when an arrow would lie. */
export default function Guidance({ spot, walk, canGuide }) {
  const units = useSelector(selectUnits);
  const clue = whatToLookFor(spot);

  if (!hasPosition(spot)) {
    return (
      <Notice
        icon="map-marker-off-outline"
        title="No arrow for this spot"
        message={`It was saved without GPS. ${clue}`}
      />
    );
  }
  if (!canGuide) return null;
  if (!walk) {
    return (
      <Notice
        icon="crosshairs-gps"
        title="Waiting for GPS"
        message={`The arrow shows once there is a signal. ${clue}`}
      />
    );
  }
  if (walk.nearness !== "inside") return <Pointer spot={spot} walk={walk} />;

  const distance = formatRoughDistance(walk.distanceM, units);
  const error = formatRoughDistance(walk.errorM, units);
  return walk.isVague ? (
    <Notice
      tone="warning"
      icon="signal-off"
      title="GPS can do no more"
      message={`It can't get you nearer than about ${error}. ${clue}`}
    />
  ) : (
    <Notice
      tone="success"
      icon="map-marker-radius"
      title="You're close"
      message={`About ${distance} away, give or take ${error}. ${clue}`}
    />
  );
}

function whatToLookFor(spot) {
  if (hasCode(spot)) return `Look for ${speakCode(spot)}.`;
  if (spot.address) return `Look near ${spot.address}.`;
  return spot.photoNames.length > 0 ? "Go by your photos." : "";
}

function Notice(explanation) {
  const { system } = useDevice();
  const { title } = explanation;

  useEffect(() => {
    system.announce(title);
  }, [system, title]);

  return (
    <Card>
      <Explanation {...explanation} />
    </Card>
  );
}
