import { DAY, toIso } from "../../src/utils/time";
import {
  heading,
  launch,
  openTab,
  picture,
  tap,
  text,
} from "../support/driver";
import {
  CODE,
  NOW,
  parkedSpot,
  storedSpot,
  storedSpotIds,
} from "../support/stored";

test("Park Here asks before replacing a spot, and shows its code", async () => {
  await launch({ spot: parkedSpot(CODE) });

  await tap("Park Here");

  expect(
    heading(/^Replace current spot saved at 8:00.AM\?$/),
  ).toBeOnTheScreen();
  expect(picture("Level 3, section C, pillar 42.")).toBeOnTheScreen();
});

test("the question names the day of a spot from before today", async () => {
  await launch({ spot: parkedSpot({ savedAt: toIso(NOW - 3 * DAY) }) });

  await tap("Park Here");

  expect(heading(/Sat, Jan 9\?$/)).toBeOnTheScreen();
});

test("Cancel keeps the old spot unchanged", async () => {
  const spot = parkedSpot(CODE);
  const { world } = await launch({ spot });

  await tap("Park Here", "Cancel");

  expect(storedSpot(world)).toEqual(spot);
  expect(storedSpotIds(world)).toEqual([spot.id]);
});

test("Replace makes the new spot active and lists the old one in History", async () => {
  const old = parkedSpot(CODE);
  const { world } = await launch({ spot: old });

  await tap("Park Here", "Replace", "Done");
  await openTab("History");
  await tap(/^Level 3 • Sec C • Pillar 42/);

  expect(text(/^Ended today/)).toBeOnTheScreen();
  expect(storedSpot(world)).toMatchObject({ savedAt: toIso(NOW), level: "" });
});
