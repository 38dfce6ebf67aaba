import { settingsChanged } from "../redux/settingsSlice";
import { spotResumed } from "../redux/sharedActions";
import { createStore } from "../redux/store";
import { openRecords } from "../storage/records";
import { readSettings } from "../storage/settingsStorage";
import { readActiveSpot } from "../storage/spotStorage";
import { startAddressLookup } from "./addresses";
import { loadHistory } from "./history";
import { startLocator } from "./locator";
import { startPhoneWatcher } from "./phone";
import { deleteStrandedPhotos } from "./photos";
import { startReminders } from "./reminders";
import { stopAll } from "./watchState";
import { tidyUp } from "./writes";

/** Builds the store from the little that Home needs. Call it once a process. */
export function openStore(device) {
  const records = openRecords(device.keyValue);
  const store = createStore({ ...device, records });

  const settings = readSettings(records);
  if (settings) store.dispatch(settingsChanged(settings));
  const spot = readActiveSpot(records);
  if (spot) store.dispatch(spotResumed(spot));

  store.dispatch(tidyUp(records.deleteWipedStores));
  store.dispatch(deleteStrandedPhotos());
  return store;
}

/** Starts the work that needs no screen, and returns what stops it. */
export function startWatchers(store, device) {
  return stopAll([
    startPhoneWatcher(store, device),
    startLocator(store, device),
    startAddressLookup(store, device),
    startReminders(store, device),
    store.dispatch(loadHistory()),
  ]);
}
