import { State } from "react-native-ble-plx";

import { ignoreFailure } from "../ignoreFailure";

const SCAN_MS = 4000;

// Generic Access, Generic Attribute and Device Information.
const COMMON_SERVICES = ["1800", "1801", "180A"];

/** The state stays Unknown while iOS shows its permission question. */
function settledState(manager) {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

async function scan(manager) {
  const devices = [];
  manager
    .startDeviceScan(null, null, (error, device) => {
      if (!error) devices.push(device);
    })
    .catch(ignoreFailure);

  await new Promise((resolve) => setTimeout(resolve, SCAN_MS));
  manager.stopDeviceScan().catch(ignoreFailure);
  return devices;
}

function toCars(devices) {
  const carsById = new Map();
  for (const device of devices) {
    const name = device.name ?? device.localName;
    if (name) carsById.set(device.id, { deviceId: device.id, name });
  }
  return [...carsById.values()];
}

export async function listBleCars(manager) {
  const state = await settledState(manager);
  if (state === State.Unauthorized) return { status: "refused", cars: [] };
  if (state !== State.PoweredOn) return { status: "off", cars: [] };

  // iOS has no list of paired devices. A connected car no longer advertises,
  // and can be found only by a service that it offers.
  const [connected, advertising] = await Promise.all([
    manager.connectedDevices(COMMON_SERVICES).catch(() => []),
    scan(manager),
  ]);
  return { status: "ready", cars: toCars([...connected, ...advertising]) };
}
