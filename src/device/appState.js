import { AppState } from "react-native";

import { watchChanges } from "./watchChanges";

// iOS says "inactive" under a system dialog, with the app still on screen.
const isFront = (state) => state !== "background";

function subscribe(report) {
  const subscription = AppState.addEventListener("change", (state) =>
    report(isFront(state)),
  );
  return () => subscription.remove();
}

export const appState = {
  isInFront: () => isFront(AppState.currentState),
  watch: (listener) => watchChanges(subscribe, listener, appState.isInFront()),
};
