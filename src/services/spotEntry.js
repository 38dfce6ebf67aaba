import { selectActiveSpot } from "../redux/activeSpotSlice";
import { lineFieldsOf } from "../utils/garage/applyReading";
import { MINUTE } from "../utils/time";
import { stopAll, watchState } from "./watchState";

/** Drivers pocket the phone without tapping Done, so an open editor is no proof. */
const IDLE_AFTER_MS = MINUTE;

function selectEnteredText(state) {
  const spot = selectActiveSpot(state);
  return spot && JSON.stringify(lineFieldsOf(spot));
}

/** Follows whether the driver is in the middle of saving a spot or its code. */
export function watchSpotEntry(store, clock, navigator) {
  let idleAt;

  function handleActivity() {
    idleAt = clock.now() + IDLE_AFTER_MS;
  }

  return {
    msUntilIdle: () => (navigator.isSpotEntryOpen() ? idleAt - clock.now() : 0),
    stop: stopAll([
      watchState(store, selectEnteredText, handleActivity),
      navigator.watch(handleActivity),
    ]),
  };
}
