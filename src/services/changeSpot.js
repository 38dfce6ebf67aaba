import { selectActiveSpot } from "../redux/activeSpotSlice";
import { selectEndedSpot, selectJustFoundSpot } from "../redux/historySlice";
import { spotChanged, spotFound, spotResumed } from "../redux/sharedActions";
import { writeSpot } from "../storage/spotStorage";
import { endedSpot } from "../utils/spot";
import { tryWrite } from "./writes";

/** Writes the spot that an action carries, and dispatches only if that worked. */
const commit = (action) => (dispatch) => {
  const isStored = dispatch(
    tryWrite((records) => writeSpot(records, action.payload)),
  );
  if (isStored) dispatch(action);
  return isStored;
};

export function findSpot(state, id) {
  const active = selectActiveSpot(state);
  return active?.id === id ? active : selectEndedSpot(state, id);
}

/** Returns whether the change was stored. A deleted spot stays deleted. */
export const changeSpot = (id, changes) => (dispatch, getState) => {
  const spot = findSpot(getState(), id);
  if (!spot) return false;
  return dispatch(commit(spotChanged({ ...spot, ...changes })));
};

export const markFound =
  () =>
  (dispatch, getState, { clock }) => {
    const spot = selectActiveSpot(getState());
    if (spot) dispatch(commit(spotFound(endedSpot(spot, clock.now()))));
  };

export const undoFound = () => (dispatch, getState) => {
  const spot = selectJustFoundSpot(getState());
  if (!spot) return;
  dispatch(commit(spotResumed({ ...spot, status: "active", endedAt: null })));
};
