import { createGeocoder } from "../../test/fakes/geocoder";
import AdSlot from "./AdSlot";
import { createCameraView } from "./cameraView";
import { createCarLink } from "./carLink";
import { createClock } from "./clock";
import { createKeyValue } from "./keyValue";
import { createLocation } from "./location";
import MapView from "./MapView";
import { createNotifier } from "./notifier";
import { createPermission } from "./permission";
import { createPhotoFiles } from "./photoFiles";
import { createEntrance } from "./signal";
import {
  createAppState,
  createHaptics,
  createNetwork,
  createSystem,
} from "./system";

/** A device of stand-ins. Each has, after its adapter's calls, some to drive it. */
export function createStandIns(world) {
  const appState = createAppState();
  const clock = createClock(world);

  return {
    appState,
    camera: createPermission(world, "camera", appState),
    carLink: createCarLink(world, appState),
    clock,
    exactAlarms: {
      areAllowed: () => world.areExactAlarmsAllowed,
      openSettings: () => world.handedOver.push("alarm settings"),
    },
    geocoder: createGeocoder(world, { appState, clock }),
    haptics: createHaptics(),
    keyValue: createKeyValue(world),
    links: createEntrance(),
    location: createLocation(world, { appState, clock }),
    network: createNetwork(world),
    notifier: createNotifier(world, { appState, clock }),
    photoFiles: createPhotoFiles(world),
    router: null,
    shortcuts: createEntrance(),
    system: createSystem(world),
    AdSlot,
    CameraView: createCameraView(world, clock),
    MapView,

    change: (changes) => Object.assign(world, changes),
    /** Leaves the app for the phone's settings, and comes back on the next tick. */
    changeInSettings(changes) {
      appState.setInFront(false);
      Object.assign(world, changes);
      clock.after(0, () => appState.setInFront(true));
    },
  };
}
