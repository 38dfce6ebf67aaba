import { createSlice } from "@reduxjs/toolkit";

const phoneSlice = createSlice({
  name: "phone",
  initialState: {
    isOnline: false,
    isInFront: true,
    isAskingPermission: false,
    notificationAccess: null,
    areExactAlarmsAllowed: true,
    haveRemindersFailed: false,
  },
  reducers: {
    phoneChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { phoneChanged } = phoneSlice.actions;
export const phoneReducer = phoneSlice.reducer;

export const selectPhone = (state) => state.phone;
export const selectIsOnline = (state) => state.phone.isOnline;
export const selectIsInFront = (state) => state.phone.isInFront;

export const selectAreNotificationsOff = ({ phone }) =>
  phone.notificationAccess !== null && phone.notificationAccess !== "granted";
