import { createEmitter } from "./emitter";

/** react-native-ble-plx's manager as it behaves on iOS, and its controls. */
export function createBle() {
  const states = createEmitter();
  const disconnects = createEmitter();
  let state = "PoweredOn";
  let request = null;

  function failRequest() {
    disconnects.emit(null, {});
    if (request) request.reject(new Error("Device connection failed"));
    request = null;
  }

  return {
    manager: {
      onStateChange(listener, emitCurrentState) {
        if (emitCurrentState) Promise.resolve(state).then(listener);
        return states.add(listener);
      },
      onDeviceDisconnected: (deviceId, listener) => disconnects.add(listener),
      connectToDevice: jest.fn(
        () =>
          new Promise((resolve, reject) => {
            request = { resolve, reject };
          }),
      ),
      cancelDeviceConnection: jest.fn(async () => {
        failRequest();
        throw new Error("Operation was cancelled");
      }),
      connectedDevices: jest.fn(async () => []),
      startDeviceScan: jest.fn(async () => {}),
      stopDeviceScan: jest.fn(async () => {}),
    },

    async setState(newState) {
      state = newState;
      states.emit(state);
      if (state === "PoweredOff") failRequest();
      await jest.advanceTimersByTimeAsync(0);
    },

    async carArrives() {
      await jest.advanceTimersByTimeAsync(0);
      request.resolve({});
      request = null;
      await jest.advanceTimersByTimeAsync(0);
    },

    carLeaves: () => disconnects.emit(null, {}),

    async requestFails() {
      await jest.advanceTimersByTimeAsync(0);
      failRequest();
    },
  };
}
