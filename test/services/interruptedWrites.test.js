import { markFound } from "../../src/services/changeSpot";
import { deleteAllData } from "../../src/services/deleteAllData";
import { deleteSpots } from "../../src/services/deleteSpots";
import { saveSpot } from "../../src/services/saveSpot";
import { snapshotOf, startServices } from "../support/services";
import { parkedSpot, pastSpot, worldWith } from "../support/stored";

const past = pastSpot({
  level: "1",
  address: "9 Elm St",
  photoNames: ["past.jpg"],
});
const parked = parkedSpot({ level: "2", photoNames: ["parked.jpg"] });

const NOT_PARKED = { history: [past], photos: { "past.jpg": "" } };
const PARKED = {
  history: [past],
  spot: parked,
  photos: { "past.jpg": "", "parked.jpg": "" },
};

/** Runs an action on a new phone, calling `onWrite` before each storage write. */
function run(setup, action, onWrite) {
  const world = worldWith({ ...setup, photos: { ...setup.photos } });
  let count = 0;
  const watched =
    (write) =>
    (...args) => {
      onWrite(world, count++);
      write(...args);
    };

  const app = startServices(world, ({ keyValue }) => {
    const { open } = keyValue;
    keyValue.open = (id) => {
      const { set, remove, clear, ...reads } = open(id);
      return {
        ...reads,
        set: watched(set),
        remove: watched(remove),
        clear: watched(clear),
      };
    };
  });
  app.dispatch(action);
  return world;
}

function killAtEachWrite(setup, action) {
  const worlds = [];
  run(setup, action, (world) => worlds.push(snapshotOf(world)));
  return worlds;
}

const failEachWrite = (setup, action) =>
  killAtEachWrite(setup, action).map((_, failing) =>
    run(setup, action, (world, index) => {
      if (index === failing) throw new Error("The write failed.");
    }),
  );

beforeEach(() => expect.hasAssertions());

describe.each([
  ["a kill", killAtEachWrite],
  ["a failure", failEachWrite],
])("after %s at any write", (_, interrupt) => {
  const reopenAfter = (setup, action) =>
    interrupt(setup, action).map((world) => startServices(world));

  describe.each([
    ["a save", NOT_PARKED, saveSpot("manual"), [past]],
    ["a replace", PARKED, saveSpot("manual"), [past, parked]],
    ["I found it", PARKED, markFound(), [past, parked]],
    ["a delete", PARKED, deleteSpots([parked]), [past]],
  ])("of %s", (_, setup, action, earlierSpots) => {
    test("the app reopens with every earlier spot", () => {
      for (const app of reopenAfter(setup, action)) {
        for (const { status, endedAt, ...contents } of earlierSpots) {
          expect(app.allSpots()).toContainEqual(
            expect.objectContaining(contents),
          );
        }
      }
    });

    test("each spot has its photo, and no other file is left", () => {
      for (const { allSpots, world } of reopenAfter(setup, action)) {
        const named = allSpots().flatMap(({ photoNames }) => photoNames);
        expect(Object.keys(world.photos).sort()).toEqual(named.sort());
      }
    });
  });

  test("of a replace, exactly one spot is active", () => {
    for (const app of reopenAfter(PARKED, saveSpot("manual"))) {
      expect(
        app.allSpots().filter(({ status }) => status === "active"),
      ).toHaveLength(1);
    }
  });

  test("of a wipe, launch finds everything or nothing", () => {
    for (const { allSpots, world } of reopenAfter(PARKED, deleteAllData())) {
      expect([
        { spots: 2, photos: 2, hasAddress: true },
        { spots: 0, photos: 0, hasAddress: false },
      ]).toContainEqual({
        spots: allSpots().length,
        photos: Object.keys(world.photos).length,
        hasAddress: JSON.stringify(world.stores).includes("Elm"),
      });
    }
  });
});
