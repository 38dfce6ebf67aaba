import { toIso } from "../utils/time";
import { isNumber, isTime, shape } from "./shapes";

const KEY = "lastFix";

const isLastFix = shape({
  lat: isNumber,
  lng: isNumber,
  accuracyM: isNumber,
  at: isTime,
});

export function readLastFix(records) {
  const stored = records.read(KEY, isLastFix);
  return stored && { ...stored, at: Date.parse(stored.at) };
}

export function writeLastFix(records, { lat, lng, accuracyM, at }) {
  records.overwrite(KEY, { lat, lng, accuracyM, at: toIso(at) }, isLastFix);
}

export const removeLastFix = (records) => records.remove(KEY);
