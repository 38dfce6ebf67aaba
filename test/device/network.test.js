import NetInfo from "@react-native-community/netinfo";

import { createNetwork } from "../../src/device/network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => () => {}),
}));

function watchNetwork() {
  const listener = jest.fn();
  const stop = createNetwork().watch(listener);
  const [handler] = NetInfo.addEventListener.mock.lastCall;
  const report = (isConnected) =>
    handler({ isConnected, isInternetReachable: false });
  return { listener, stop, report };
}

test("the check that polls a server is off", () => {
  createNetwork();
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test("the first state and each change are reported once", () => {
  const { listener, report } = watchNetwork();
  [true, true, false, false, true].forEach(report);
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test("an unknown connection counts as online", () => {
  const { listener, report } = watchNetwork();
  report(null);
  expect(listener).toHaveBeenCalledWith(true);
});

test("a first state that arrives after stop is dropped", () => {
  const { listener, stop, report } = watchNetwork();
  stop();
  report(true);
  expect(listener).not.toHaveBeenCalled();
});
