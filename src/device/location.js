import * as Linking from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { wrapDegrees } from "../utils/geo/angles";
import { accessAfterAsking, accessBeforeAsking } from "./access";
import { ignoreFailure } from "./ignoreFailure";
import { watchSensor } from "./watchSensor";

const UNKNOWN_HEADING = -1;

const PRECISE = {
  accuracy: Location.Accuracy.Highest,
  // Android's preset would skip every fix within 25 m of the one before.
  distanceInterval: 0,
};
const ROUGH = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 10,
  timeInterval: 5000,
};

function isPrecise(permission) {
  return Platform.OS === "ios"
    ? permission.ios.accuracy === "full"
    : permission.android.accuracy === "fine";
}

async function readAccess(getPermission, toAccess) {
  // With services off, iOS reports even a granted permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return "off";

  const permission = await getPermission();
  const access = toAccess(permission);
  if (access !== "granted") return access;
  return isPrecise(permission) ? "precise" : "approximate";
}

// iOS rejects when Core Location fails while its question is showing.
const askForPermission = () =>
  Location.requestForegroundPermissionsAsync().catch(() =>
    Location.getForegroundPermissionsAsync(),
  );

/** Null for an unknown accuracy: negative on iOS, zero or null on Android. */
function toFix({ coords, timestamp }) {
  if (!(coords.accuracy > 0)) return null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    at: Math.round(timestamp),
  };
}

function toDegrees({ trueHeading, magHeading }) {
  // Android adds the declination without wrapping, so other negatives are real.
  const degrees = trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading;
  return wrapDegrees(degrees);
}

function watchFixes(preset, onFix) {
  // Android's dialog offers network location, and a "no" fails the whole watch.
  const options = { ...preset, mayShowUserSettingsDialog: false };

  return watchSensor(
    (report) => Location.watchPositionAsync(options, report),
    (position) => {
      const fix = toFix(position);
      if (fix) onFix(fix);
    },
  );
}

async function startCompass(report) {
  // Without permission Android starts a dead watch that it refuses to remove.
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) throw new Error("The compass needs location permission.");
  return Location.watchHeadingAsync(report);
}

export const location = {
  getAccess: () =>
    readAccess(Location.getForegroundPermissionsAsync, accessBeforeAsking),

  requestAccess: () => readAccess(askForPermission, accessAfterAsking),

  async turnOn() {
    // Android has a dialog, which rejects on "no". iOS has only Settings.
    const wayOut =
      Platform.OS === "android"
        ? Location.enableNetworkProviderAsync()
        : Linking.openSettings();
    await wayOut.catch(ignoreFailure);
  },

  watchPrecise: (onFix) => watchFixes(PRECISE, onFix),

  watchRough: (onFix) => watchFixes(ROUGH, onFix),

  lastKnownFix: (maxAgeMs) =>
    Location.getLastKnownPositionAsync({ maxAge: maxAgeMs }).then(
      (position) => (position ? toFix(position) : null),
      () => null,
    ),

  watchHeading: (onDegrees) =>
    watchSensor(startCompass, (heading) => {
      // iOS marks an invalid reading with a negative magnetic heading.
      if (heading.magHeading >= 0) onDegrees(toDegrees(heading));
    }),
};
