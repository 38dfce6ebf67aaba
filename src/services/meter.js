import { MINUTE, toIso } from "../utils/time";
import { changeSpot } from "./changeSpot";
import { askForNotifications } from "./phone";

export const EXTENSION_MIN = 15;

export const startTimer =
  (spot, durationMin) =>
  (dispatch, getState, { clock }) => {
    const endsAt = toIso(clock.now() + durationMin * MINUTE);
    const timer = { durationMin, endsAt };
    if (dispatch(changeSpot(spot.id, { timer }))) {
      dispatch(askForNotifications());
    }
  };

export const extendTimer =
  (spot) =>
  (dispatch, getState, { clock }) => {
    // Money put into an expired meter counts from now.
    const from = Math.max(Date.parse(spot.timer.endsAt), clock.now());
    const timer = {
      durationMin: spot.timer.durationMin + EXTENSION_MIN,
      endsAt: toIso(from + EXTENSION_MIN * MINUTE),
    };
    dispatch(changeSpot(spot.id, { timer }));
  };

export const cancelTimer = (spot) => changeSpot(spot.id, { timer: null });
