import { fireEvent, screen } from "@testing-library/react-native";
import { DAY, toIso } from "../../src/utils/time";
import { button, launch, openTab, picture, tap } from "../support/driver";
import { NOW, parkedSpot, pastSpot, storedSpotIds } from "../support/stored";

const levelsListed = () =>
  screen
    .queryAllByRole("button", { name: /^Level \d\./ })
    .map((row) => row.props.accessibilityLabel.split(".")[0]);

async function openHistory(setup) {
  const history = [
    pastSpot({ level: "1", savedAt: toIso(NOW - 2 * DAY) }),
    pastSpot({ level: "2", savedAt: toIso(NOW - DAY) }),
    pastSpot({ level: "3", savedAt: toIso(NOW - 3 * DAY) }),
  ];
  const { world } = await launch({ history, ...setup });
  await openTab("History");
  return world;
}

test("History lists ended spots, newest first", async () => {
  await openHistory({ spot: parkedSpot({ level: "9" }) });

  expect(levelsListed()).toEqual(["Level 2", "Level 1", "Level 3"]);
});

test("a past spot opens with nothing to edit", async () => {
  await openHistory();

  await tap(/^Level 2/);

  expect(picture("Level 2.")).toBeOnTheScreen();
  expect(screen.getAllByRole("button")).toEqual([
    button("Back"),
    button("Delete spot"),
  ]);
});

test("the button that a swipe uncovers deletes its row", async () => {
  await openHistory();

  const [first] = screen.getAllByRole("button", {
    name: "Delete",
    includeHiddenElements: true,
  });
  await fireEvent.press(first);

  expect(levelsListed()).toEqual(["Level 1", "Level 3"]);
});

test("a screen reader deletes a row without a swipe", async () => {
  await openHistory();

  await fireEvent(button(/^Level 1/), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });

  expect(levelsListed()).toEqual(["Level 2", "Level 3"]);
});

test("Clear all deletes nothing until it is confirmed", async () => {
  await openHistory();

  await tap("Clear all", "Cancel");

  expect(levelsListed()).toHaveLength(3);
});

test("Clear all leaves the active spot alone", async () => {
  const spot = parkedSpot();
  const world = await openHistory({ spot });

  await tap("Clear all", "Clear history");

  expect(storedSpotIds(world)).toEqual([spot.id]);
});
