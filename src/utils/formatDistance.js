const FEET_PER_METER = 3.281;
const ROUGH_STEP = 5;

const UNITS = {
  metric: {
    short: { perMeter: 1, symbol: "m", word: "meters" },
    long: { perMeter: 1 / 1000, symbol: "km", word: "kilometers" },
  },
  imperial: {
    short: { perMeter: FEET_PER_METER, symbol: "ft", word: "feet" },
    long: { perMeter: FEET_PER_METER / 5280, symbol: "mi", word: "miles" },
  },
};

function measure(meters, units, step = 1) {
  const { short, long } = UNITS[units];
  const shortAmount = Math.round((meters * short.perMeter) / step) * step;
  if (shortAmount < 1000) return { amount: shortAmount, unit: short };

  const longAmount = meters * long.perMeter;
  return { amount: longAmount.toFixed(longAmount < 100 ? 1 : 0), unit: long };
}

/** "80 m", "328 ft", "1.2 km" or "0.8 mi" */
export function formatDistance(meters, units, step) {
  const { amount, unit } = measure(meters, units, step);
  return `${amount} ${unit.symbol}`;
}

/** "40 m" or "130 ft", for a distance that is only an estimate. */
export const formatRoughDistance = (meters, units) =>
  formatDistance(Math.max(meters, ROUGH_STEP), units, ROUGH_STEP);

/** "80 meters", since screen readers misread the symbols. */
export function speakDistance(meters, units) {
  const { amount, unit } = measure(meters, units);
  return `${amount} ${unit.word}`;
}

/** "±18 m" */
export const formatAccuracy = (spot, units) =>
  `±${formatDistance(spot.accuracyM, units)}`;
