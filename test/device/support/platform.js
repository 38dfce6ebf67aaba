import { Platform } from "react-native";

/** Declares a group of tests under one platform's preset only. */
const describeOn = (os) => (name, declareTests) => {
  if (Platform.OS === os) describe(name, declareTests);
};

export const describeOnIos = describeOn("ios");
export const describeOnAndroid = describeOn("android");

export function setSystemVersion(version) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}
