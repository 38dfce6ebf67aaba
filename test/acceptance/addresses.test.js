import { MINUTE, SECOND } from "../../src/utils/time";
import { ADDRESS } from "../fakes/geocoder";
import { happen, launch, tap, text, wait } from "../support/driver";
import { parkedSpot, storedSpot } from "../support/stored";

const unaddressed = () =>
  parkedSpot({ address: null, geocodeState: "pending" });

test("a spot saved offline shows Address pending until the phone reconnects", async () => {
  const { device } = await launch({ isOnline: false });
  await tap("Park Here");
  await wait(5 * SECOND);
  expect(text("Address pending")).toBeOnTheScreen();

  await happen(() => device.network.setOnline(true));
  await wait(SECOND);

  expect(text(ADDRESS)).toBeOnTheScreen();
});

test("a pending address is taken up again after a restart", async () => {
  await launch({ spot: unaddressed() });

  await wait(SECOND);

  expect(text(ADDRESS)).toBeOnTheScreen();
});

test("the lookup gives up after three refusals", async () => {
  const { device } = await launch({ spot: unaddressed() }, ({ geocoder }) => {
    geocoder.address = null;
  });

  await wait(2 * MINUTE);

  expect(device.geocoder.asked).toHaveLength(3);
  expect(text("No address found")).toBeOnTheScreen();
});

test("an answer that takes over 5 s is a failed attempt", async () => {
  const { world } = await launch({ spot: unaddressed() }, ({ geocoder }) => {
    geocoder.delayMs = 6 * SECOND;
  });

  await wait(7 * SECOND);

  expect(storedSpot(world)).toMatchObject({
    address: null,
    geocodeAttempts: 1,
  });
});

test.each([
  ["going offline", ({ network }) => network.setOnline(false)],
  ["leaving the app", ({ appState }) => appState.setInFront(false)],
])("%s during a lookup spends no attempt", async (_, interrupt) => {
  const { device, world } = await launch({ spot: unaddressed() });

  await happen(() => interrupt(device));
  await wait(MINUTE);

  expect(storedSpot(world)).toMatchObject({
    geocodeState: "pending",
    geocodeAttempts: 0,
  });
});

test("a full phone does not look the address up again and again", async () => {
  const { device } = await launch({ spot: unaddressed(), isStorageFull: true });

  await wait(2 * MINUTE);

  expect(device.geocoder.asked).toHaveLength(1);
});
