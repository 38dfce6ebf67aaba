import { useSelector } from "react-redux";
import Button from "../../../components/Button";
import AskBeforeLeaving from "../../../components/forms/AskBeforeLeaving";
import Screen from "../../../components/Screen";
import { useAccess } from "../../hooks/useAccess";
import { selectActiveSpot } from "../../redux/activeSpotSlice";
import { isWeak } from "../../utils/geo/position";
import GarageEditor from "../garage/GarageEditor";
import PhotoButton from "../photos/PhotoButton";
import PhotosSection from "../photos/PhotosSection";
import MeterSection from "../timer/MeterSection";
import DeleteSpotButton from "./DeleteSpotButton";
import PositionCard from "./PositionCard";
import PositionStatus from "./PositionStatus";
import ShareButton from "./ShareButton";
import UpdatePositionButton from "./UpdatePositionButton";

export default function SpotDetailScreen({ navigation }) {
  const spot = useSelector(selectActiveSpot);
  const [cameraAccess, requestCamera] = useAccess("camera");
  // A deleted spot's screen lives on while it slides away.
  if (!spot) return null;

  return (
    <Screen
      title="Your spot"
      actions={
        <>
          <ShareButton spot={spot} />
          <DeleteSpotButton spot={spot} />
        </>
      }
      buttons={
        <>
          <PhotoButton
            spot={spot}
            access={cameraAccess}
            onRequestAccess={requestCamera}
          />
          <Button
            kind="main"
            label="Done"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <PositionStatus spot={spot} />
      <AskBeforeLeaving>
        <GarageEditor spot={spot} />
      </AskBeforeLeaving>
      <PhotosSection spot={spot} isCameraRefused={cameraAccess === "refused"} />
      <MeterSection spot={spot} />
      <PositionCard spot={spot} />
      {isWeak(spot) && <UpdatePositionButton />}
    </Screen>
  );
}
