import { BleManager } from "react-native-ble-plx";

import { appState } from "../appState";
import { createDisconnectKeeper } from "./disconnectKeeper";
import { followBleCar } from "./followBleCar";
import { listBleCars } from "./listBleCars";

export function createIosRadio() {
  const keeper = createDisconnectKeeper();
  const watchers = new Set();
  let manager = null;
  let car = null;

  function handleRestore(restoredState) {
    // A drop carries no time. One that woke the app has just happened, but one
    // that waited for the driver to open the app can be hours old.
    if (!car || !restoredState || appState.isInFront()) return;
    const ids = restoredState.connectedPeripherals.map(({ id }) => id);
    if (ids.includes(car.deviceId)) car.assumeLinked();
  }

  // Creating the manager asks for Bluetooth permission, so it waits for a need.
  function getManager() {
    manager ??= new BleManager({
      // Only with these does iOS hold the link for an app that it has ended.
      restoreStateIdentifier: "pillarmark-car",
      restoreStateFunction: handleRestore,
    });
    return manager;
  }

  const follow = (deviceId) =>
    followBleCar(getManager(), deviceId, {
      onLink() {
        keeper.withdraw();
        watchers.forEach((watcher) => watcher.onReconnect({ deviceId }));
      },
      onDrop() {
        keeper.keep(deviceId);
        watchers.forEach((watcher) => watcher.onDisconnectKept());
      },
    });

  return {
    hearsAudioCars: false,

    listCars: () => listBleCars(getManager()),

    choose(deviceId) {
      if (car && car.deviceId === deviceId) return;
      if (car) car.stop();
      keeper.withdrawUnlessFrom(deviceId);
      car = deviceId === null ? null : follow(deviceId);
    },

    takeDisconnect: keeper.take,

    watch(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
  };
}
