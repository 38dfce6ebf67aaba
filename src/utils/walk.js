import { bearingTo, metersBetween } from "./geo/greatCircle";
import { nextNearness } from "./geo/nearness";

const WALKING_M_PER_MIN = 80;

/** Beyond this much error, being inside it no longer means being close. */
const VAGUE_ABOVE_M = 100;

export const walkingMinutes = (distanceM) =>
  Math.ceil(Math.round(distanceM) / WALKING_M_PER_MIN);

/** The way from a fix to the car. `previous` is the last result, or null. */
export function walkFrom(fix, car, previous) {
  const distanceM = metersBetween(fix, car);
  const errorM = fix.accuracyM + car.accuracyM;
  return {
    fix,
    distanceM,
    errorM,
    bearing: bearingTo(fix, car),
    nearness: nextNearness(previous?.nearness, distanceM, errorM),
    isVague: errorM > VAGUE_ABOVE_M,
  };
}
