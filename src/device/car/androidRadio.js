import { PermissionsAndroid, Platform } from "react-native";

import { androidSystem } from "../../../modules/android-system";

const ANDROID_12 = 31;

async function askForBluetooth() {
  // Earlier versions grant Bluetooth at install and deny this unknown name.
  if (Platform.Version < ANDROID_12) return true;

  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  return PermissionsAndroid.request(PERMISSIONS.BLUETOOTH_CONNECT).then(
    (answer) => answer === RESULTS.GRANTED,
    () => false,
  );
}

export const androidRadio = {
  hearsAudioCars: true,

  async listCars() {
    if (!(await askForBluetooth())) return { status: "refused", cars: [] };
    if (!androidSystem.isBluetoothOn()) return { status: "off", cars: [] };
    return { status: "ready", cars: await androidSystem.listPairedDevices() };
  },

  choose: (deviceId) => androidSystem.chooseCar(deviceId),

  takeDisconnect: () => androidSystem.takeDisconnect(),

  watch({ onDisconnectKept, onReconnect }) {
    const subscriptions = [
      androidSystem.addListener("onDisconnectKept", onDisconnectKept),
      androidSystem.addListener("onReconnect", onReconnect),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
