import { useDispatch, useSelector } from "react-redux";
import AppText from "../../../components/AppText";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import { selectJustFoundSpot } from "../../redux/historySlice";
import { undoFound } from "../../services/changeSpot";
import ActionCard from "./ActionCard";
import ParkButton from "./ParkButton";

export default function NoSpotCard() {
  const dispatch = useDispatch();
  const justFound = useSelector(selectJustFoundSpot);

  return (
    <ActionCard
      buttons={
        <>
          <Button label="Find My Car" isDisabled />
          <ParkButton kind="main" icon="map-marker-plus" />
        </>
      }
    >
      {justFound && (
        <Banner
          tone="success"
          icon="check-circle-outline"
          message="Car found. The spot is now in History."
          action={{ label: "Undo", onPress: () => dispatch(undoFound()) }}
        />
      )}
      <AppText kind="title" role="heading">
        No car saved yet
      </AppText>
      <AppText>
        Tap Park Here before you walk away. It works underground, too.
      </AppText>
    </ActionCard>
  );
}
