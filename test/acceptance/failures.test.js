import { useEffect } from "react";
import {
  button,
  heading,
  launch,
  openTab,
  picture,
  tap,
  text,
} from "../support/driver";
import { CODE, parkedSpot } from "../support/stored";

function BrokenView() {
  throw new Error("The native view failed.");
}

function BusyCamera({ onError }) {
  useEffect(onError);
  return null;
}

const launchParkedWith = (views, setup) =>
  launch({ spot: parkedSpot(CODE), ...setup }, (device) =>
    Object.assign(device, views),
  );

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));

test.each([
  ["fails", BrokenView],
  ["has no key", null],
])(
  "a map that %s gives way to a panel, and never hides the code",
  async (_, MapView) => {
    await launchParkedWith({ MapView });

    expect(heading("Your car is saved")).toBeOnTheScreen();
    expect(picture("Level 3, section C, pillar 42.")).toBeOnTheScreen();
  },
);

describe("a screen that throws", () => {
  beforeEach(async () => {
    await launchParkedWith(
      { AdSlot: BrokenView },
      { settings: { adConsent: true } },
    );
    await openTab("History");
  });

  test("still tells where the car is", () => {
    expect(
      text(/Your car is at level 3, section C, pillar 42/),
    ).toBeOnTheScreen();
  });

  test("shows a way back", async () => {
    await tap("Back to Home");

    expect(button("Find My Car")).toBeEnabled();
  });
});

test("a camera that cannot start says so", async () => {
  await launchParkedWith({ CameraView: BusyCamera });

  await tap(/^Spot details/, "Add photo");

  expect(heading("The camera didn't start")).toBeOnTheScreen();
});
