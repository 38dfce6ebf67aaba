import { fireEvent, screen } from "@testing-library/react-native";
import { CARS } from "../../dev/standIns/world";
import { HOUR, SECOND, toIso } from "../../src/utils/time";
import {
  choose,
  heading,
  launch,
  openTab,
  picture,
  restart,
  tap,
  text,
  wait,
} from "../support/driver";
import { NOW, parkedSpot, pastSpot, recordsOf } from "../support/stored";

test("the chosen theme survives a restart", async () => {
  const { world } = await launch();
  await tap("Settings", "Theme, System");
  await choose("Dark");

  const { device } = await restart(world);

  expect(device.system.theme).toBe("dark");
});

describe("the ad slot", () => {
  const ad = () => text("Ad placeholder");

  test("is empty before consent", async () => {
    await launch();

    await openTab("History");

    expect(ad()).toBeNull();
  });

  test("shows after consent, away from the save and find buttons", async () => {
    await launch();
    await tap("Settings");
    await fireEvent.press(screen.getByRole("checkbox", { name: "Allow ads" }));
    await tap("Back");
    expect(ad()).toBeNull();

    await openTab("History");

    expect(ad()).toBeOnTheScreen();
  });

  test("is empty again after a deletion request", async () => {
    await launch({ settings: { adConsent: true } });

    await tap("Settings", "Request deletion of ad identifiers", "Back");
    await openTab("History");

    expect(ad()).toBeNull();
  });
});

describe("Delete all data", () => {
  const wipe = () => tap("Settings", "Delete all data", "Delete everything");

  const launchInUse = () =>
    launch({
      spot: parkedSpot({
        address: "9 Elm St",
        photoNames: ["pillar.jpg"],
        timer: { durationMin: 60, endsAt: toIso(NOW + HOUR) },
      }),
      history: [pastSpot({ address: "9 Elm St" })],
      settings: { car: { ...CARS[0], mode: "auto" } },
      photos: { "pillar.jpg": "file:///pillar.jpg" },
      notifications: "granted",
    });

  test("shows the empty Home", async () => {
    await launchInUse();

    await wipe();

    expect(heading("No car saved yet")).toBeOnTheScreen();
  });

  test("removes photos, reminders and the car from the phone", async () => {
    const { world } = await launchInUse();

    await wipe();

    expect(world.photos).toEqual({});
    expect(world.scheduledReminders).toEqual([]);
    expect(world.chosenCarId).toBeNull();
  });

  test("leaves no address in any file by the next launch", async () => {
    const { world } = await launchInUse();

    await wipe();
    await restart(world);

    expect(JSON.stringify(world.stores)).not.toContain("Elm");
  });

  test("spares a spot that is saved afterwards", async () => {
    const { world } = await launchInUse();

    await wipe();
    await tap("Park Here", "3");
    await restart(world);

    expect(picture("Level 3.")).toBeOnTheScreen();
  });

  test.each([
    ["fix", 0],
    ["address", 3 * SECOND],
  ])("is not undone by a late %s", async (_, msAfterParking) => {
    const { world } = await launch();
    await tap("Park Here", "Done");
    await wait(msAfterParking);

    await wipe();
    await wait(15 * SECOND);

    expect(recordsOf(world).keys()).toEqual(["loosePhotos"]);
  });
});
