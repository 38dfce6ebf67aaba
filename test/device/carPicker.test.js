import { PermissionsAndroid } from "react-native";

import { androidSystem } from "../../modules/android-system";
import { androidRadio } from "../../src/device/car/androidRadio";
import { listBleCars } from "../../src/device/car/listBleCars";
import { createBle } from "./support/bleManager";
import {
  describeOnAndroid,
  describeOnIos,
  setSystemVersion,
} from "./support/platform";

jest.mock("../../modules/android-system", () =>
  jest.requireActual("./support/androidSystem"),
);

describeOnAndroid("listing paired cars", () => {
  const CIVIC = { deviceId: "00:11:22:AA:BB:CC", name: "Civic" };
  const request = jest.spyOn(PermissionsAndroid, "request");

  beforeEach(() => {
    setSystemVersion(34);
    request.mockClear().mockResolvedValue("granted");
    androidSystem.isBluetoothOn.mockReturnValue(true);
    androidSystem.listPairedDevices.mockResolvedValue([CIVIC]);
  });

  test("the paired devices are offered", async () => {
    expect(await androidRadio.listCars()).toEqual({
      status: "ready",
      cars: [CIVIC],
    });
  });

  test.each(["denied", "never_ask_again"])("%s is refused", async (answer) => {
    request.mockResolvedValue(answer);
    expect(await androidRadio.listCars()).toEqual({
      status: "refused",
      cars: [],
    });
  });

  test("Bluetooth that is off is not an empty list", async () => {
    androidSystem.isBluetoothOn.mockReturnValue(false);
    expect(await androidRadio.listCars()).toEqual({ status: "off", cars: [] });
  });

  test("Android 11 is not asked for a permission that it lacks", async () => {
    setSystemVersion(30);
    await androidRadio.listCars();
    expect(request).not.toHaveBeenCalled();
  });
});

describeOnIos("listing Low Energy cars", () => {
  let ble;

  async function listCars({ advertising = [] } = {}) {
    ble.manager.startDeviceScan.mockImplementation(
      async (uuids, options, listener) =>
        advertising.forEach((device) => listener(null, device)),
    );
    const listing = listBleCars(ble.manager);
    await jest.runAllTimersAsync();
    return listing;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    ble = createBle();
  });

  test("connected and advertising devices are each offered once", async () => {
    const civic = { id: "A", name: "Civic", localName: null };
    const leaf = { id: "B", name: null, localName: "Leaf" };
    ble.manager.connectedDevices.mockResolvedValue([civic]);
    expect(await listCars({ advertising: [leaf, leaf] })).toEqual({
      status: "ready",
      cars: [
        { deviceId: "A", name: "Civic" },
        { deviceId: "B", name: "Leaf" },
      ],
    });
  });

  test("a nameless device is left out", async () => {
    const beacon = { id: "C", name: null, localName: null };
    const { cars } = await listCars({ advertising: [beacon] });
    expect(cars).toEqual([]);
  });

  test("the scan ends with the listing", async () => {
    await listCars();
    expect(ble.manager.stopDeviceScan).toHaveBeenCalled();
  });

  test("a failed look-up is an empty list", async () => {
    ble.manager.connectedDevices.mockRejectedValue(new Error("Powered off"));
    expect(await listCars()).toEqual({ status: "ready", cars: [] });
  });

  test.each(["PoweredOff", "Unsupported"])("%s is off", async (state) => {
    await ble.setState(state);
    expect(await listCars()).toEqual({ status: "off", cars: [] });
  });

  test("the listing waits for the answer to the permission", async () => {
    await ble.setState("Unknown");
    const listing = listBleCars(ble.manager);
    await jest.advanceTimersByTimeAsync(30_000);
    await ble.setState("Unauthorized");
    expect(await listing).toEqual({ status: "refused", cars: [] });
  });
});
