import { Camera } from "expo-camera";

import { accessAfterAsking, accessBeforeAsking } from "./access";

export const camera = {
  getAccess: () => Camera.getCameraPermissionsAsync().then(accessBeforeAsking),
  requestAccess: () =>
    Camera.requestCameraPermissionsAsync().then(accessAfterAsking),
};
