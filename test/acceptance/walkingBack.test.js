import { placeAway } from "../../dev/standIns/location";
import { SECOND } from "../../src/utils/time";
import { createRouter } from "../fakes/router";
import {
  button,
  choose,
  happen,
  heading,
  launch,
  offer,
  openTab,
  picture,
  tap,
  text,
  wait,
} from "../support/driver";
import { CODE, GARAGE, parkedSpot, storedSpot } from "../support/stored";

const arrow = () => picture(/o'clock/);

/** Opens Find due south of the car, and waits for a sharp fix. */
async function findFrom(meters, setup, prepare) {
  const place = placeAway(GARAGE, { north: -meters });
  const phone = await launch(
    { spot: parkedSpot(CODE), place, ...setup },
    prepare,
  );
  await tap("Find My Car");
  await wait(3 * SECOND);
  return phone;
}

describe("distance and minutes", () => {
  test("with units set to feet, a car 100 m away is 328 ft and 2 min", async () => {
    await launch({
      spot: parkedSpot(),
      place: placeAway(GARAGE, { north: -100 }),
    });
    await tap("Settings", "Units, Meters");
    await choose("Feet");

    await tap("Back", "Find My Car");
    await wait(3 * SECOND);

    expect(text("328 ft")).toBeOnTheScreen();
    expect(text(/^2 min walk/)).toBeOnTheScreen();
  });

  test("a route's minutes take the place of the estimate", async () => {
    await findFrom(100, {}, (device) => {
      device.router = createRouter(7);
    });

    expect(text(/^7 min walk/)).toBeOnTheScreen();
  });

  test("an unreachable router leaves the estimate", async () => {
    await findFrom(100, {}, (device) => {
      device.router = createRouter(null);
    });

    expect(text(/^2 min walk/)).toBeOnTheScreen();
  });

  test("being offline hides only the minutes", async () => {
    await findFrom(100, { isOnline: false });

    expect(text(/min walk/)).toBeNull();
    expect(picture("12 o'clock, 100 meters")).toBeOnTheScreen();
  });
});

describe("the arrow", () => {
  test("swings to the car as the phone turns", async () => {
    const { device } = await findFrom(80);

    await happen(() => device.location.turnTo(300));
    await wait(SECOND);

    expect(picture("2 o'clock, 80 meters")).toBeOnTheScreen();
  });

  test("is spoken at most every 5 s", async () => {
    const { device } = await findFrom(200);

    for (let second = 0; second < 10; second += 1) {
      device.location.walk({ north: 5 });
      await wait(SECOND);
    }

    const spoken = device.system.announced.filter((words) =>
      words.includes("o'clock"),
    );
    expect(spoken).toHaveLength(2);
  });

  test("gives way to words with no compass", async () => {
    await findFrom(80, { heading: null });

    expect(heading("Head north")).toBeOnTheScreen();
  });

  test("gives way to the code inside the error of both fixes", async () => {
    await findFrom(10);

    expect(arrow()).toBeNull();
    expect(heading("You're close")).toBeOnTheScreen();
    expect(text(/Look for level 3, section C, pillar 42/)).toBeOnTheScreen();
  });

  test("gives way to a rough distance", async () => {
    await findFrom(22, { accuracyM: 35 });

    expect(text(/About 20 m away, give or take 40 m/)).toBeOnTheScreen();
  });

  test("gives way to the address when there is no code", async () => {
    await findFrom(10, { spot: parkedSpot({ address: "9 Elm St" }) });

    expect(text(/Look near 9 Elm St/)).toBeOnTheScreen();
  });

  test("says that GPS can do no more inside an error of over 100 m", async () => {
    await findFrom(90, { accuracyM: 120 });

    expect(heading("GPS can do no more")).toBeOnTheScreen();
  });

  test("shows outside the error, however large that is", async () => {
    await findFrom(400, { accuracyM: 120 });

    expect(arrow()).toBeOnTheScreen();
  });

  test("is marked stale when the signal goes", async () => {
    const { device } = await findFrom(80);

    device.change({ accuracyM: null });
    await wait(20 * SECOND);

    expect(text(/GPS signal lost/)).toBeOnTheScreen();
  });
});

test.each([
  ["location refused", { location: "refused" }],
  ["location off", { isLocationOff: true }],
  ["no signal or network", { accuracyM: null, isOnline: false }],
])(
  "the code, the note and I found it show at once with %s",
  async (_, setup) => {
    await launch({
      spot: parkedSpot({ ...CODE, note: "East elevator" }),
      ...setup,
    });

    await tap("Find My Car");

    expect(picture("Level 3, section C, pillar 42.")).toBeOnTheScreen();
    expect(text("East elevator")).toBeOnTheScreen();
    expect(button("I found it")).toBeEnabled();
  },
);

describe("I found it", () => {
  test("ends the spot", async () => {
    const { world } = await findFrom(10);

    await tap("I found it");

    expect(heading("No car saved yet")).toBeOnTheScreen();
    expect(storedSpot(world)).toBeNull();
  });

  test("can be undone", async () => {
    const spot = parkedSpot(CODE);
    const { world } = await findFrom(10, { spot });

    await tap("I found it", "Undo");

    expect(storedSpot(world)).toEqual(spot);
  });

  test("cannot be undone once another spot was saved", async () => {
    await findFrom(10);

    await tap("I found it", "Park Here", "Delete spot", "Delete");

    expect(offer("Undo")).toBeNull();
  });

  test("cannot be undone once the spot is deleted", async () => {
    await findFrom(10);
    await tap("I found it");

    await openTab("History");
    await tap(/^Level 3/, "Delete spot", "Delete");
    await openTab("Home");

    expect(offer("Undo")).toBeNull();
  });
});
