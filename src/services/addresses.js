import { createSelector } from "@reduxjs/toolkit";
import { selectActiveSpot, selectLocating } from "../redux/activeSpotSlice";
import { selectHistory } from "../redux/historySlice";
import { selectIsInFront, selectIsOnline } from "../redux/phoneSlice";
import { hasPosition } from "../utils/geo/position";
import { SECOND } from "../utils/time";
import { changeSpot, findSpot } from "./changeSpot";
import { watchState } from "./watchState";

const TIME_LIMIT_MS = 5 * SECOND;
const RETRY_AFTER_MS = 30 * SECOND;
const MOST_ATTEMPTS = 3;

const needsAddress = (spot) =>
  spot.geocodeState === "pending" && hasPosition(spot);

const selectEndedSpotInNeed = createSelector([selectHistory], (spots) =>
  spots.find(needsAddress),
);

function selectIdToLookUp(state) {
  // Android's lookup throws in the background, and holds up location calls.
  const isGoodMoment =
    selectIsOnline(state) && selectIsInFront(state) && !selectLocating(state);
  if (!isGoodMoment) return undefined;

  const active = selectActiveSpot(state);
  if (active && needsAddress(active)) return active.id;
  return selectEndedSpotInNeed(state)?.id;
}

/** Resolves to the address, or to null on failure or at the time limit. */
function askGeocoder({ clock, geocoder }, { lat, lng }) {
  return new Promise((resolve) => {
    const cancelLimit = clock.after(TIME_LIMIT_MS, () => resolve(null));
    geocoder
      .reverse(lat, lng)
      .then(({ address }) => resolve(address))
      .catch(() => resolve(null))
      .finally(cancelLimit);
  });
}

function afterAttempt(spot, address) {
  if (address) return { address, geocodeState: "done" };
  const geocodeAttempts = spot.geocodeAttempts + 1;
  const geocodeState = geocodeAttempts < MOST_ATTEMPTS ? "pending" : "failed";
  return { geocodeAttempts, geocodeState };
}

/**
 * Fills in pending addresses, one call at a time. An attempt that is overtaken,
 * as by going offline or by a new position, is dropped and does not count.
 */
export function startAddressLookup(store, device) {
  let queue = Promise.resolve();

  return watchState(store, selectIdToLookUp, (id) => {
    if (!id) return null;
    const currentSpot = () => findSpot(store.getState(), id);
    let isOvertaken = false;
    let cancelRetry = null;

    async function attempt() {
      if (isOvertaken) return;
      const address = await askGeocoder(device, currentSpot());
      if (isOvertaken) return;
      const changes = afterAttempt(currentSpot(), address);
      // A full phone cannot count attempts, and would retry without end.
      if (!store.dispatch(changeSpot(id, changes))) return;
      if (changes.geocodeState === "pending") {
        cancelRetry = device.clock.after(RETRY_AFTER_MS, queueAttempt);
      }
    }

    function queueAttempt() {
      queue = queue.then(attempt);
    }

    queueAttempt();
    return () => {
      isOvertaken = true;
      cancelRetry?.();
    };
  });
}
