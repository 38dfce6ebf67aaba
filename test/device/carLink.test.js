import {
  dismissNotificationAsync,
  scheduleNotificationAsync,
} from "expo-notifications";
import { Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { createMMKV } from "react-native-mmkv";

import { androidSystem } from "../../modules/android-system";
import { createCarLink } from "../../src/device/car/carLink";
import { moveAppTo, resetAppState } from "./support/appState";
import { createBle } from "./support/bleManager";
import { createEmitter } from "./support/emitter";
import { describeOnAndroid, describeOnIos } from "./support/platform";

jest.mock("../../modules/android-system", () =>
  jest.requireActual("./support/androidSystem"),
);
jest.mock("expo-notifications", () => ({
  dismissNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock("react-native-ble-plx", () => ({
  ...jest.requireActual("react-native-ble-plx"),
  BleManager: jest.fn(),
}));
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));
jest.mock("react-native-nitro-modules", () => ({}));

const NOW = 1_700_000_000_000;
const CAR = "civic";
const DISCONNECT = { deviceId: CAR, at: NOW };

const onDisconnect = jest.fn();
const onReconnect = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  resetAppState();
});

test("only Android hears cars that have only audio", () => {
  expect(createCarLink().hearsAudioCars).toBe(Platform.OS === "android");
});

describeOnAndroid("the link through the local module", () => {
  let events;

  const watch = () => createCarLink().watch({ onDisconnect, onReconnect });

  function receiverKeepsDisconnect() {
    androidSystem.takeDisconnect.mockReturnValueOnce(DISCONNECT);
    events.onDisconnectKept.emit({});
  }

  beforeEach(() => {
    events = {
      onDisconnectKept: createEmitter(),
      onReconnect: createEmitter(),
    };
    androidSystem.takeDisconnect.mockReset().mockReturnValue(null);
    androidSystem.addListener.mockImplementation((name, listener) =>
      events[name].add(listener),
    );
  });

  test.each([CAR, null])("choosing %s reaches the receiver", (deviceId) => {
    createCarLink().choose(deviceId);
    expect(androidSystem.chooseCar).toHaveBeenCalledWith(deviceId);
  });

  test("a disconnect in front is delivered at once", () => {
    watch();
    receiverKeepsDisconnect();
    expect(onDisconnect.mock.calls).toEqual([[DISCONNECT]]);
  });

  test("a disconnect in the background waits for the app's return", () => {
    watch();
    moveAppTo("background");
    receiverKeepsDisconnect();
    expect(onDisconnect).not.toHaveBeenCalled();
    moveAppTo("active");
    expect(onDisconnect.mock.calls).toEqual([[DISCONNECT]]);
  });

  test("a disconnect from before the launch is delivered", () => {
    receiverKeepsDisconnect();
    watch();
    expect(onDisconnect.mock.calls).toEqual([[DISCONNECT]]);
  });

  test("a reconnect names the car", () => {
    watch();
    events.onReconnect.emit({ deviceId: CAR });
    expect(onReconnect).toHaveBeenCalledWith({ deviceId: CAR });
  });

  test("a stopped watch hears no disconnect", () => {
    const stop = watch();
    stop();
    receiverKeepsDisconnect();
    moveAppTo("background");
    moveAppTo("active");
    expect(onDisconnect).not.toHaveBeenCalled();
  });
});

