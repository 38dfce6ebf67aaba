import * as Linking from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { location } from "../../src/device/location";
import {
  DENIED_FOR_GOOD,
  DENIED_FOR_NOW,
  GRANTED,
  UNDETERMINED,
} from "./support/permissions";
import { describeOnAndroid, describeOnIos } from "./support/platform";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  enableNetworkProviderAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const grantedWith = (accuracies) => ({
  ...GRANTED,
  [Platform.OS]: { accuracy: Platform.select(accuracies) },
});
const PRECISE = grantedWith({ ios: "full", android: "fine" });
const APPROXIMATE = grantedWith({ ios: "reduced", android: "coarse" });

const FIX = { lat: 37.6, lng: -122.4, accuracyM: 8, at: 1_700_000_000_000 };
const position = (accuracy = 8) => ({
  coords: { latitude: 37.6, longitude: -122.4, accuracy, altitude: null },
  timestamp: 1_700_000_000_000.25,
});

const listener = jest.fn();
const remove = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(PRECISE);
  Location.watchPositionAsync.mockResolvedValue({ remove });
  Location.watchHeadingAsync.mockResolvedValue({ remove });
});

describe("access", () => {
  test.each([
    ["an undetermined permission", UNDETERMINED, "unasked"],
    ["a denial that Android would ask about again", DENIED_FOR_NOW, "unasked"],
    ["a lasting denial", DENIED_FOR_GOOD, "refused"],
    ["an approximate grant", APPROXIMATE, "approximate"],
    ["a precise grant", PRECISE, "precise"],
  ])("recognizes %s", async (name, permission, access) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    expect(await location.getAccess()).toBe(access);
  });

  test("services that are off are not mistaken for a refusal", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED_FOR_GOOD);
    expect(await location.getAccess()).toBe("off");
  });

  test("nothing is asked while services are off", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await location.requestAccess()).toBe("off");
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("a first no to the question is a refusal", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(
      DENIED_FOR_NOW,
    );
    expect(await location.requestAccess()).toBe("refused");
  });

  test("a request that fails answers with the standing permission", async () => {
    Location.requestForegroundPermissionsAsync.mockRejectedValue(new Error());
    expect(await location.requestAccess()).toBe("precise");
  });
});

describeOnAndroid("turning location on", () => {
  test("declining the system's dialog is no error", async () => {
    Location.enableNetworkProviderAsync.mockRejectedValue(new Error());
    await expect(location.turnOn()).resolves.toBeUndefined();
  });
});

describeOnIos("turning location on", () => {
  test("opens Settings", async () => {
    Linking.openSettings.mockResolvedValue();
    await location.turnOn();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe("watching fixes", () => {
  const options = () => Location.watchPositionAsync.mock.lastCall[0];
  const report = (value) => Location.watchPositionAsync.mock.lastCall[1](value);

  test("a position becomes a fix in whole milliseconds", () => {
    location.watchPrecise(listener);
    report(position());
    expect(listener).toHaveBeenCalledWith(FIX);
  });

  test.each([null, 0, -1])("a fix of accuracy %s is dropped", (accuracy) => {
    location.watchPrecise(listener);
    report(position(accuracy));
    expect(listener).not.toHaveBeenCalled();
  });

  test("the precise watch hears a phone that stands still", () => {
    location.watchPrecise(listener);
    expect(options()).toMatchObject({
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
    });
  });

  test("the rough watch spares the battery", () => {
    location.watchRough(listener);
    expect(options().accuracy).toBe(Location.Accuracy.Balanced);
  });

  test.each(["watchPrecise", "watchRough"])("%s opens no dialog", (watch) => {
    location[watch](listener);
    expect(options().mayShowUserSettingsDialog).toBe(false);
  });

  test("no fix arrives after stop", () => {
    const stop = location.watchPrecise(listener);
    stop();
    report(position());
    expect(listener).not.toHaveBeenCalled();
  });

  test("a watch stopped at once is removed only after a delay", async () => {
    const stop = location.watchPrecise(listener);
    stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(remove).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(500);
    expect(remove).toHaveBeenCalledTimes(1);
  });

  test("a watch that could not start leaves nothing to remove", async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error("Not authorized"));
    const stop = location.watchPrecise(listener);
    stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("the last known fix", () => {
  test("is asked for with an age limit", async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(position());
    expect(await location.lastKnownFix(600_000)).toEqual(FIX);
    expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({
      maxAge: 600_000,
    });
  });

  test("is null when the phone has none", async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    expect(await location.lastKnownFix(600_000)).toBeNull();
  });

  test("is null without permission", async () => {
    Location.getLastKnownPositionAsync.mockRejectedValue(new Error());
    expect(await location.lastKnownFix(600_000)).toBeNull();
  });
});

describe("the compass", () => {
  async function degreesFor(heading) {
    location.watchHeading(listener);
    await jest.advanceTimersByTimeAsync(0);
    Location.watchHeadingAsync.mock.lastCall[0]({ ...heading, accuracy: 3 });
    return listener.mock.calls.flat();
  }

  test("points by true north", async () => {
    expect(await degreesFor({ trueHeading: 103, magHeading: 90 })).toEqual([
      103,
    ]);
  });

  test("uses magnetic north while true north is unknown", async () => {
    expect(await degreesFor({ trueHeading: -1, magHeading: 90 })).toEqual([90]);
  });

  test("wraps a negative true heading", async () => {
    expect(await degreesFor({ trueHeading: -8, magHeading: 5 })).toEqual([352]);
  });

  test("drops an invalid reading", async () => {
    expect(await degreesFor({ trueHeading: -1, magHeading: -1 })).toEqual([]);
  });

  test("does not start without permission", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED_FOR_GOOD);
    location.watchHeading(listener);
    await jest.advanceTimersByTimeAsync(0);
    expect(Location.watchHeadingAsync).not.toHaveBeenCalled();
  });
});
