import { toRadians } from "../../src/utils/geo/angles";
import { METERS_PER_DEGREE_LAT } from "../../src/utils/geo/greatCircle";
import { SECOND } from "../../src/utils/time";
import { createPermission } from "./permission";
import { createSignal } from "./signal";

// As on a real phone, a watch's first fixes are poor.
const WARM_UP_ACCURACIES_M = [65, 18];

export const placeAway = ({ lat, lng }, { north = 0, east = 0 }) => ({
  lat: lat + north / METERS_PER_DEGREE_LAT,
  lng: lng + east / METERS_PER_DEGREE_LAT / Math.cos(toRadians(lat)),
});

export function createLocation(world, { appState, clock }) {
  const permission = createPermission(world, "location", appState);
  const sensors = {
    precise: createSignal(),
    rough: createSignal(),
    heading: createSignal(),
  };
  const isAllowed = () => world.location === "granted" && !world.isLocationOff;

  async function readAccess(readPermission) {
    if (world.isLocationOff) return "off";
    const access = await readPermission();
    if (access !== "granted") return access;
    return world.isLocationPrecise ? "precise" : "approximate";
  }

  function watchFixes(sensor, onFix) {
    const warmUp = [...WARM_UP_ACCURACIES_M];
    const unwatch = sensor.watch(onFix);
    const cancel = clock.every(SECOND, () => {
      // Android pauses a watch in the background, and reports no errors.
      if (!isAllowed() || !appState.isInFront() || world.accuracyM === null) {
        return;
      }
      const bestM = world.isLocationPrecise ? world.accuracyM : 2000;
      const accuracyM = Math.max(bestM, warmUp.shift() ?? 0);
      world.lastKnownFix = { ...world.place, accuracyM, at: world.now };
      onFix(world.lastKnownFix);
    });
    return () => {
      unwatch();
      cancel();
    };
  }

  function sendHeading() {
    if (world.heading !== null) sensors.heading.send(world.heading);
  }

  return {
    getAccess: () => readAccess(permission.getAccess),
    requestAccess: () => readAccess(permission.requestAccess),
    turnOn: () => world.handedOver.push("location settings"),
    watchPrecise: (onFix) => watchFixes(sensors.precise, onFix),
    watchRough: (onFix) => watchFixes(sensors.rough, onFix),
    async lastKnownFix(maxAgeMs) {
      const fix = world.lastKnownFix;
      return isAllowed() && fix && world.now - fix.at <= maxAgeMs ? fix : null;
    },
    // Like Android's, this compass is silent until the phone turns.
    watchHeading(onDegrees) {
      clock.after(0, sendHeading);
      return sensors.heading.watch(onDegrees);
    },

    sendFix: sensors.precise.send,
    walk(meters) {
      world.place = placeAway(world.place, meters);
    },
    turnTo(degrees) {
      world.heading = degrees;
      sendHeading();
    },
    runningSensors: () =>
      Object.keys(sensors).filter((name) => sensors[name].isWatched()),
  };
}
