import { launch, tap } from "../support/driver";
import { CODE, parkedSpot } from "../support/stored";
import { NO_POSITION } from "../../src/utils/geo/position";

const LINK =
  "https://www.google.com/maps/dir/?api=1&destination=37.615223%2C-122.389977&travelmode=walking";
const NO_ADDRESS = { address: null, geocodeState: "failed" };

async function share(changes) {
  const { world } = await launch({ spot: parkedSpot(changes) });
  await tap(/^Spot details/, "Share");
  return world.handedOver;
}

test("Share sends the level, the pillar and a map link", async () => {
  const sent = await share({ address: "9 Elm St", level: "3", pillar: "42" });

  expect(sent).toEqual([`My car: 9 Elm St, Level 3 Pillar 42\n${LINK}`]);
});

test("with no address, Share sends the coordinates", async () => {
  const sent = await share(NO_ADDRESS);

  expect(sent).toEqual([`My car: 37.615223,-122.389977\n${LINK}`]);
});

test("with no position, Share sends the code and no link", async () => {
  const sent = await share({ ...CODE, ...NO_POSITION, ...NO_ADDRESS });

  expect(sent).toEqual(["My car: Level 3 Sec C Pillar 42"]);
});

test("Open in maps asks for walking directions to the car", async () => {
  const { world } = await launch({ spot: parkedSpot() });

  await tap("Find My Car", "Open in maps");

  expect(world.handedOver).toEqual([LINK]);
});
