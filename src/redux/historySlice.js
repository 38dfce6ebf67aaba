import { createSlice, original } from "@reduxjs/toolkit";
import { newestFirst } from "../utils/spot";
import {
  allDataDeleted,
  spotChanged,
  spotFound,
  spotResumed,
  spotSaved,
  spotsDeleted,
} from "./sharedActions";

// `spots` is newest first. `justFoundId` names the one that Undo brings back.
const initialState = { spots: [], isLoaded: false, justFoundId: null };

/** Works on the plain list, or Immer would draft and freeze years of spots. */
function reviseSpots(state, revise) {
  state.spots = Object.freeze(revise(original(state).spots));
}

function without(spots, ids) {
  const unwanted = new Set(ids);
  return spots.filter(({ id }) => !unwanted.has(id));
}

const historySlice = createSlice({
  name: "history",
  initialState,
  reducers: {
    historyLoaded(state, { payload: stored }) {
      state.isLoaded = true;
      reviseSpots(state, (endedMeanwhile) => {
        const ids = endedMeanwhile.map(({ id }) => id);
        return endedMeanwhile.concat(without(stored, ids)).sort(newestFirst);
      });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(spotSaved, (state, { payload: { replaced } }) => {
        state.justFoundId = null;
        if (replaced) reviseSpots(state, (spots) => [replaced, ...spots]);
      })
      .addCase(spotFound, (state, { payload: spot }) => {
        state.justFoundId = spot.id;
        reviseSpots(state, (spots) => [spot, ...spots]);
      })
      .addCase(spotResumed, (state, { payload: spot }) => {
        state.justFoundId = null;
        reviseSpots(state, (spots) => without(spots, [spot.id]));
      })
      .addCase(spotChanged, (state, { payload: changed }) => {
        if (changed.status === "active") return;
        reviseSpots(state, (spots) =>
          spots.map((spot) => (spot.id === changed.id ? changed : spot)),
        );
      })
      .addCase(spotsDeleted, (state, { payload: ids }) => {
        if (ids.includes(state.justFoundId)) state.justFoundId = null;
        reviseSpots(state, (spots) => without(spots, ids));
      })
      .addCase(allDataDeleted, () => ({ ...initialState, isLoaded: true })),
});

export const { historyLoaded } = historySlice.actions;
export const historyReducer = historySlice.reducer;

export const selectHistory = (state) => state.history.spots;
export const selectIsHistoryLoaded = (state) => state.history.isLoaded;

export const selectEndedSpot = (state, id) =>
  selectHistory(state).find((spot) => spot.id === id);

export const selectJustFoundSpot = (state) =>
  state.history.justFoundId &&
  selectEndedSpot(state, state.history.justFoundId);
