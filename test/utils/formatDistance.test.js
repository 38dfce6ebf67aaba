import {
  formatDistance,
  formatRoughDistance,
} from "../../src/utils/formatDistance";

test.each([
  [80.4, "metric", "80 m"],
  [999.6, "metric", "1.0 km"],
  [412_300, "metric", "412 km"],
  [100, "imperial", "328 ft"],
  [1609, "imperial", "1.0 mi"],
])("%d m in %s units reads %j", (meters, units, words) => {
  expect(formatDistance(meters, units)).toBe(words);
});

test("a rough distance is never zero", () => {
  expect(formatRoughDistance(1, "metric")).toBe("5 m");
});
