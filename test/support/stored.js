// Fills and reads a world's storage from outside the app.
import uuid from "react-native-uuid";
import { createKeyValue } from "../../dev/standIns/keyValue";
import { createWorld } from "../../dev/standIns/world";
import { DEFAULT_SETTINGS } from "../../src/redux/settingsSlice";
import { openRecords } from "../../src/storage/records";
import { writeSettings } from "../../src/storage/settingsStorage";
import {
  listSpotIds,
  readActiveSpot,
  writeActiveSpotId,
  writeSpot,
} from "../../src/storage/spotStorage";
import { endedSpot, newSpot } from "../../src/utils/spot";
import { DAY, HOUR, toIso } from "../../src/utils/time";

/** 10:00 AM on Tuesday, January 12, in whichever time zone the tests run. */
export const NOW = new Date(2027, 0, 12, 10).getTime();
export const GARAGE = createWorld().place;
export const CODE = { level: "3", section: "C", pillar: "42" };

/** A spot that was saved at GARAGE two hours ago. */
export const parkedSpot = (changes) => ({
  ...newSpot(uuid.v4(), "manual", NOW - 2 * HOUR),
  ...GARAGE,
  accuracyM: 6,
  source: "gps",
  address: "5 Dock St",
  geocodeState: "done",
  ...changes,
});

/** A spot that was saved and ended at GARAGE yesterday. */
export const pastSpot = (changes) =>
  endedSpot(
    parkedSpot({ savedAt: toIso(NOW - DAY), ...changes }),
    NOW - DAY + HOUR,
  );

/** A phone that allows location, and holds the given spots and settings. */
export function worldWith({ spot, history = [], settings, ...changes } = {}) {
  const world = createWorld({ now: NOW, location: "granted", ...changes });
  const records = recordsOf(world);

  for (const ended of history) writeSpot(records, ended);
  if (spot) {
    writeSpot(records, spot);
    writeActiveSpotId(records, spot.id);
  }
  if (settings) writeSettings(records, { ...DEFAULT_SETTINGS, ...settings });
  return world;
}

export const recordsOf = ({ stores }) =>
  openRecords(createKeyValue({ stores }));

export const storedSpot = (world) => readActiveSpot(recordsOf(world));

export const storedSpotIds = (world) => listSpotIds(recordsOf(world));
