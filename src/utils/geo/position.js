import { MINUTE, SECOND } from "../time";

export const WEAK_ABOVE_M = 30;

/** An older fix is usually the previous parking place. */
export const OLDEST_FIX_MS = 10 * MINUTE;

/** About how far a car goes in a second while its driver looks for a space. */
const DRIFT_M_PER_SECOND = 5;

export const NO_POSITION = {
  lat: null,
  lng: null,
  accuracyM: null,
  source: "fallback",
};

export const hasPosition = (spot) => spot.lat !== null;

export const isWeak = (spot) => spot.source === "fallback";

/** What a fix says about a car that was parked at `parkedAt`. */
export function positionFromFix(fix, parkedAt) {
  const { lat, lng, accuracyM } = fix;
  const ageMs = parkedAt - fix.at;
  if (ageMs > OLDEST_FIX_MS) return NO_POSITION;
  if (ageMs > 0) {
    const driftM = (ageMs / SECOND) * DRIFT_M_PER_SECOND;
    return { lat, lng, accuracyM: accuracyM + driftM, source: "fallback" };
  }
  const source = accuracyM > WEAK_ABOVE_M ? "fallback" : "gps";
  return { lat, lng, accuracyM, source };
}

/** A good fresh fix beats any fallback. Otherwise the smaller error wins. */
export function isBetterPosition(candidate, current) {
  if (!hasPosition(candidate)) return false;
  if (!hasPosition(current)) return true;
  if (isWeak(candidate) !== isWeak(current)) return isWeak(current);
  return candidate.accuracyM < current.accuracyM;
}
