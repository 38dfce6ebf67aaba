import { placeAway } from "../../dev/standIns/location";
import { MINUTE, SECOND, toIso } from "../../src/utils/time";
import { happen, launch, openTab, picture, tap, wait } from "../support/driver";
import { GARAGE, NOW, parkedSpot, pastSpot } from "../support/stored";
import * as AppTextModule from "../../components/AppText";

async function followTheArrow() {
  const phone = await launch({
    spot: parkedSpot(),
    place: placeAway(GARAGE, { east: 200 }),
  });
  await tap("Find My Car");
  await wait(3 * SECOND);
  return phone;
}

test("Home uses no high-accuracy location", async () => {
  const { device } = await launch({ spot: parkedSpot() });

  expect(device.location.runningSensors()).toEqual(["rough"]);
});

test("Find runs GPS and the compass only until it is left", async () => {
  const { device } = await followTheArrow();
  expect(device.location.runningSensors()).toEqual(["precise", "heading"]);

  await tap("Back");

  expect(device.location.runningSensors()).toEqual(["rough"]);
});

test("Find keeps the screen awake only until it is left", async () => {
  const { device } = await followTheArrow();
  expect(device.system.isKeptAwake).toBe(true);

  await tap("Back");

  expect(device.system.isKeptAwake).toBe(false);
});

test("no watch or timer runs for the screens behind Settings", async () => {
  const timer = { durationMin: 30, endsAt: toIso(NOW - MINUTE) };
  const { device } = await launch({
    spot: parkedSpot({ timer }),
    history: [pastSpot()],
  });
  await openTab("History");
  await openTab("Home");

  await tap("Settings");

  expect(device.location.runningSensors()).toEqual([]);
  expect(device.clock.countTimers()).toBe(0);
});

test("no watch or timer runs in a pocket", async () => {
  const { device } = await followTheArrow();

  await happen(() => device.appState.setInFront(false));

  expect(device.location.runningSensors()).toEqual([]);
  expect(device.clock.countTimers()).toBe(0);
});

test("a compass tick renders only the arrow", async () => {
  const drawText = jest.spyOn(AppTextModule, "default");
  const { device } = await followTheArrow();
  expect(drawText).toHaveBeenCalled();
  drawText.mockClear();

  await happen(() => device.location.turnTo(180));
  await wait(900);

  expect(picture(/^3 o'clock/)).toBeOnTheScreen();
  expect(drawText).not.toHaveBeenCalled();
});
