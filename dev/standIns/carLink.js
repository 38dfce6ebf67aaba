import { Platform } from "react-native";
import { createPermission } from "./permission";

export function createCarLink(world, appState) {
  const permission = createPermission(world, "bluetooth", appState);
  let watcher = null;

  // A disconnect waits, behind a notification, until the app is in front.
  function deliverKeptDisconnect() {
    const disconnect = world.keptDisconnect;
    if (!disconnect || !watcher || !appState.isInFront()) return;
    world.keptDisconnect = null;
    watcher.onDisconnect(disconnect);
  }

  appState.watch(deliverKeptDisconnect);

  return {
    hearsAudioCars: Platform.OS === "android",
    async listCars() {
      if ((await permission.requestAccess()) === "refused") {
        return { status: "refused", cars: [] };
      }
      if (!world.isBluetoothOn) return { status: "off", cars: [] };
      return { status: "ready", cars: world.cars };
    },
    choose(deviceId) {
      if (deviceId !== world.chosenCarId) world.keptDisconnect = null;
      world.chosenCarId = deviceId;
    },
    watch(listeners) {
      watcher = listeners;
      deliverKeptDisconnect();
      return () => {
        watcher = null;
      };
    },

    disconnect(deviceId) {
      if (deviceId !== world.chosenCarId) return;
      world.keptDisconnect = { deviceId, at: world.now };
      deliverKeptDisconnect();
    },
    reconnect(deviceId) {
      if (deviceId !== world.chosenCarId) return;
      world.keptDisconnect = null;
      watcher?.onReconnect({ deviceId });
    },
  };
}
