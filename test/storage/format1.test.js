// The fixture is what release 1.0.0 stores. Every release must open it: never edit it.
import { selectSettings } from "../../src/redux/settingsSlice";
import { readLastFix } from "../../src/storage/lastFixStorage";
import FORMAT_1 from "../fixtures/format1.json";
import { startServices } from "../support/services";
import { recordsOf, worldWith } from "../support/stored";

const valueAt = (key) => JSON.parse(FORMAT_1[key]).value;
const [active, ...ended] = Object.keys(FORMAT_1)
  .filter((key) => key.startsWith("spot:"))
  .map(valueAt);

function openFormat1(setup) {
  const stores = { data: { entries: { ...FORMAT_1 }, cleared: [] } };
  return startServices(worldWith({ stores, ...setup }));
}

test("the active spot opens whole", () => {
  expect(openFormat1().activeSpot()).toMatchObject(active);
});

test("History opens whole", () => {
  expect(openFormat1().history()).toMatchObject(ended);
});

test("the settings open whole", () => {
  expect(openFormat1().select(selectSettings)).toMatchObject(
    valueAt("settings"),
  );
});

test("the last fix opens whole", () => {
  const { at, ...position } = valueAt("lastFix");

  expect(readLastFix(recordsOf(openFormat1().world))).toEqual({
    ...position,
    at: Date.parse(at),
  });
});

test("only the photo that a kill stranded is deleted", () => {
  const { world } = openFormat1({
    photos: { "stranded.jpg": "", [active.photoNames[0]]: "" },
  });

  expect(Object.keys(world.photos)).toEqual(active.photoNames);
});
