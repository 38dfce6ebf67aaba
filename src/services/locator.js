import {
  locatingEnded,
  positionUpdateStarted,
  selectActiveSpot,
  selectLocating,
} from "../redux/activeSpotSlice";
import { selectPhone } from "../redux/phoneSlice";
import { toastShown } from "../redux/toastSlice";
import { writeLastFix } from "../storage/lastFixStorage";
import {
  hasPosition,
  isBetterPosition,
  isWeak,
  OLDEST_FIX_MS,
  positionFromFix,
} from "../utils/geo/position";
import { PENDING_ADDRESS } from "../utils/spot";
import { SECOND } from "../utils/time";
import { changeSpot } from "./changeSpot";
import { stopAll, watchState } from "./watchState";
import { tidyUp } from "./writes";

const LOCATING_MS = 10 * SECOND;
const SHARP_ENOUGH_M = 10;

export const updatePosition =
  () =>
  (dispatch, getState, { clock }) =>
    dispatch(positionUpdateStarted(clock.now()));

export const rememberFix = (fix) =>
  tidyUp((records) => writeLastFix(records, fix));

/** Runs GPS for exactly as long as the store says that a spot is locating. */
export function startLocator(store, device) {
  return watchState(store, selectLocating, (locating) =>
    locating ? locate(store, device, locating) : null,
  );
}

function locate({ dispatch, getState }, device, locating) {
  const { appState, clock, haptics, location } = device;
  const { purpose, startedAt } = locating;
  const deadline = startedAt + LOCATING_MS;
  let hasImproved = false;

  function handleFix(fix) {
    const isOver = selectLocating(getState()) !== locating;
    // By its own timestamp: a late fix was taken after the driver walked off.
    if (isOver || fix.at > deadline) return;
    const isFresh = fix.at >= startedAt;
    if (purpose === "update" && !isFresh) return;

    const spot = selectActiveSpot(getState());
    const position = positionFromFix(fix, startedAt);
    if (!isBetterPosition(position, spot)) return;

    if (!dispatch(changeSpot(spot.id, { ...position, ...PENDING_ADDRESS }))) {
      dispatch(locatingEnded());
      return;
    }
    hasImproved = true;
    dispatch(rememberFix(fix));
    if (isFresh && fix.accuracyM <= SHARP_ENOUGH_M) settle();
  }

  function settle() {
    const spot = selectActiveSpot(getState());
    const message =
      purpose === "save" ? wordSave(spot) : wordUpdate(hasImproved);
    const tone = isWeak(spot) ? "warning" : "success";
    dispatch(locatingEnded());
    dispatch(toastShown(message, tone));
    haptics[tone]();
  }

  // Android pauses watches in the background, so nothing better would come. Its
  // permission question counts as the background too, but soon passes.
  function handleAppState(isInFront) {
    if (!isInFront && !selectPhone(getState()).isAskingPermission) settle();
  }

  location.lastKnownFix(OLDEST_FIX_MS).then((fix) => fix && handleFix(fix));
  return stopAll([
    location.watchPrecise(handleFix),
    clock.after(deadline - clock.now(), settle),
    appState.watch(handleAppState),
  ]);
}

function wordSave(spot) {
  if (!hasPosition(spot)) return "Spot saved without a position";
  return isWeak(spot) ? "Spot saved with weak GPS" : "Spot saved";
}

const wordUpdate = (hasImproved) =>
  hasImproved ? "Position updated" : "No better position found";
