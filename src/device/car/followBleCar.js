import { State } from "react-native-ble-plx";

import { ignoreFailure } from "../ignoreFailure";

const RETRY_MS = 5000;

/**
 * iOS reports only the drop of a link that the app made itself. So this keeps
 * a request to connect open, with no timeout, whenever the car is away.
 */
export function followBleCar(manager, deviceId, { onLink, onDrop }) {
  let isPoweredOn = false;
  let isConnecting = false;
  let isLinked = false;
  let isStopped = false;
  let retryTimer;

  async function connect() {
    // A second request would cancel the one that is waiting.
    if (!isPoweredOn || isConnecting || isStopped) return;
    clearTimeout(retryTimer);

    isConnecting = true;
    isLinked = await manager.connectToDevice(deviceId).then(
      () => true,
      () => false,
    );
    isConnecting = false;

    if (isStopped) return;
    if (isLinked) onLink();
    else retryTimer = setTimeout(connect, RETRY_MS);
  }

  function handleDisconnect() {
    // The library reports a failed request as a disconnect too.
    if (!isLinked) return;
    isLinked = false;
    connect();
    onDrop();
  }

  function handleState(state) {
    isPoweredOn = state === State.PoweredOn;
    // The phone's own radio going down drops the link, and nobody has parked.
    if ([State.PoweredOff, State.Resetting].includes(state)) isLinked = false;
    connect();
  }

  const subscriptions = [
    manager.onDeviceDisconnected(deviceId, handleDisconnect),
    manager.onStateChange(handleState, true),
  ];

  return {
    deviceId,

    /** Makes the drop of a link that iOS held for the ended app count. */
    assumeLinked() {
      isLinked = true;
    },

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      // A cancel looks like a drop, and rejects when the car is away.
      subscriptions.forEach((subscription) => subscription.remove());
      manager.cancelDeviceConnection(deviceId).catch(ignoreFailure);
    },
  };
}
