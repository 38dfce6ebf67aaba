import { toDegrees, toRadians, wrapDegrees } from "./angles";

const { asin, atan2, cos, min, sin, sqrt } = Math;

const EARTH_RADIUS_M = 6_371_008.8;

export const METERS_PER_DEGREE_LAT = toRadians(1) * EARTH_RADIUS_M;

const inRadians = (from, to) => ({
  fromLat: toRadians(from.lat),
  toLat: toRadians(to.lat),
  lngStep: toRadians(to.lng - from.lng),
});

/** The haversine distance between two `{lat, lng}`. */
export function metersBetween(from, to) {
  const { fromLat, toLat, lngStep } = inRadians(from, to);
  const haversine =
    sin((toLat - fromLat) / 2) ** 2 +
    cos(fromLat) * cos(toLat) * sin(lngStep / 2) ** 2;
  // Rounding can push opposite points just past 1.
  return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)));
}

/** The direction to set off in, in degrees clockwise from true north. */
export function bearingTo(from, to) {
  const { fromLat, toLat, lngStep } = inRadians(from, to);
  const east = sin(lngStep) * cos(toLat);
  const north =
    cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(lngStep);
  return wrapDegrees(toDegrees(atan2(east, north)));
}
