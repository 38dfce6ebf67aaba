import { Platform } from "react-native";

import { androidSystem } from "../../modules/android-system";
import { ignoreFailure } from "./ignoreFailure";

export const exactAlarms = {
  areAllowed: () =>
    Platform.OS === "ios" || androidSystem.areExactAlarmsAllowed(),

  openSettings() {
    if (Platform.OS === "android") {
      androidSystem.openExactAlarmSettings().catch(ignoreFailure);
    }
  },
};
