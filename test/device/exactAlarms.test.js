import { androidSystem } from "../../modules/android-system";
import { exactAlarms } from "../../src/device/exactAlarms";
import { describeOnAndroid, describeOnIos } from "./support/platform";

jest.mock("../../modules/android-system", () =>
  jest.requireActual("./support/androidSystem"),
);

describeOnAndroid("exact alarms", () => {
  test.each([true, false])("follow a grant of %s", (isGranted) => {
    androidSystem.areExactAlarmsAllowed.mockReturnValue(isGranted);
    expect(exactAlarms.areAllowed()).toBe(isGranted);
  });

  test("have a settings page of their own", () => {
    exactAlarms.openSettings();
    expect(androidSystem.openExactAlarmSettings).toHaveBeenCalled();
  });
});

describeOnIos("exact alarms", () => {
  test("need no grant", () => {
    expect(exactAlarms.areAllowed()).toBe(true);
  });
});
