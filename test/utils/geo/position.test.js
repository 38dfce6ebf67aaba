import * as fc from "fast-check";
import {
  isBetterPosition,
  isWeak,
  NO_POSITION,
  positionFromFix,
} from "../../../src/utils/geo/position";
import { MINUTE, SECOND } from "../../../src/utils/time";

const positionOf = (accuracyM, ageMs = 0) =>
  positionFromFix({ lat: 1, lng: 2, accuracyM, at: -ageMs }, 0);

test("exactly 30 m is not weak, and any more is", () => {
  expect(isWeak(positionOf(30))).toBe(false);
  expect(isWeak(positionOf(30.1))).toBe(true);
});

test("a fix over 10 minutes old is never used", () => {
  expect(positionOf(5, 10 * MINUTE + 1)).toEqual(NO_POSITION);
});

test("a last known fix beats a weak fresh one only until its age outweighs it", () => {
  expect(isBetterPosition(positionOf(10, 9 * SECOND), positionOf(60))).toBe(
    true,
  );
  expect(isBetterPosition(positionOf(10, 10 * SECOND), positionOf(60))).toBe(
    false,
  );
});

test("fresh fixes end at the most accurate, in whatever order they come", () => {
  const anyAccuracies = fc.array(fc.integer({ min: 1, max: 200 }), {
    minLength: 1,
  });

  fc.assert(
    fc.property(anyAccuracies, (accuracies) => {
      const kept = accuracies
        .map((accuracyM) => positionOf(accuracyM))
        .reduce(
          (best, next) => (isBetterPosition(next, best) ? next : best),
          NO_POSITION,
        );
      expect(kept.accuracyM).toBe(Math.min(...accuracies));
    }),
  );
});
