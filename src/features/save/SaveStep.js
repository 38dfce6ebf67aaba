import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import ConfirmDialog from "../../../components/ConfirmDialog";
import GarageSign from "../../../components/garage/GarageSign";
import { useNow } from "../../hooks/useNow";
import { selectActiveSpot } from "../../redux/activeSpotSlice";
import { selectCar } from "../../redux/settingsSlice";
import { saveSpot } from "../../services/saveSpot";
import { SECOND } from "../../utils/time";
import { questionBeforeSaving } from "../../utils/saveQuestion";
import Waiting from "./Waiting";

/** Asks what has to be asked, saves once, and gives way to Spot Detail. */
export default function SaveStep({ origin, disconnect, openedAt }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  // Held, so that the spot saved here is never offered for replacing.
  const [oldSpot] = useState(useSelector(selectActiveSpot));
  const car = useSelector(selectCar);
  const now = useNow(SECOND);
  const hasSaved = useRef(false);

  const question = questionBeforeSaving({
    oldSpot,
    car,
    disconnect,
    openedAt,
    now,
  });
  const mustAsk = question !== null;

  const save = useCallback(() => {
    if (hasSaved.current) return;
    hasSaved.current = true;
    if (dispatch(saveSpot(origin))) navigation.replace("SpotDetail");
    else navigation.goBack();
  }, [dispatch, navigation, origin]);

  useEffect(() => {
    if (!mustAsk) save();
  }, [mustAsk, save]);

  return (
    <>
      <Waiting />
      {mustAsk && (
        <ConfirmDialog
          {...question}
          onConfirm={save}
          onCancel={() => navigation.goBack()}
        >
          {oldSpot && <GarageSign spot={oldSpot} size="small" />}
        </ConfirmDialog>
      )}
    </>
  );
}
