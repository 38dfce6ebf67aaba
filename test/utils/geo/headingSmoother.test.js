import * as fc from "fast-check";
import { turnBetween } from "../../../src/utils/geo/angles";
import { createHeadingSmoother } from "../../../src/utils/geo/headingSmoother";

const anyHeading = fc.integer({ min: 0, max: 359 });
const degreesApart = (a, b) => Math.abs(turnBetween(a, b));

function smoothAt10Hz(readings) {
  const smooth = createHeadingSmoother();
  return readings.map((degrees, tick) => smooth(degrees, tick * 100));
}

test("the first reading is shown as it is", () => {
  expect(smoothAt10Hz([123])).toEqual([123]);
});

test("any turn is followed to within 10° in a second", () => {
  fc.assert(
    fc.property(anyHeading, anyHeading, (from, to) => {
      const shown = smoothAt10Hz([from, ...Array(10).fill(to)]);
      expect(degreesApart(shown.at(-1), to)).toBeLessThan(10);
    }),
  );
});

test("jitter of 5° moves the arrow by under 1°, across north too", () => {
  const jitter = Array.from({ length: 50 }, (_, tick) => (tick % 2 ? 5 : 355));

  const swings = smoothAt10Hz([0, ...jitter]).map((shown) =>
    degreesApart(shown, 0),
  );

  expect(Math.max(...swings)).toBeLessThan(1);
});
