import { screen } from "@testing-library/react-native";
import { choose, launch, paste, tap, type } from "../support/driver";
import { CODE, parkedSpot, storedSpot } from "../support/stored";

const LINE = "Type or say the code";

async function typeLine(line, changes) {
  const { world } = await launch({ spot: parkedSpot(changes) });
  await tap(/^Spot details/);
  await type(LINE, line);
  return world;
}

test("a line fills the sign, and its other words go to the note", async () => {
  const world = await typeLine("Third floor, section B, near the lifts");

  expect(storedSpot(world)).toMatchObject({
    level: "3",
    section: "B",
    pillar: "",
    note: "near the lifts",
  });
});

test("the box is never rewritten while it has focus", async () => {
  await typeLine("level three  ROW c");

  await choose("Red");

  expect(screen.getByLabelText(LINE)).toHaveProp("value", "level three  ROW c");
});

test("what a line does not mention keeps its value", async () => {
  const world = await typeLine("pillar 7 by the ramp", {
    ...CODE,
    note: "Terminal 2",
  });

  expect(storedSpot(world)).toMatchObject({
    ...CODE,
    pillar: "7",
    note: "Terminal 2, by the ramp",
  });
});

test("emptying the line leaves nothing of it behind", async () => {
  const world = await typeLine("level 9 red by the ramp", CODE);

  await paste(LINE, "");

  expect(storedSpot(world)).toMatchObject({
    ...CODE,
    colorTag: null,
    note: "",
  });
});

test("an ambiguous line applies its first reading and offers the others", async () => {
  const world = await typeLine("B2");
  expect(storedSpot(world).level).toBe("B2");

  await tap("Use section B, pillar 2");

  expect(storedSpot(world)).toMatchObject({
    level: "",
    section: "B",
    pillar: "2",
  });
});

test("a line over 300 characters gets a message", async () => {
  await typeLine("");

  await paste(LINE, "x".repeat(301));

  expect(screen.getByRole("alert")).toHaveTextContent(/up to 300 characters/);
});

test("words that the note has no room for get a message, and the code is kept", async () => {
  const note = "x".repeat(195);
  const world = await typeLine("level 4 by the ramp", { note });

  expect(screen.getByRole("alert")).toHaveTextContent(/up to 200 characters/);
  expect(storedSpot(world)).toMatchObject({ level: "4", note });
});

test("the first key after a line replaces the value that the line set", async () => {
  const world = await typeLine("");
  await tap("3", "C", "4");
  await type(LINE, "pillar 17");

  await tap("2");

  expect(storedSpot(world).pillar).toBe("2");
});
