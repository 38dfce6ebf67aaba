import { configureStore } from "@reduxjs/toolkit";
import { activeSpotReducer } from "./activeSpotSlice";
import { historyReducer } from "./historySlice";
import { phoneReducer } from "./phoneSlice";
import { settingsReducer } from "./settingsSlice";
import { toastReducer } from "./toastSlice";

export function createStore(device) {
  return configureStore({
    reducer: {
      activeSpot: activeSpotReducer,
      history: historyReducer,
      phone: phoneReducer,
      settings: settingsReducer,
      toast: toastReducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: device },
        // Both checks would walk all of History on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
