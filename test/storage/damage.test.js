import { deleteSpots } from "../../src/services/deleteSpots";
import { saveSpot } from "../../src/services/saveSpot";
import { changeSettings } from "../../src/services/settings";
import { startServices } from "../support/services";
import { parkedSpot, pastSpot, worldWith } from "../support/stored";

describe.each([
  ["cut short", (text) => text.slice(0, -9)],
  ["of a later format", (text) => text.replace('"format":1', '"format":2')],
  ["of the wrong shape", () => '{"format":1,"value":{"level":3}}'],
])("a record that is %s", (_, damage) => {
  const spot = parkedSpot({ photoNames: ["pillar.jpg"] });
  const past = pastSpot();

  function openWithDamaged(key) {
    const world = worldWith({
      spot,
      history: [past],
      settings: {},
      photos: { "pillar.jpg": "" },
    });
    const { entries } = world.stores.data;
    entries[key] = damage(entries[key]);
    return { ...startServices(world), entries, damaged: entries[key] };
  }

  test("costs one spot", () => {
    expect(openWithDamaged(`spot:${spot.id}`).allSpots()).toEqual([past]);
  });

  test("keeps its photos", () => {
    const { world } = openWithDamaged(`spot:${spot.id}`);

    expect(Object.keys(world.photos)).toEqual(["pillar.jpg"]);
  });

  test("stays in place through a save and Clear all", () => {
    const { damaged, dispatch, entries, history } = openWithDamaged(
      `spot:${spot.id}`,
    );

    dispatch(saveSpot("manual"));
    dispatch(deleteSpots(history()));

    expect(entries[`spot:${spot.id}`]).toBe(damaged);
  });

  test("is set aside when its key is needed", () => {
    const { damaged, dispatch, entries } = openWithDamaged("settings");

    dispatch(changeSettings({ units: "imperial" }));

    expect(Object.values(entries)).toContain(damaged);
  });
});
