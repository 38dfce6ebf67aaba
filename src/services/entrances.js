import { selectActiveSpot } from "../redux/activeSpotSlice";
import { startCarWatcher } from "./car";
import { stopAll } from "./watchState";

// Any app can open a link, so nothing after its name is ever read.
const LINK = /^pillarmark:\/*([a-z-]*)\/?(?:[?#].*)?$/;

/**
 * Answers the ways into the app from outside: shortcuts, links, reminders and
 * the car. `navigator` is how it reaches the screens.
 */
export function startEntrances(store, device, navigator) {
  const car = startCarWatcher(store, device, navigator);

  function enter(name) {
    if (name === "park") {
      navigator.open("Save", { origin: "shortcut" });
    } else if (name === "find" && selectActiveSpot(store.getState())) {
      navigator.open("Find");
    } else if (name === "car-disconnected") {
      car.reportUntimedDisconnect();
    } else {
      navigator.openHome();
    }
  }

  return stopAll([
    car.stop,
    device.shortcuts.watch(enter),
    device.links.watch((url) => enter(LINK.exec(url.toLowerCase())?.[1])),
    device.notifier.watchTaps(() => enter("find")),
  ]);
}
