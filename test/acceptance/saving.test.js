import { fireEvent } from "@testing-library/react-native";
import { placeAway } from "../../dev/standIns/location";
import { MINUTE, SECOND } from "../../src/utils/time";
import { ADDRESS } from "../fakes/geocoder";
import {
  button,
  happen,
  heading,
  launch,
  picture,
  pocketFor,
  restart,
  tap,
  text,
  wait,
} from "../support/driver";
import { GARAGE, NOW, storedSpot, storedSpotIds } from "../support/stored";

test("a first Park Here saves one spot, vibrates, and has an address within 5 s", async () => {
  const { device, world } = await launch({ location: "unasked" });

  await tap("Park Here", "Continue");
  await wait(5 * SECOND);

  expect(storedSpotIds(world)).toEqual([storedSpot(world).id]);
  expect(device.haptics.felt).toEqual(["success"]);
  expect(text(ADDRESS)).toBeOnTheScreen();
});

test("Find My Car is disabled until a spot is saved", async () => {
  await launch();

  expect(heading("No car saved yet")).toBeOnTheScreen();
  expect(button("Find My Car")).toBeDisabled();
});

test("the spot is stored and open for its code before the first fix", async () => {
  const { world } = await launch();

  await tap("Park Here");

  expect(heading("Your spot")).toBeOnTheScreen();
  expect(storedSpot(world)).toMatchObject({ origin: "manual", lat: null });
});

test("each better fix is stored and shown as it comes", async () => {
  const { world } = await launch();

  await tap("Park Here");
  await wait(2 * SECOND);

  expect(
    text("Locating, ±18 m. Stay by the car until it buzzes."),
  ).toBeOnTheScreen();
  expect(storedSpot(world).accuracyM).toBe(18);
});

test("a double tap makes one spot", async () => {
  const { world } = await launch();
  const parkHere = button("Park Here");

  await fireEvent.press(parkHere);
  await fireEvent.press(parkHere);

  expect(storedSpotIds(world)).toHaveLength(1);
  expect(heading("Your spot")).toBeOnTheScreen();
});

test("an accuracy of 60 m shows the weak-signal banner and is marked fallback", async () => {
  const { device, world } = await launch({ accuracyM: 60 });

  await tap("Park Here");
  await wait(10 * SECOND);

  expect(
    text("Weak GPS. Add the level, section and a pillar photo."),
  ).toBeOnTheScreen();
  expect(storedSpot(world)).toMatchObject({
    source: "fallback",
    accuracyM: 60,
  });
  expect(device.haptics.felt).toEqual(["warning"]);
});

describe("after a weak save, Home", () => {
  beforeEach(async () => {
    await launch({ accuracyM: 60 });
    await tap("Park Here");
    await wait(11 * SECOND);
    await tap("Done");
  });

  test("says that it is weak", () => {
    expect(text("Weak GPS, ±60 m")).toBeOnTheScreen();
  });

  test("places the car only near the address", () => {
    expect(text(`Near ${ADDRESS}`)).toBeOnTheScreen();
  });
});

test("with no fresh fix, the last known one counts 5 m worse for each second of age", async () => {
  const lastKnownFix = { ...GARAGE, accuracyM: 10, at: NOW - 20 * SECOND };
  const { world } = await launch({ accuracyM: null, lastKnownFix });

  await tap("Park Here");

  expect(storedSpot(world)).toMatchObject({
    source: "fallback",
    accuracyM: 110,
  });
});

test("a spot with no fix says that it has no position, and gets no pin", async () => {
  await launch({ accuracyM: null });

  await tap("Park Here");
  await wait(10 * SECOND);
  await tap("Done");

  expect(text("No position saved")).toBeOnTheScreen();
  expect(picture("Your car")).toBeNull();
});

test("a pocketed phone never finishes the save somewhere else", async () => {
  const { device, world } = await launch();
  await tap("Park Here");
  await wait(SECOND);

  await pocketFor(2 * MINUTE, () => device.location.walk({ north: 150 }));
  await wait(5 * SECOND);

  expect(storedSpot(world)).toMatchObject({ ...GARAGE, accuracyM: 65 });
});

test("a fix stamped after the 10 s does not count", async () => {
  const { device, world } = await launch({ accuracyM: null });
  await tap("Park Here");

  const lateFix = {
    ...placeAway(GARAGE, { east: 40 }),
    accuracyM: 4,
    at: NOW + 11 * SECOND,
  };
  await happen(() => device.location.sendFix(lateFix));

  expect(storedSpot(world).lat).toBeNull();
});

test("after a kill while locating, the spot stands as stored", async () => {
  const { world } = await launch();
  await tap("Park Here");
  await wait(2 * SECOND);

  await restart(world);
  await wait(5 * SECOND);

  expect(storedSpot(world).accuracyM).toBe(18);
  expect(button("Find My Car")).toBeEnabled();
});

test("locating stops with its spot", async () => {
  const { device } = await launch();

  await tap("Park Here", "Delete spot", "Delete");

  expect(device.location.runningSensors()).toEqual(["rough"]);
});

test("a failed write tells the driver, and nothing says saved", async () => {
  const { device } = await launch({ isStorageFull: true });

  await tap("Park Here");
  await wait(4 * SECOND);

  expect(text(/That wasn't stored/)).toBeOnTheScreen();
  expect(heading("No car saved yet")).toBeOnTheScreen();
  expect(device.haptics.felt).toEqual([]);
});

test.each(["Add photo", "15 min meter"])(
  "the permission question of %s does not cut locating short",
  async (label) => {
    const { world } = await launch();

    await tap("Park Here", label);
    await wait(5 * SECOND);

    expect(storedSpot(world)).toMatchObject({ source: "gps", accuracyM: 6 });
  },
);

test("deleting a spot leaves no record of its position", async () => {
  const { world } = await launch();
  await tap("Park Here");
  await wait(5 * SECOND);

  await tap("Delete spot", "Delete");

  expect(JSON.stringify(world.stores)).not.toContain(String(GARAGE.lat));
});
