import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { SECOND } from "../../src/utils/time";
import {
  button,
  heading,
  launch,
  openTab,
  restart,
  tap,
  text,
  wait,
} from "../support/driver";
import { CODE, parkedSpot, storedSpot } from "../support/stored";

const filesOf = (world) => [...Object.keys(world.photos), ...world.shots];

async function shoot() {
  await wait(SECOND);
  // `tap` would wait for the shot, which waits for the clock.
  await userEvent.press(button("Take photo"));
  await wait(SECOND);
}

async function openSpotWithPhotos(count, setup) {
  const phone = await launch({ spot: parkedSpot(CODE), ...setup });
  await tap(/^Spot details/);
  for (let kept = 0; kept < count; kept += 1) {
    await tap("Add photo");
    await shoot();
    await tap("Keep");
  }
  return phone;
}

test("deleting a spot with two photos removes their files and its place in History", async () => {
  const { world } = await openSpotWithPhotos(2);
  await tap("Done", "Find My Car", "I found it");
  expect(filesOf(world)).toHaveLength(2);

  await openTab("History");
  await tap(/^Level 3/, "Delete spot", "Delete");

  expect(filesOf(world)).toEqual([]);
  expect(heading("No past spots")).toBeOnTheScreen();
});

test("a kept photo opens from Find after a restart", async () => {
  const { world } = await openSpotWithPhotos(1);

  await restart(world);
  await tap("Find My Car", "Open photo 1 of 1");

  expect(screen.getByLabelText("Photo of your spot")).toBeOnTheScreen();
});

test("a removed photo leaves no file", async () => {
  const { world } = await openSpotWithPhotos(1);

  await tap("Open photo 1 of 1", "Remove photo", "Remove");

  expect(filesOf(world)).toEqual([]);
});

test.each(["Retake", "Close"])(
  "%s after a shot leaves no file",
  async (label) => {
    const { world } = await openSpotWithPhotos(0);
    await tap("Add photo");
    await shoot();
    expect(filesOf(world)).toHaveLength(1);

    await tap(label);

    expect(filesOf(world)).toEqual([]);
  },
);

test("the camera has a flashlight", async () => {
  await openSpotWithPhotos(0);
  await tap("Add photo");

  await fireEvent.press(screen.getByRole("switch", { name: "Flashlight" }));

  expect(screen.getByRole("switch", { name: "Flashlight" })).toBeChecked();
});

test("five photos are the most", async () => {
  await openSpotWithPhotos(5);

  expect(button("5 of 5 photos")).toBeDisabled();
});

test("a refused camera disables the photo button, with a hint", async () => {
  await openSpotWithPhotos(0, { answerWhenAsked: "refused" });

  await tap("Add photo");

  expect(button("Camera is off")).toBeDisabled();
  expect(text(/allow the camera/)).toBeOnTheScreen();
});

test("on a full phone the spot is kept without the photo, with an error", async () => {
  const { device, world } = await openSpotWithPhotos(0);
  await tap("Add photo");
  await shoot();

  device.change({ isStorageFull: true });
  await tap("Keep");

  expect(text(/The photo wasn't stored/)).toBeOnTheScreen();
  expect(storedSpot(world)).toMatchObject({ ...CODE, photoNames: [] });
});
