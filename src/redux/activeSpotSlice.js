import { createSlice } from "@reduxjs/toolkit";
import {
  allDataDeleted,
  spotChanged,
  spotFound,
  spotResumed,
  spotSaved,
  spotsDeleted,
} from "./sharedActions";

// `locating` is `{purpose: "save" | "update", startedAt}` while GPS is at work.
const initialState = { spot: null, locating: null };

const activeSpotSlice = createSlice({
  name: "activeSpot",
  initialState,
  reducers: {
    positionUpdateStarted(state, { payload: startedAt }) {
      state.locating = { purpose: "update", startedAt };
    },
    locatingEnded(state) {
      state.locating = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(spotSaved, (state, { payload: { spot } }) => ({
        spot,
        locating: { purpose: "save", startedAt: Date.parse(spot.savedAt) },
      }))
      .addCase(spotResumed, (state, { payload: spot }) => {
        state.spot = spot;
      })
      .addCase(spotChanged, (state, { payload: spot }) => {
        if (spot.status === "active") state.spot = spot;
      })
      .addCase(spotsDeleted, (state, { payload: ids }) =>
        ids.includes(state.spot?.id) ? initialState : state,
      )
      .addCase(spotFound, () => initialState)
      .addCase(allDataDeleted, () => initialState),
});

export const { locatingEnded, positionUpdateStarted } = activeSpotSlice.actions;
export const activeSpotReducer = activeSpotSlice.reducer;

export const selectActiveSpot = (state) => state.activeSpot.spot;
export const selectLocating = (state) => state.activeSpot.locating;
