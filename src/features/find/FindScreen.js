import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/Button";
import SignOrAddLevel from "../../../components/garage/SignOrAddLevel";
import Screen from "../../../components/Screen";
import { useDevice } from "../../context/DeviceContext";
import { givesFixes, useAccess } from "../../hooks/useAccess";
import { useIsShowing } from "../../hooks/useIsShowing";
import { selectActiveSpot } from "../../redux/activeSpotSlice";
import { markFound } from "../../services/changeSpot";
import { openInMaps } from "../../services/handOver";
import { hasPosition } from "../../utils/geo/position";
import Thumbnails from "../photos/Thumbnails";
import LocationBanner from "../save/LocationBanner";
import MeterChip from "../timer/MeterChip";
import Guidance from "./Guidance";
import NoteCard from "./NoteCard";
import StaleFixBanner from "./StaleFixBanner";
import { useWalk } from "./useWalk";

export default function FindScreen({ navigation }) {
  const spot = useSelector(selectActiveSpot);
  // An ended spot's screen lives on while it slides away.
  return spot && <Find spot={spot} navigation={navigation} />;
}

function Find({ spot, navigation }) {
  const dispatch = useDispatch();
  const { system } = useDevice();
  const isShowing = useIsShowing();
  const [access, requestAccess] = useAccess("location");
  const canGuide = hasPosition(spot) && givesFixes(access);
  const walk = useWalk(spot, canGuide);
  const isUpToTheCode = !hasPosition(spot) || walk?.nearness === "inside";

  useEffect(() => {
    if (isShowing) return system.keepAwake();
  }, [isShowing, system]);

  function handleFound() {
    navigation.popToTop();
    dispatch(markFound());
  }

  return (
    <Screen
      title="Find My Car"
      buttons={
        <>
          {hasPosition(spot) && (
            <Button
              label="Open in maps"
              onPress={() => dispatch(openInMaps(spot))}
            />
          )}
          <Button
            kind="main"
            icon="check"
            label="I found it"
            onPress={handleFound}
          />
        </>
      }
    >
      <SignOrAddLevel
        spot={spot}
        size={isUpToTheCode ? "large" : "regular"}
        onAddLevel={() => navigation.navigate("SpotDetail")}
      />
      {hasPosition(spot) && (
        <LocationBanner access={access} onRequestAccess={requestAccess} />
      )}
      {walk && <StaleFixBanner fix={walk.fix} />}
      <Guidance spot={spot} walk={walk} canGuide={canGuide} />
      <MeterChip spot={spot} />
      <NoteCard spot={spot} />
      <Thumbnails spot={spot} />
    </Screen>
  );
}
