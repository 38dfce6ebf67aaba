import { COLOR_TAGS } from "../utils/garage/code";
import {
  isFlag,
  isNumber,
  isText,
  isTime,
  listOf,
  oneOf,
  orNull,
  shape,
} from "./shapes";

const hasSpotFields = shape({
  id: isText,
  origin: oneOf(["manual", "shortcut", "bluetooth"]),
  status: oneOf(["active", "ended"]),
  savedAt: isTime,
  endedAt: orNull(isTime),
  source: oneOf(["gps", "fallback"]),
  address: orNull(isText),
  geocodeState: oneOf(["pending", "done", "failed"]),
  geocodeAttempts: isNumber,
  level: isText,
  section: isText,
  pillar: isText,
  note: isText,
  colorTag: orNull(oneOf(COLOR_TAGS)),
  isColorChosen: isFlag,
  photoNames: listOf(isText),
  timer: orNull(shape({ durationMin: isNumber, endsAt: isTime })),
});

function hasWholePositionOrNone({ lat, lng, accuracyM }) {
  const values = [lat, lng, accuracyM];
  return values.every(isNumber) || values.every((value) => value === null);
}

export const isSpot = (value) =>
  hasSpotFields(value) && hasWholePositionOrNone(value);
