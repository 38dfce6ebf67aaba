import { turnBetween, wrapDegrees } from "./angles";

const RESTING_CUTOFF_HZ = 0.02;
const LAG_CUTOFF_HZ = 0.3;
const LAG_FOR_ONE_HZ_DEG = 16;

/** How far a low-pass filter moves toward its input in the given time. */
const share = (cutoffHz, seconds) =>
  seconds / (seconds + 1 / (2 * Math.PI * cutoffHz));

/**
 * Returns `(degrees, atMs) => degrees`, a variant of the 1€ filter. Jitter
 * averages to no lag, so the filter stays heavy. A real turn builds up lag on
 * one side, which opens the filter.
 */
export function createHeadingSmoother() {
  let heading = null;
  let lag = 0;
  let lastAtMs = 0;

  return (degrees, atMs) => {
    const seconds = Math.max(atMs - lastAtMs, 0) / 1000;
    lastAtMs = atMs;
    heading ??= degrees;

    const turn = turnBetween(heading, degrees);
    lag += (turn - lag) * share(LAG_CUTOFF_HZ, seconds);
    const cutoffHz =
      RESTING_CUTOFF_HZ + Math.abs(lag / LAG_FOR_ONE_HZ_DEG) ** 3;
    heading = wrapDegrees(heading + turn * share(cutoffHz, seconds));
    return heading;
  };
}