describeOnIos("the link over Bluetooth Low Energy", () => {
  let ble;
  let carLink;
  let store;
  let tray;

  function launch(appState = "active") {
    resetAppState();
    moveAppTo(appState);
    ble = createBle();
    BleManager.mockImplementation(() => ble.manager);
    carLink = createCarLink();
    carLink.choose(CAR);
    return carLink.watch({ onDisconnect, onReconnect });
  }

  async function parkWithPhonePocketed() {
    launch();
    await ble.carArrives();
    moveAppTo("background");
    ble.carLeaves();
  }

  function restoreLink() {
    const [{ restoreStateFunction }] = BleManager.mock.lastCall;
    restoreStateFunction({ connectedPeripherals: [{ id: CAR }] });
  }

  beforeEach(() => {
    store = jest.requireActual("react-native-mmkv").createMMKV();
    createMMKV.mockReturnValue(store);
    tray = new Map();
    scheduleNotificationAsync.mockImplementation(async (request) =>
      tray.set(request.identifier, request.content),
    );
    dismissNotificationAsync.mockImplementation(async (id) => tray.delete(id));
  });

  test("with no car, Bluetooth is never started", () => {
    carLink = createCarLink();
    carLink.choose(null);
    carLink.watch({ onDisconnect, onReconnect });
    expect(BleManager).not.toHaveBeenCalled();
  });

  test("choosing the same car again leaves its link alone", async () => {
    launch();
    await ble.carArrives();
    carLink.choose(CAR);
    expect(ble.manager.cancelDeviceConnection).not.toHaveBeenCalled();
  });

  test("a disconnect in front is delivered with no notification", async () => {
    launch();
    await ble.carArrives();
    ble.carLeaves();
    expect(onDisconnect.mock.calls).toEqual([[DISCONNECT]]);
    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test("a drop that is reported twice is delivered once", async () => {
    launch();
    await ble.carArrives();
    ble.carLeaves();
    ble.carLeaves();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test("a disconnect in the background only notifies", async () => {
    await parkWithPhonePocketed();
    expect([...tray.values()]).toMatchObject([{ title: "Save your spot?" }]);
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test("a kept disconnect is delivered once, with its true time", async () => {
    await parkWithPhonePocketed();
    await jest.advanceTimersByTimeAsync(300_000);
    ["active", "background", "active"].forEach(moveAppTo);
    expect(onDisconnect.mock.calls).toEqual([[DISCONNECT]]);
  });

  test("opening the app withdraws the notification", async () => {
    await parkWithPhonePocketed();
    moveAppTo("active");
    expect(tray.size).toBe(0);
  });

  test("a kept disconnect survives a kill", async () => {
    await parkWithPhonePocketed();
    launch();
    expect(onDisconnect.mock.calls).toEqual([[DISCONNECT]]);
  });

  test.each([
    ["reconnecting", () => ble.carArrives()],
    ["forgetting the car", () => carLink.choose(null)],
    ["choosing another car", () => carLink.choose("leaf")],
  ])("%s withdraws the disconnect", async (name, withdraw) => {
    await parkWithPhonePocketed();
    await withdraw();
    expect(tray.size).toBe(0);
    moveAppTo("active");
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test("a reconnect names the car", async () => {
    await parkWithPhonePocketed();
    onReconnect.mockClear();
    await ble.carArrives();
    expect(onReconnect.mock.calls).toEqual([[{ deviceId: CAR }]]);
  });

  test.each([
    ["a flapping link stays silent", 5000, false],
    ["the next trip sounds again", 600_000, true],
  ])("after one alert, %s", async (name, linkedMs, sound) => {
    await parkWithPhonePocketed();
    await ble.carArrives();
    await jest.advanceTimersByTimeAsync(linkedMs);
    ble.carLeaves();
    expect([...tray.values()]).toMatchObject([{ sound }]);
  });

  test.each([
    ["forgetting a connected car", () => carLink.choose(null)],
    ["switching Bluetooth off", () => ble.setState("PoweredOff")],
  ])("%s is not a disconnect", async (name, dropLink) => {
    launch();
    await ble.carArrives();
    await dropLink();
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test("a failed request to connect is not a disconnect", async () => {
    launch();
    await ble.requestFails();
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test("a failed request is made again after a pause", async () => {
    launch();
    await ble.requestFails();
    await jest.advanceTimersByTimeAsync(4999);
    expect(ble.manager.connectToDevice).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(ble.manager.connectToDevice).toHaveBeenCalledTimes(2);
  });

  test("the car is followed again once Bluetooth is back on", async () => {
    launch();
    await ble.carArrives();
    await ble.setState("PoweredOff");
    await ble.setState("PoweredOn");
    await ble.carArrives();
    ble.carLeaves();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test("a drop for which iOS relaunched the app notifies", () => {
    launch("background");
    restoreLink();
    ble.carLeaves();
    expect(tray.size).toBe(1);
  });

  test("a restored drop does not replace the waiting request", async () => {
    launch("background");
    restoreLink();
    await jest.advanceTimersByTimeAsync(0);
    ble.carLeaves();
    expect(ble.manager.connectToDevice).toHaveBeenCalledTimes(1);
  });

  test("a drop of unknown age, found on opening the app, is ignored", () => {
    launch();
    restoreLink();
    ble.carLeaves();
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test("a disconnect that cannot be stored does not notify", async () => {
    jest.spyOn(store, "set").mockImplementation(() => {
      throw new Error("Failed to set value");
    });
    await parkWithPhonePocketed();
    expect(tray.size).toBe(0);
  });

  test("a stopped watch hears no disconnect", async () => {
    const stop = launch();
    await ble.carArrives();
    stop();
    ble.carLeaves();
    expect(onDisconnect).not.toHaveBeenCalled();
  });
});
