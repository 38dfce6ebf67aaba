// A spot is active only while ACTIVE_KEY names it and its own record says so.
// One write therefore decides each change, and a kill cannot leave two active.
import { isSpot } from "./isSpot";
import { isText } from "./shapes";

const ACTIVE_KEY = "activeSpot";
const SPOT_PREFIX = "spot:";

const keyOf = (id) => SPOT_PREFIX + id;

const readSpot = (records, id) =>
  records.read(keyOf(id), (spot) => isSpot(spot) && spot.id === id);

export const writeSpot = (records, spot) => records.write(keyOf(spot.id), spot);

export const removeSpot = (records, id) => records.remove(keyOf(id));

export const spotMentions = (records, id, text) =>
  records.mentions(keyOf(id), text);

export function listSpotIds(records) {
  return records
    .keys()
    .filter((key) => key.startsWith(SPOT_PREFIX))
    .map((key) => key.slice(SPOT_PREFIX.length));
}

export const writeActiveSpotId = (records, id) =>
  records.overwrite(ACTIVE_KEY, id, isText);

/** The spot that was saved last, whether or not it has ended since. */
export function readLastSavedSpot(records) {
  const id = records.read(ACTIVE_KEY, isText);
  return id === null ? null : readSpot(records, id);
}

export function readActiveSpot(records) {
  const spot = readLastSavedSpot(records);
  return spot?.status === "active" ? spot : null;
}

/** A replace that was cut off leaves a record that still says "active". */
export function readEndedSpot(records, id) {
  const spot = readSpot(records, id);
  return spot?.status === "active" ? { ...spot, status: "ended" } : spot;
}
