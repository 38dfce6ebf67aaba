import { render, screen } from "@testing-library/react-native";

import { androidSystem } from "../../modules/android-system";
import { createDevice } from "../../src/device/createDevice";
import MapView from "../../src/device/MapView";
import { describeOnAndroid, describeOnIos } from "./support/platform";

jest.mock("../../modules/android-system", () =>
  jest.requireActual("./support/androidSystem"),
);
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-nitro-modules", () => ({}));

test("the phone has no router", () => {
  expect(createDevice().router).toBeNull();
});

test("the ad slot draws nothing", async () => {
  const { AdSlot } = createDevice();
  await render(<AdSlot />);
  expect(screen.toJSON()).toBeNull();
});

describeOnAndroid("the map", () => {
  test("is there in a build with a Google Maps key", () => {
    androidSystem.hasMapsKey.mockReturnValue(true);
    expect(createDevice().MapView).toBe(MapView);
  });

  test("is null in a build without one", () => {
    androidSystem.hasMapsKey.mockReturnValue(false);
    expect(createDevice().MapView).toBeNull();
  });
});

describeOnIos("the map", () => {
  test("needs no key", () => {
    expect(createDevice().MapView).toBe(MapView);
  });
});
