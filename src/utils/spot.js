import { NO_POSITION } from "./geo/position";
import { toIso } from "./time";

export const MOST_PHOTOS = 5;

export const PENDING_ADDRESS = {
  address: null,
  geocodeState: "pending",
  geocodeAttempts: 0,
};

export const newSpot = (id, origin, now) => ({
  id,
  origin,
  status: "active",
  savedAt: toIso(now),
  endedAt: null,
  ...NO_POSITION,
  ...PENDING_ADDRESS,
  level: "",
  section: "",
  pillar: "",
  note: "",
  colorTag: null,
  isColorChosen: false,
  photoNames: [],
  timer: null,
});

export const endedSpot = (spot, now) => ({
  ...spot,
  status: "ended",
  endedAt: toIso(now),
});

/** A comparer for `sort`. ISO times order as text. */
export function newestFirst(a, b) {
  if (a.savedAt === b.savedAt) return 0;
  return a.savedAt < b.savedAt ? 1 : -1;
}
