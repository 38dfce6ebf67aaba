import { useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { selectHistory } from "../../redux/historySlice";
import { recallGarage } from "../../utils/garage/recallGarage";

/**
 * What History remembers of this garage, and a function that pins it, so that
 * a later fix changes no chip or key under the driver's thumb.
 */
export function useRecalledGarage(spot) {
  const history = useSelector(selectHistory);
  const [pinnedSpot, setPinnedSpot] = useState(null);
  const { lat, lng, accuracyM, source } = pinnedSpot ?? spot;

  const garage = useMemo(
    () => recallGarage(history, { lat, lng, accuracyM, source }),
    [history, lat, lng, accuracyM, source],
  );
  const pinGarage = () => setPinnedSpot(pinnedSpot ?? spot);

  return [garage, pinGarage];
}
