import { createSlice } from "@reduxjs/toolkit";
import { allDataDeleted } from "./sharedActions";

export const DEFAULT_SETTINGS = {
  units: "metric",
  theme: "system",
  leadMin: 5,
  adConsent: false,
  onboarded: false,
  askedForExactAlarms: false,
  car: null,
};

const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(allDataDeleted, () => DEFAULT_SETTINGS),
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;

export const selectSettings = (state) => state.settings;
export const selectUnits = (state) => state.settings.units;
export const selectThemeChoice = (state) => state.settings.theme;
export const selectLeadMin = (state) => state.settings.leadMin;
export const selectCar = (state) => state.settings.car;
