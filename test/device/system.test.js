import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Linking from "expo-linking";
import * as SplashScreen from "expo-splash-screen";
import * as SystemUI from "expo-system-ui";
import { AccessibilityInfo, Appearance, Share } from "react-native";

import { createSystem } from "../../src/device/system";
import {
  describeOnAndroid,
  describeOnIos,
  setSystemVersion,
} from "./support/platform";

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-linking", () => ({
  openSettings: jest.fn(),
  openURL: jest.fn(async () => true),
}));
jest.mock("expo-splash-screen", () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(async () => true),
}));
jest.mock("expo-system-ui", () => ({
  setBackgroundColorAsync: jest.fn(async () => {}),
}));

const CAR = { lat: 37.615223, lng: -122.389977 };

let system;

beforeEach(() => {
  jest.clearAllMocks();
  system = createSystem();
});

test("the version is the app config's", () => {
  expect(system.appVersion).toBe("1.2.3");
});

test("the splash stays until it is hidden", () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  system.hideSplash();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test("the screen stays awake until it is released", () => {
  const release = system.keepAwake();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  release();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test.each([
  ["system", "unspecified"],
  ["light", "light"],
  ["dark", "dark"],
])("the %s theme sets the native scheme to %s", (theme, scheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  system.applyTheme({ theme, backgroundColor: "navy" });
  expect(setColorScheme).toHaveBeenCalledWith(scheme);
});

test("a theme colors the window behind the screens", () => {
  system.applyTheme({ theme: "dark", backgroundColor: "navy" });
  expect(SystemUI.setBackgroundColorAsync).toHaveBeenCalledWith("navy");
});

test("shared text travels as the message", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await system.share("My car: Level 3");
  expect(Share.share).toHaveBeenCalledWith({ message: "My car: Level 3" });
});

test("an announcement reaches the screen reader", () => {
  system.announce("80 meters");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "80 meters",
  );
});

test("settings that cannot open are no error", async () => {
  Linking.openSettings.mockRejectedValue(new Error("Unable to open"));
  await expect(system.openSettings()).resolves.toBeUndefined();
});

test("directions reject when no app can open them", async () => {
  setSystemVersion("26.0");
  Linking.openURL.mockRejectedValueOnce(new Error("Could not open URL"));
  await expect(system.openWalkingDirections(CAR)).rejects.toThrow("Could not");
});

describeOnAndroid("walking directions", () => {
  test("open in Google Maps", async () => {
    await system.openWalkingDirections(CAR);
    expect(Linking.openURL).toHaveBeenCalledWith(
      "https://www.google.com/maps/dir/?api=1&destination=37.615223%2C-122.389977&travelmode=walking",
    );
  });
});

describeOnIos("walking directions", () => {
  const OLD_PATH = "?daddr=37.615223,-122.389977&dirflg=w";
  const NEW_PATH = "directions?destination=37.615223,-122.389977&mode=walking";

  test.each([
    ["17.7.2", OLD_PATH],
    ["18.3", OLD_PATH],
    ["18.4", NEW_PATH],
    ["18.10", NEW_PATH],
    ["26.0", NEW_PATH],
  ])("open with the Apple Maps link of iOS %s", async (version, path) => {
    setSystemVersion(version);
    await system.openWalkingDirections(CAR);
    expect(Linking.openURL).toHaveBeenCalledWith(
      `https://maps.apple.com/${path}`,
    );
  });
});
