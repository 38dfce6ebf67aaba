import { MINUTE } from "../../src/utils/time";
import {
  button,
  happen,
  heading,
  launch,
  pocketFor,
  tap,
} from "../support/driver";
import { parkedSpot, storedSpot, storedSpotIds } from "../support/stored";

describe.each([
  ["an icon shortcut", (name) => (device) => device.shortcuts.send(name)],
  ["a link", (name) => (device) => device.links.send(`pillarmark://${name}`)],
])("%s", (_, open) => {
  test("parks from a cold start", async () => {
    const { world } = await launch({}, open("park"));

    expect(storedSpot(world).origin).toBe("shortcut");
  });

  test("parks once in a running app", async () => {
    const { device, world } = await launch();
    await tap("Settings");

    await happen(() => open("park")(device));
    await pocketFor(MINUTE);

    expect(heading("Your spot")).toBeOnTheScreen();
    expect(storedSpotIds(world)).toHaveLength(1);
  });

  test("asks before replacing a spot", async () => {
    await launch({ spot: parkedSpot() }, open("park"));

    expect(heading(/^Replace current spot/)).toBeOnTheScreen();
  });

  test("finds the car", async () => {
    await launch({ spot: parkedSpot() }, open("find"));

    expect(button("I found it")).toBeOnTheScreen();
  });

  test("shows the empty Home for Find My Car with no spot", async () => {
    const { device } = await launch();
    await tap("Settings");

    await happen(() => open("find")(device));

    expect(heading("No car saved yet")).toBeOnTheScreen();
  });
});

test("a link carries no data", async () => {
  const { world } = await launch({}, ({ links }) =>
    links.send("pillarmark://park?level=9&lat=1&lng=2"),
  );

  expect(storedSpot(world)).toMatchObject({ level: "", lat: null });
});

test("an unknown link opens Home", async () => {
  const { device } = await launch();
  await tap("Settings");

  await happen(() => device.links.send("pillarmark://parking"));

  expect(heading("No car saved yet")).toBeOnTheScreen();
});
