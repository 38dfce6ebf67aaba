import { SECOND } from "../../src/utils/time";
import {
  heading,
  launch,
  offer,
  pocketFor,
  tap,
  text,
} from "../support/driver";
import { storedSpot, storedSpotIds } from "../support/stored";

test("one sentence comes before the first request for location", async () => {
  const { world } = await launch({ location: "unasked" });

  await tap("Park Here");

  expect(text(/uses your location to mark your car/)).toBeOnTheScreen();
  expect(world.asked).toEqual([]);
});

describe("refused location", () => {
  const setup = { location: "unasked", answerWhenAsked: "refused" };

  test("saves nothing", async () => {
    const { world } = await launch(setup);

    await tap("Park Here", "Continue", "Open settings");

    expect(storedSpotIds(world)).toEqual([]);
    expect(offer("Save anyway")).toBeNull();
  });

  test("leads to the phone's settings", async () => {
    const { world } = await launch(setup);

    await tap("Park Here", "Continue", "Open settings");

    expect(world.handedOver).toEqual(["app settings"]);
  });
});

test("the save goes on once location is allowed in the phone's settings", async () => {
  const { device } = await launch({ location: "refused" });
  await tap("Park Here");

  await pocketFor(20 * SECOND, () => device.change({ location: "granted" }));

  expect(heading("Your spot")).toBeOnTheScreen();
});

describe.each([
  [
    "Location is turned off",
    { isLocationOff: true },
    "Turn it on",
    "location settings",
  ],
  [
    "Precise location is off",
    { isLocationPrecise: false },
    "Open settings",
    "app settings",
  ],
])("%s", (title, setup, wayOut, destination) => {
  test("has its own explanation and way out", async () => {
    const { world } = await launch(setup);

    await tap("Park Here", wayOut);

    expect(heading(title)).toBeOnTheScreen();
    expect(world.handedOver).toEqual([destination]);
  });

  test("still lets the driver save a code", async () => {
    const { world } = await launch(setup);

    await tap("Park Here", "Save anyway", "3");

    expect(storedSpot(world).level).toBe("3");
  });
});
