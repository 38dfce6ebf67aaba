import { Platform } from "react-native";

/** The local module's functions, which iOS does not have. */
export const androidSystem = Platform.select({
  ios: null,
  android: {
    addListener: jest.fn(),
    areExactAlarmsAllowed: jest.fn(),
    chooseCar: jest.fn(),
    hasMapsKey: jest.fn(),
    isBluetoothOn: jest.fn(),
    listPairedDevices: jest.fn(),
    openExactAlarmSettings: jest.fn(async () => {}),
    takeDisconnect: jest.fn(),
  },
});
