import { screen } from "@testing-library/react-native";
import { MINUTE, SECOND, toIso } from "../../src/utils/time";
import {
  button,
  choose,
  heading,
  launch,
  offer,
  pocketFor,
  restart,
  tap,
  text,
  wait,
} from "../support/driver";
import { CODE, NOW, parkedSpot } from "../support/stored";

const minutesAhead = (world) =>
  world.scheduledReminders.map(({ at }) => (at - NOW) / MINUTE);

async function startMeter(setup) {
  const phone = await launch({ spot: parkedSpot(CODE), ...setup });
  await tap(/^Spot details/, "15 min meter");
  return phone;
}

describe("reminders", () => {
  test("come at 10 and 15 min for a 15 min meter with a 5 min lead", async () => {
    const { world } = await startMeter();

    expect(minutesAhead(world)).toEqual([10, 15]);
  });

  test("give the clock time and the latest code", async () => {
    const { world } = await startMeter();

    await tap("5");

    expect(world.scheduledReminders[0]).toMatchObject({
      title: expect.stringMatching(/^Meter ends at 10:15/),
      body: "Level 5 • Sec C • Pillar 42",
    });
  });

  test("follow a new lead time", async () => {
    const { world } = await startMeter();

    await tap("Done", "Settings", /^Meter reminder/);
    await choose("10 min before");

    expect(minutesAhead(world)).toEqual([5, 15]);
  });

  test("move with +15 min", async () => {
    const { world } = await startMeter();

    await tap(/^Meter:/, "+15 min");

    expect(minutesAhead(world)).toEqual([25, 30]);
  });

  test.each([
    ["I found it", ["Done", "Find My Car", "I found it"]],
    ["a replace", ["Done", "Park Here", "Replace"]],
    ["a delete", ["Delete spot", "Delete"]],
    ["Cancel timer", [/^Meter:/, "Cancel timer"]],
  ])("never fire after %s", async (_, taps) => {
    const { world } = await startMeter();

    await tap(...taps);
    await pocketFor(20 * MINUTE);

    expect(offer(/^Meter:/)).toBeNull();
    expect(world.deliveredReminders).toEqual([]);
  });

  test("come back with Undo", async () => {
    const { world } = await startMeter();

    await tap("Done", "Find My Car", "I found it", "Undo");

    expect(minutesAhead(world)).toEqual([10, 15]);
  });

  test("are not doubled by a restart", async () => {
    const { world } = await startMeter();

    await restart(world);

    expect(minutesAhead(world)).toEqual([10, 15]);
  });

  test("fire in a pocket", async () => {
    const { world } = await startMeter();

    await pocketFor(20 * MINUTE);

    expect(world.deliveredReminders).toHaveLength(2);
  });

  test("open Find when tapped, even from a cold start", async () => {
    const { world } = await startMeter();

    await restart(world, ({ notifier }) => notifier.tap());

    expect(heading("Find My Car")).toBeOnTheScreen();
  });
});

test.each([
  [6, "Meter: 9 min left"],
  [16, "Meter: Expired"],
])("after a restart %i min later, Home shows %j", async (minutes, label) => {
  const { world } = await startMeter();

  world.now += minutes * MINUTE;
  await restart(world);

  expect(button(label)).toBeOnTheScreen();
});

test("with notifications refused, the sheet counts down beside a banner", async () => {
  await startMeter({ answerWhenAsked: "refused" });

  await tap("Done", /^Meter:/);
  await wait(5 * SECOND);

  expect(screen.getByRole("timer")).toHaveTextContent("14:55");
  expect(text(/Notifications are off/)).toBeOnTheScreen();
});

describe("Allow notifications", () => {
  const spot = parkedSpot({
    timer: { durationMin: 15, endsAt: toIso(NOW + 15 * MINUTE) },
  });

  test("asks, and sets the reminders, if the question was never answered", async () => {
    const { world } = await launch({ spot, notifications: "unasked" });

    await tap(/^Meter:/, "Allow notifications");

    expect(minutesAhead(world)).toEqual([10, 15]);
  });

  test("opens the phone's settings after a final refusal", async () => {
    const { world } = await launch({ spot, notifications: "refused" });

    await tap(/^Meter:/, "Allow notifications");

    expect(world.handedOver).toEqual(["app settings"]);
  });
});

describe("without the exact-alarm grant", () => {
  const setup = { areExactAlarmsAllowed: false };

  test("the first timer asks for it", async () => {
    const { world } = await startMeter(setup);

    await tap("Open settings");

    expect(world.handedOver).toEqual(["alarm settings"]);
  });

  test("later timers only show a banner", async () => {
    await startMeter(setup);

    await tap("Not now", /^Meter:/, "Cancel timer", "30 min meter");

    expect(heading("Get reminders on time?")).toBeNull();
    expect(text(/up to an hour late/)).toBeOnTheScreen();
  });

  test("reminders are set again once it is given", async () => {
    const { device, world } = await startMeter(setup);

    await pocketFor(MINUTE, () =>
      device.change({ areExactAlarmsAllowed: true }),
    );

    expect(world.scheduledReminders).toMatchObject([
      { isExact: true },
      { isExact: true },
    ]);
  });
});
