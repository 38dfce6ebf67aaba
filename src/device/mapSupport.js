import { Platform } from "react-native";

import { androidSystem } from "../../modules/android-system";

/** Google's map crashes a build that has no key. Apple's needs none. */
export function canShowMap() {
  return Platform.OS === "ios" || androidSystem.hasMapsKey();
}
