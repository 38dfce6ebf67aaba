import { Camera } from "expo-camera";

import { camera } from "../../src/device/camera";
import {
  DENIED_FOR_GOOD,
  DENIED_FOR_NOW,
  GRANTED,
  UNDETERMINED,
} from "./support/permissions";

jest.mock("expo-camera", () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
  },
}));

test.each([
  ["unasked", UNDETERMINED],
  ["refused", DENIED_FOR_GOOD],
  ["granted", GRANTED],
])("the standing access can be %s", async (access, permission) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission);
  expect(await camera.getAccess()).toBe(access);
});

test.each([
  ["refused", DENIED_FOR_NOW],
  ["granted", GRANTED],
])("a request can be %s", async (access, permission) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);
  expect(await camera.requestAccess()).toBe(access);
});
