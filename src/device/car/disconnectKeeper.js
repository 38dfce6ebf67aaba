import * as Notifications from "expo-notifications";

import { FLAPPING_MS } from "../../utils/car";
import { appState } from "../appState";
import { ignoreFailure } from "../ignoreFailure";
import { keyValue } from "../keyValue";

const NOTIFICATION_ID = "car-disconnected";

function notify({ isSilent }) {
  Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {
      title: "Save your spot?",
      body: "Your car disconnected. Tap to save where you parked.",
      sound: !isSilent,
      interruptionLevel: isSilent ? "passive" : "active",
    },
    trigger: null,
  }).catch(ignoreFailure);
}

/**
 * Keeps the car's last disconnect on iOS, with its notification, as
 * ChosenCar.kt does on Android.
 */
export function createDisconnectKeeper() {
  // At most one entry: the time of the disconnect, under the car's id.
  const store = keyValue.open("car-link");
  let lastDropAt = -Infinity;

  function withdraw() {
    store.clear();
    Notifications.dismissNotificationAsync(NOTIFICATION_ID).catch(
      ignoreFailure,
    );
  }

  return {
    keep(deviceId) {
      const at = Date.now();
      const isFlapping = at - lastDropAt < FLAPPING_MS;
      lastDropAt = at;

      try {
        store.set(deviceId, String(at));
      } catch {
        // With storage full, the spot could not be saved either.
        return;
      }
      if (!appState.isInFront()) notify({ isSilent: isFlapping });
    },

    take() {
      const [deviceId] = store.keys();
      if (!deviceId) return null;
      const at = Number(store.get(deviceId));
      withdraw();
      return { deviceId, at };
    },

    withdraw,

    withdrawUnlessFrom(deviceId) {
      if (!store.keys().includes(deviceId)) withdraw();
    },
  };
}
