import { createStandIns } from "../../dev/standIns/createStandIns";
import { selectActiveSpot } from "../../src/redux/activeSpotSlice";
import { selectHistory } from "../../src/redux/historySlice";
import { openStore, startWatchers } from "../../src/services/launch";

/** Starts the app's services, with no screens, and loads History. */
export function startServices(world, prepare) {
  const device = createStandIns(world);
  prepare?.(device);
  const store = openStore(device);
  startWatchers(store, device);
  device.clock.advance(0);

  const select = (selector) => selector(store.getState());
  const activeSpot = () => select(selectActiveSpot);
  const history = () => select(selectHistory);
  const allSpots = () =>
    [activeSpot(), ...history()]
      .filter(Boolean)
      .sort((a, b) => a.id.localeCompare(b.id));

  return {
    world,
    device,
    dispatch: store.dispatch,
    select,
    activeSpot,
    history,
    allSpots,
  };
}

/** The phone as a kill would leave it now. Unfinished work cannot reach it. */
export const snapshotOf = (world) => JSON.parse(JSON.stringify(world));

/** Lets every answer that is on its way arrive. */
export const settle = () => new Promise(setImmediate);
