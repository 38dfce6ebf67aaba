import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { useDevice } from "../../context/DeviceContext";
import { useIsShowing } from "../../hooks/useIsShowing";
import { rememberFix } from "../../services/locator";
import { MINUTE } from "../../utils/time";
import { walkFrom } from "../../utils/walk";

/** A watch can open with a cached fix, perhaps the one taken at the car. */
const OLDEST_USEFUL_FIX_MS = MINUTE;

/** The way from the driver to the car, or null while there is no fix. */
export function useWalk({ lat, lng, accuracyM }, canGuide) {
  const dispatch = useDispatch();
  const { clock, location } = useDevice();
  const isWatching = useIsShowing() && canGuide;
  const [walk, setWalk] = useState(null);

  useEffect(() => {
    if (!isWatching) return;
    let lastFix = null;

    const stop = location.watchPrecise((fix) => {
      if (clock.now() - fix.at > OLDEST_USEFUL_FIX_MS) return;
      lastFix = fix;
      setWalk((previous) => walkFrom(fix, { lat, lng, accuracyM }, previous));
    });

    return () => {
      stop();
      if (lastFix) dispatch(rememberFix(lastFix));
    };
  }, [accuracyM, clock, dispatch, isWatching, lat, lng, location]);

  return canGuide ? walk : null;
}
