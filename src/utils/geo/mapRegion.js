import { toRadians } from "./angles";
import { metersBetween, METERS_PER_DEGREE_LAT } from "./greatCircle";

const SMALLEST_SPAN_M = 300;
const FARTHEST_WALK_M = 5000;

function squareAround({ lat, lng }, spanM) {
  const latSpan = Math.max(spanM, SMALLEST_SPAN_M) / METERS_PER_DEGREE_LAT;
  const lngSpan = Math.min(latSpan / Math.cos(toRadians(lat)), 180);
  return { lat, lng, latSpan, lngSpan };
}

/**
 * Centers on the driver, wide enough to show the car. A car beyond a walk is
 * shown alone. Either place may be null, but not both.
 */
export function mapRegion(driver, car) {
  if (!driver || !car) return squareAround(driver ?? car, SMALLEST_SPAN_M);

  const distanceM = metersBetween(driver, car);
  return distanceM > FARTHEST_WALK_M
    ? squareAround(car, SMALLEST_SPAN_M)
    : squareAround(driver, 3 * distanceM);
}
