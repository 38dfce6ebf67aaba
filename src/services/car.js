import { selectCar } from "../redux/settingsSlice";
import { readLastSavedSpot } from "../storage/spotStorage";
import { FLAPPING_MS, isAudioOnly } from "../utils/car";
import { HOUR, SECOND } from "../utils/time";
import { watchSpotEntry } from "./spotEntry";
import { stopAll, watchState } from "./watchState";

/** A link that comes back sooner was a glitch, not the end of a drive. */
const GLITCH_MS = 2 * SECOND;
const OLDEST_DISCONNECT_MS = HOUR;

function selectWatchedCarId(state) {
  const car = selectCar(state);
  return car && car.mode !== "off" ? car.deviceId : null;
}

const isWorthOffering =
  ({ deviceId, at }) =>
  (dispatch, getState, { clock, records }) => {
    if (deviceId !== selectWatchedCarId(getState())) return false;
    if (clock.now() - at > OLDEST_DISCONNECT_MS) return false;

    const lastSaved = readLastSavedSpot(records);
    return !lastSaved || at >= Date.parse(lastSaved.savedAt);
  };

/** Opens the Save route once for each time that the chosen car disconnects. */
export function startCarWatcher(store, device, navigator) {
  const { appState, carLink, clock } = device;
  const spotEntry = watchSpotEntry(store, clock, navigator);
  let waiting = null;
  let lastOfferedAt = -Infinity;
  let cancelWait = null;

  function offerWhenFree() {
    cancelWait?.();
    if (!waiting || !appState.isInFront()) return;

    const glitchMsLeft = waiting.at + GLITCH_MS - clock.now();
    const waitMs = Math.max(glitchMsLeft, spotEntry.msUntilIdle());
    if (waitMs > 0) {
      cancelWait = clock.after(waitMs, offerWhenFree);
      return;
    }

    const disconnect = waiting;
    waiting = null;
    if (!store.dispatch(isWorthOffering(disconnect))) return;
    lastOfferedAt = disconnect.at;
    navigator.open("Save", { origin: "bluetooth", disconnect });
  }

  function stopWaiting() {
    cancelWait?.();
    waiting = null;
  }

  function handleDisconnect(disconnect) {
    if (!store.dispatch(isWorthOffering(disconnect))) return;
    if (disconnect.at - lastOfferedAt < FLAPPING_MS) return;

    stopWaiting();
    waiting = disconnect;
    // On the next tick, so that a shortcut that opened the app goes first.
    cancelWait = clock.after(0, offerWhenFree);
  }

  function handleReconnect({ deviceId }) {
    if (deviceId !== selectWatchedCarId(store.getState())) return;
    stopWaiting();
    if (!navigator.isAskingAboutCar()) return;
    // The driver never answered, so the next disconnect may ask again.
    lastOfferedAt = -Infinity;
    navigator.openHome();
  }

  return {
    /** For the link, which iOS may hold back until the phone is unlocked. */
    reportUntimedDisconnect() {
      const deviceId = selectWatchedCarId(store.getState());
      if (!deviceId) return;
      handleDisconnect({ deviceId, at: clock.now(), isTimed: false });
    },
    stop: stopAll([
      watchState(store, selectWatchedCarId, (deviceId) => {
        carLink.choose(isAudioOnly({ deviceId }) ? null : deviceId);
      }),
      carLink.watch({
        onDisconnect: (event) => handleDisconnect({ ...event, isTimed: true }),
        onReconnect: handleReconnect,
      }),
      appState.watch(offerWhenFree),
      navigator.watch(offerWhenFree),
      spotEntry.stop,
      stopWaiting,
    ]),
  };
}
