import { screen } from "@testing-library/react-native";
import { placeAway } from "../../dev/standIns/location";
import { DAY, SECOND, toIso } from "../../src/utils/time";
import {
  button,
  choose,
  launch,
  openTab,
  tap,
  text,
  wait,
} from "../support/driver";
import { CODE, GARAGE, NOW, pastSpot, storedSpot } from "../support/stored";

const daysAgo = (days, changes) =>
  pastSpot({ savedAt: toIso(NOW - days * DAY), ...changes });

const chips = () =>
  screen
    .queryAllByRole("button", { name: /^Use / })
    .map((chip) => chip.props.accessibilityLabel);

async function parkAfter(history, setup) {
  const { world } = await launch({ history, ...setup });
  await tap("Park Here");
  await wait(10 * SECOND);
  return world;
}

test("a code at a known garage takes two taps from Home", async () => {
  const { world } = await launch({
    history: [pastSpot({ ...CODE, colorTag: "blue" })],
  });

  await tap("Park Here", "Use level 3, section C, pillar 42, blue");

  expect(storedSpot(world)).toMatchObject({ ...CODE, colorTag: "blue" });
});

test("a recalled code leaves its pillar ready to be changed", async () => {
  const world = await parkAfter([pastSpot(CODE)]);

  await tap(/^Use level 3/, "8");

  expect(storedSpot(world)).toMatchObject({ ...CODE, pillar: "8" });
});

test("a code is never filled in unasked", async () => {
  const world = await parkAfter([pastSpot({ ...CODE, colorTag: "blue" })]);

  expect(storedSpot(world)).toMatchObject({
    level: "",
    section: "",
    pillar: "",
    colorTag: null,
  });
});

test("the last three different codes are offered", async () => {
  const levels = ["1", "1", "2", "4", "5"];

  await parkAfter(levels.map((level, index) => daysAgo(index + 1, { level })));

  expect(chips()).toEqual(["Use level 1", "Use level 2", "Use level 4"]);
});

describe("a garage 200 m away", () => {
  const place = placeAway(GARAGE, { east: 200 });

  test("is not recalled on a good fix", async () => {
    await parkAfter([pastSpot({ level: "3" })], { place });

    expect(chips()).toEqual([]);
  });

  test("is recalled on a weak fix", async () => {
    await parkAfter([pastSpot({ level: "3" })], { place, accuracyM: 80 });

    expect(chips()).toEqual(["Use level 3"]);
  });
});

test("with no position, the most recent codes are offered as such", async () => {
  await parkAfter([pastSpot({ level: "3" })], { accuracyM: null });

  expect(text("Your most recent codes")).toBeOnTheScreen();
  expect(chips()).toEqual(["Use level 3"]);
});

test("once the editor is touched, a later fix changes no chip", async () => {
  const place = placeAway(GARAGE, { east: 5000 });
  await launch({ history: [pastSpot({ level: "3" })], place });

  await tap("Park Here", "Section, empty");
  await wait(10 * SECOND);

  expect(chips()).toEqual(["Use level 3"]);
});

test("the level keys open on the garage's own kind of level", async () => {
  await parkAfter([pastSpot({ level: "P2" })]);

  expect(button("P5")).toBeOnTheScreen();
});

test("an unusual level that was used here is one tap", async () => {
  const world = await parkAfter([pastSpot({ level: "Daisy", section: "A" })]);

  await tap("Level Daisy");

  expect(storedSpot(world)).toMatchObject({ level: "Daisy", section: "" });
});

describe("a level that had a color here", () => {
  const history = [pastSpot({ level: "4", colorTag: "green" })];

  test("sets that color", async () => {
    const world = await parkAfter(history);

    await tap("4");

    expect(storedSpot(world).colorTag).toBe("green");
  });

  test("leaves a color that the driver chose", async () => {
    const world = await parkAfter(history);

    await choose("Pink");
    await tap("4");

    expect(storedSpot(world).colorTag).toBe("pink");
  });
});

test("deleting a spot forgets its code", async () => {
  await launch({ history: [pastSpot(CODE)] });
  await openTab("History");
  await tap(/^Level 3/, "Delete spot", "Delete");

  await openTab("Home");
  await tap("Park Here");

  expect(chips()).toEqual([]);
});
