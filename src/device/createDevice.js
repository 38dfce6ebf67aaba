import AdSlot from "./AdSlot";
import { appState } from "./appState";
import { camera } from "./camera";
import CameraView from "./CameraView";
import { createCarLink } from "./car/carLink";
import { clock } from "./clock";
import { exactAlarms } from "./exactAlarms";
import { geocoder } from "./geocoder";
import { haptics } from "./haptics";
import { keyValue } from "./keyValue";
import { links } from "./links";
import { location } from "./location";
import { canShowMap } from "./mapSupport";
import MapView from "./MapView";
import { createNetwork } from "./network";
import { createNotifier } from "./notifier";
import { photoFiles } from "./photoFiles";
import { createShortcuts } from "./shortcuts";
import { createSystem } from "./system";

/** Builds the phone's adapters. Call it once, before the first render. */
export function createDevice() {
  return {
    appState,
    camera,
    carLink: createCarLink(),
    clock,
    exactAlarms,
    geocoder,
    haptics,
    keyValue,
    links,
    location,
    network: createNetwork(),
    notifier: createNotifier(),
    photoFiles,
    router: null,
    shortcuts: createShortcuts(),
    system: createSystem(),
    AdSlot,
    CameraView,
    MapView: canShowMap() ? MapView : null,
  };
}
