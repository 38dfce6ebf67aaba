import Explanation from "../../../components/Explanation";
import Screen from "../../../components/Screen";

export default function Waiting() {
  return (
    <Screen title="Park Here">
      <Explanation
        icon="map-marker-plus"
        title="Mark your spot"
        message="Stay by the car."
      />
    </Screen>
  );
}
