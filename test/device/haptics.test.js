import { notificationAsync } from "expo-haptics";

import { haptics } from "../../src/device/haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));

test.each(["success", "warning"])("%s has its own vibration", (kind) => {
  haptics[kind]();
  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});

test("a phone that cannot vibrate hands back no failure", () => {
  notificationAsync.mockRejectedValueOnce(new Error("No vibrator"));
  expect(haptics.success()).toBeUndefined();
});
