import { placeAway } from "../../dev/standIns/location";
import { SECOND } from "../../src/utils/time";
import { ADDRESS } from "../fakes/geocoder";
import { launch, offer, tap, text, wait } from "../support/driver";
import { CODE, GARAGE, parkedSpot, storedSpot } from "../support/stored";

const place = placeAway(GARAGE, { east: 40 });
const weakSpot = () =>
  parkedSpot({ ...CODE, accuracyM: 50, source: "fallback" });

async function updatePosition() {
  await tap(/^Spot details/, "Update position", "Yes, update");
  await wait(11 * SECOND);
}

test("a better fix moves the spot and its address, and keeps its code", async () => {
  const { world } = await launch({ spot: weakSpot(), place });

  await updatePosition();

  expect(storedSpot(world)).toMatchObject({
    ...place,
    ...CODE,
    source: "gps",
    address: ADDRESS,
  });
});

test("a worse fix changes nothing", async () => {
  const spot = weakSpot();
  const { world } = await launch({ spot, place, accuracyM: 80 });

  await updatePosition();

  expect(storedSpot(world)).toEqual(spot);
  expect(text("No better position found")).toBeOnTheScreen();
});

test("a good position is not offered an update", async () => {
  await launch({ spot: parkedSpot() });

  await tap(/^Spot details/);

  expect(offer("Update position")).toBeNull();
});
