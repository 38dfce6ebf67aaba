import { AppState } from "react-native";

import { createEmitter } from "./emitter";

let changes;

export function resetAppState() {
  changes = createEmitter();
  AppState.currentState = "active";
  AppState.addEventListener = (type, listener) => changes.add(listener);
}

export function moveAppTo(state) {
  AppState.currentState = state;
  changes.emit(state);
}
