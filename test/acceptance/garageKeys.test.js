import { screen } from "@testing-library/react-native";
import { DAY, SECOND } from "../../src/utils/time";
import {
  button,
  choose,
  heading,
  launch,
  paste,
  picture,
  restart,
  tap,
  text,
  type,
  wait,
} from "../support/driver";
import { CODE, parkedSpot, storedSpot } from "../support/stored";

async function openEditor(changes) {
  const phone = await launch({ spot: parkedSpot(changes) });
  await tap(/^Spot details/);
  return phone;
}

test("a code at a new garage takes five taps from Home", async () => {
  const { world } = await launch();

  await tap("Park Here", "3", "C", "4", "2");

  expect(storedSpot(world)).toMatchObject({
    level: "3",
    section: "C",
    pillar: "42",
  });
});

test("with no GPS at all, the code leads from Park Here to I found it", async () => {
  const { world } = await launch({ accuracyM: null, isOnline: false });
  await tap("Park Here", "B levels", "B2", "F", "1", "4");
  await choose("Blue");
  await wait(10 * SECOND);

  world.now += 12 * DAY;
  await restart(world);
  await tap("Find My Car");
  expect(picture("Level B2, section F, pillar 14, blue.")).toBeOnTheScreen();
  expect(heading("No arrow for this spot")).toBeOnTheScreen();

  await tap("I found it");
  expect(heading("No car saved yet")).toBeOnTheScreen();
});

test.each([
  [{ level: "G" }, ["G"]],
  [{ level: "Roof" }, ["Roof"]],
  [{ level: "P4" }, ["P levels", "P4"]],
  [{ level: "-2" }, ["Minus levels", "-2"]],
  [{ level: "12", section: "A" }, ["More levels", "1", "2", "Next", "A"]],
  [{ level: "3A" }, ["More levels", "3", "Letters", "A"]],
  [{ section: "W" }, ["3", "More letters", "W"]],
  [{ section: "AA" }, ["3", "More letters", "A", "A"]],
  [{ section: "17" }, ["3", "Digits", "1", "7"]],
  [{ pillar: "F14" }, ["3", "C", "Letters", "F", "Digits", "1", "4"]],
  [{ level: "3", section: "", pillar: "9" }, ["3", "Next", "9"]],
])("%j needs no system keyboard", async (code, keys) => {
  const { world } = await openEditor();

  await tap(...keys);

  expect(storedSpot(world)).toMatchObject(code);
});

test("the first key on a filled part replaces its value", async () => {
  await openEditor(CODE);

  await tap("Pillar, 42", "7", "1");

  expect(button("Pillar, 71")).toBeSelected();
});

test("a part can be cleared", async () => {
  const { world } = await openEditor(CODE);

  await tap("Section, C", "Clear");

  expect(storedSpot(world)).toMatchObject({ ...CODE, section: "" });
});

test.each([
  ["Daisy", "Daisy"],
  ["2.5", "2.5"],
  ["Level 3", "3"],
])("typing %j into the level stores %j", async (typed, level) => {
  const { world } = await openEditor();

  await tap("Keyboard");
  await type("Type the level", typed);

  expect(storedSpot(world).level).toBe(level);
});

test("a level over the limit gets a message, and stays whole in its box", async () => {
  const tooLong = "The Very Hungry Caterpillar";
  const { world } = await openEditor(CODE);

  await tap("Keyboard");
  await paste("Type the level", tooLong);

  expect(screen.getByRole("alert")).toHaveTextContent(/up to 20 characters/);
  expect(screen.getByLabelText("Type the level")).toHaveDisplayValue(tooLong);
  expect(storedSpot(world).level).toBe("3");
});

test("a screen reader hears a key's result and the next part", async () => {
  const { device } = await openEditor();

  await tap("3");

  expect(device.system.announced).toEqual(["Level 3. Next, section."]);
});

test("a color can be removed", async () => {
  const { world } = await openEditor({ colorTag: "red" });

  await tap("Remove color");

  expect(storedSpot(world).colorTag).toBeNull();
});

test("a note survives a kill in the middle of typing", async () => {
  const { world } = await openEditor();
  await type("Note", "Terminal 2");

  await restart(world);
  await tap("Find My Car");

  expect(text("Terminal 2")).toBeOnTheScreen();
});

test("fixes and an address that arrive meanwhile leave typing alone", async () => {
  await launch();
  await tap("Park Here");

  await type("Note", "East ");
  await wait(5 * SECOND);
  await type("Note", "door");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("East door");
});

test("outside the editor, the sign leaves out empty parts", async () => {
  await launch({ spot: parkedSpot({ level: "3", pillar: "42" }) });

  expect(picture("Level 3, pillar 42.")).toBeOnTheScreen();
  expect(text("Section")).toBeNull();
});

test("a spot with no code offers Add level in place of the sign", async () => {
  await launch({ spot: parkedSpot() });

  await tap("Add level");

  expect(button("Level, empty")).toBeSelected();
});

describe("with a note over the limit", () => {
  const tooLong = "x".repeat(201);

  beforeEach(async () => {
    await openEditor();
    await paste("Note", tooLong);
  });

  test.each(["Done", "Back"])(
    "%s asks first, and the text can be kept",
    async (exit) => {
      await tap(exit, "Keep editing");

      expect(screen.getByLabelText("Note")).toHaveDisplayValue(tooLong);
    },
  );

  test("the text can be discarded", async () => {
    await tap("Done", "Discard it");

    expect(button("Find My Car")).toBeEnabled();
  });

  test("a line over the limit is discarded with it", async () => {
    await paste("Type or say the code", "x".repeat(301));

    await tap("Done", "Discard it");

    expect(button("Find My Car")).toBeEnabled();
  });

  test("the spot can still be deleted", async () => {
    await tap("Delete spot", "Delete");

    expect(heading("No car saved yet")).toBeOnTheScreen();
  });
});
