import * as fc from "fast-check";
import { nextNearness } from "../../../src/utils/geo/nearness";

const ERROR_M = 20;
const distances = (min, max) => fc.array(fc.integer({ min, max }));

/** Whether the arrow shows at each step of a walk. */
function arrowAlong(walk) {
  let nearness;
  return walk.map((distanceM) => {
    nearness = nextNearness(nearness, distanceM, ERROR_M);
    return nearness !== "inside";
  });
}

test("the arrow always shows outside the error", () => {
  fc.assert(
    fc.property(distances(0, 60), (walk) => {
      expect(arrowAlong([...walk, ERROR_M + 1]).at(-1)).toBe(true);
    }),
  );
});

test("the arrow never shows well inside the error", () => {
  fc.assert(
    fc.property(distances(0, 60), (walk) => {
      expect(arrowAlong([...walk, ERROR_M / 2]).at(-1)).toBe(false);
    }),
  );
});

test("jitter at the edge changes the screen at most twice", () => {
  fc.assert(
    fc.property(distances(ERROR_M - 4, ERROR_M + 4), (walk) => {
      const shown = arrowAlong(walk);
      const changes = shown
        .slice(1)
        .filter((now, index) => now !== shown[index]);
      expect(changes.length).toBeLessThanOrEqual(2);
    }),
  );
});
