const COMPASS_WORDS = [
  "north",
  "northeast",
  "east",
  "southeast",
  "south",
  "southwest",
  "west",
  "northwest",
];

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** The same direction, from 0 up to 360. */
export const wrapDegrees = (degrees) => ((degrees % 360) + 360) % 360;

/** The short way round, from -180 up to 180. Clockwise is positive. */
export const turnBetween = (from, to) => wrapDegrees(to - from + 180) - 180;

export const compassWord = (bearing) =>
  COMPASS_WORDS[Math.round(wrapDegrees(bearing) / 45) % 8];

/** The hour on a clock face whose 12 is straight ahead. */
export const clockHour = (angle) => Math.round(wrapDegrees(angle) / 30) || 12;
