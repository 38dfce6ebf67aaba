import { createSlice } from "@reduxjs/toolkit";

const toastSlice = createSlice({
  name: "toast",
  initialState: null,
  reducers: {
    toastShown: {
      prepare: (message, tone = "success") => ({ payload: { message, tone } }),
      reducer: (state, { payload }) => payload,
    },
    toastHidden: () => null,
  },
});

export const { toastHidden, toastShown } = toastSlice.actions;
export const toastReducer = toastSlice.reducer;

export const selectToast = (state) => state.toast;
