// Random sequences of all that a driver and a phone can do to the services.
import * as fc from "fast-check";
import uuid from "react-native-uuid";
import {
  changeSpot,
  markFound,
  undoFound,
} from "../../src/services/changeSpot";
import { deleteAllData } from "../../src/services/deleteAllData";
import { deleteSpots } from "../../src/services/deleteSpots";
import { updatePosition } from "../../src/services/locator";
import { cancelTimer, startTimer } from "../../src/services/meter";
import { keepPhoto, removePhoto } from "../../src/services/photos";
import { saveSpot } from "../../src/services/saveSpot";
import { MINUTE, SECOND } from "../../src/utils/time";
import { snapshotOf, settle, startServices } from "./services";
import { worldWith } from "./stored";

const SEQUENCES = Number(process.env.SEQUENCES ?? 150);

const onActiveSpot = (step) => (app) => {
  if (app.activeSpot()) step(app, app.activeSpot());
};

const STEPS = {
  park: ({ dispatch }) => dispatch(saveSpot("manual")),
  edit: onActiveSpot(({ dispatch }, { id, note }) =>
    dispatch(changeSpot(id, { note: `${note}x` })),
  ),
  updatePosition: onActiveSpot(({ dispatch }) => dispatch(updatePosition())),
  addPhoto: onActiveSpot(({ dispatch, world }, { id }) => {
    world.shots.push(uuid.v4());
    dispatch(keepPhoto(id, world.shots.at(-1)));
  }),
  removePhoto: onActiveSpot(({ dispatch }, spot) => {
    if (spot.photoNames[0]) dispatch(removePhoto(spot, spot.photoNames[0]));
  }),
  startTimer: onActiveSpot(({ dispatch }, spot) =>
    dispatch(startTimer(spot, 15)),
  ),
  cancelTimer: onActiveSpot(({ dispatch }, spot) =>
    dispatch(cancelTimer(spot)),
  ),
  found: ({ dispatch }) => dispatch(markFound()),
  undo: ({ dispatch }) => dispatch(undoFound()),
  deleteActive: onActiveSpot(({ dispatch }, spot) =>
    dispatch(deleteSpots([spot])),
  ),
  deleteNewestEnded: ({ dispatch, history }) =>
    dispatch(deleteSpots(history().slice(0, 1))),
  clearHistory: ({ dispatch, history }) => dispatch(deleteSpots(history())),
  wipe: ({ dispatch }) => dispatch(deleteAllData()),

  restart: (app) => Object.assign(app, startServices(snapshotOf(app.world))),
  toggleNetwork: ({ device, world }) =>
    device.network.setOnline(!world.isOnline),
  togglePocket: ({ device: { appState } }) =>
    appState.setInFront(!appState.isInFront()),
  fillStorage: ({ device }) => device.change({ isStorageFull: true }),
  freeStorage: ({ device }) => device.change({ isStorageFull: false }),
  waitSeconds: ({ device }) => device.clock.advance(3 * SECOND),
  waitMinutes: ({ device }) => device.clock.skip(6 * MINUTE),
};

/** Listed again, or most steps would find no spot or no room to act. */
const COMMON_STEPS = [
  "park",
  "park",
  "park",
  "freeStorage",
  "freeStorage",
  "waitSeconds",
];

// After a hurried step, the next one comes before any answer does.
const anySequence = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS), ...COMMON_STEPS),
    isHurried: fc.boolean(),
  }),
  { maxLength: 40, size: "max" },
);

/** Checks a rule at every quiet moment of many sequences. */
export function atEveryQuietMoment(checkRule) {
  async function play(sequence) {
    const app = startServices(worldWith({ notifications: "granted" }));
    for (const { name, isHurried } of sequence) {
      STEPS[name](app);
      if (isHurried) continue;
      await settle();
      checkRule(app);
    }
  }

  return fc.assert(fc.asyncProperty(anySequence, play), { numRuns: SEQUENCES });
}
