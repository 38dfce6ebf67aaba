import { CARS } from "../../dev/standIns/world";
import { MINUTE, SECOND, toIso } from "../../src/utils/time";
import {
  button,
  choose,
  happen,
  heading,
  launch,
  pocketFor,
  tap,
  text,
  wait,
} from "../support/driver";
import { NOW, parkedSpot, storedSpot } from "../support/stored";

const [CAR, EARBUDS] = CARS;

const launchWithCar = (mode, setup) =>
  launch({ settings: { car: { ...CAR, mode } }, ...setup });

async function disconnect({ carLink }, { deviceId } = CAR) {
  await happen(() => carLink.disconnect(deviceId));
  await wait(3 * SECOND);
}

const reconnect = ({ carLink }) =>
  happen(() => carLink.reconnect(CAR.deviceId));

test("in auto mode with no active spot, a disconnect saves one with origin bluetooth", async () => {
  const { device, world } = await launch();
  await tap("Settings", /^Bluetooth car/, "Look for my car", CAR.name);
  await choose("Save automatically");

  await disconnect(device);

  expect(storedSpot(world).origin).toBe("bluetooth");
});

test("in auto mode with an active spot, a disconnect asks first", async () => {
  const { device } = await launchWithCar("auto", { spot: parkedSpot() });

  await disconnect(device);

  expect(heading(/^Replace current spot/)).toBeOnTheScreen();
});

test("in prompt mode, a disconnect saves once the driver agrees", async () => {
  const { device, world } = await launchWithCar("prompt");
  await disconnect(device);
  expect(storedSpot(world)).toBeNull();

  await tap("Save here");

  expect(storedSpot(world).origin).toBe("bluetooth");
});

test.each([
  ["the mode is off", "off", CAR],
  ["another device disconnects", "auto", EARBUDS],
])("nothing happens when %s", async (_, mode, other) => {
  const { device } = await launchWithCar(mode);

  await disconnect(device, other);

  expect(heading("No car saved yet")).toBeOnTheScreen();
});

test("a flapping connection prompts once", async () => {
  const { device } = await launchWithCar("prompt");
  await disconnect(device);
  await tap("Cancel");

  await reconnect(device);
  await disconnect(device);

  expect(heading("Save your spot?")).toBeNull();
});

test("reconnecting withdraws the prompt", async () => {
  const { device } = await launchWithCar("prompt");
  await disconnect(device);
  expect(heading("Save your spot?")).toBeOnTheScreen();

  await reconnect(device);

  expect(heading("Save your spot?")).toBeNull();
});

test.each([
  [15, "Your spot"],
  [25, "Are you still at the car?"],
  [3700, "No car saved yet"],
])(
  "opening the app %i s after a disconnect shows %j",
  async (seconds, title) => {
    const { device } = await launchWithCar("auto");

    await pocketFor(seconds * SECOND, () =>
      device.carLink.disconnect(CAR.deviceId),
    );

    expect(heading(title)).toBeOnTheScreen();
  },
);

test("a disconnect from before the last save is dropped", async () => {
  await launchWithCar("auto", {
    spot: parkedSpot({ savedAt: toIso(NOW - MINUTE) }),
    chosenCarId: CAR.deviceId,
    keptDisconnect: { deviceId: CAR.deviceId, at: NOW - 2 * MINUTE },
  });

  expect(button("Find My Car")).toBeOnTheScreen();
});

test("a prompt waits until the driver has finished a code", async () => {
  const { device } = await launchWithCar("prompt", { spot: parkedSpot() });
  await tap("Add level");

  await disconnect(device);
  await tap("3", "Done");

  expect(heading(/^Replace current spot/)).toBeOnTheScreen();
});

test.each([
  [/Bluetooth isn't allowed/, { answerWhenAsked: "refused" }],
  [/Bluetooth is off/, { isBluetoothOn: false }],
  [/No devices found/, { cars: [] }],
])("looking for a car says %s when that is so", async (message, setup) => {
  await launch(setup);

  await tap("Settings", /^Bluetooth car/, "Look for my car");

  expect(text(message)).toBeOnTheScreen();
});

test("forgetting the car stops the phone listening for it", async () => {
  const { world } = await launchWithCar("auto");
  expect(world.chosenCarId).toBe(CAR.deviceId);

  await tap("Settings", /^Bluetooth car/, "Forget this car");

  expect(world.chosenCarId).toBeNull();
});

test("the automation's link asks whether the driver is still at the car", async () => {
  const { device } = await launchWithCar("auto");

  await happen(() => device.links.send("pillarmark://car-disconnected"));
  await wait(3 * SECOND);

  expect(heading("Are you still at the car?")).toBeOnTheScreen();
});

test("an editor left open since the last drive holds no prompt back", async () => {
  const { device } = await launchWithCar("prompt");
  await tap("Park Here", "3");
  await pocketFor(70 * MINUTE);

  await disconnect(device);

  expect(heading(/^Replace current spot/)).toBeOnTheScreen();
});

test("each key holds a prompt back for longer", async () => {
  const { device } = await launchWithCar("prompt", { spot: parkedSpot() });
  await tap("Add level");
  await disconnect(device);

  await wait(40 * SECOND);
  await tap("3");
  await wait(40 * SECOND);

  expect(heading("Your spot")).toBeOnTheScreen();
});

test.each([
  ["no car is set up", null],
  ["the mode is off", { ...CAR, mode: "off" }],
])("the automation's link does nothing when %s", async (_, car) => {
  const { device } = await launch({ settings: { car } });

  await happen(() => device.links.send("pillarmark://car-disconnected"));
  await wait(3 * SECOND);

  expect(heading("No car saved yet")).toBeOnTheScreen();
});
