import {
  formatAgo,
  formatCountdown,
  formatMoment,
} from "../../src/utils/formatTime";
import { DAY, HOUR, MINUTE, SECOND } from "../../src/utils/time";
import { NOW } from "../support/stored";

test.each([
  [-HOUR, "just now"],
  [59 * SECOND, "just now"],
  [2 * HOUR, "2 h ago"],
  [140 * MINUTE, "2 h 20 min ago"],
  [12 * DAY, "12 days ago"],
])("%i ms ago reads %j", (ms, words) => {
  expect(formatAgo(NOW - ms, NOW)).toBe(words);
});

test.each([
  [11 * HOUR, /yesterday$/],
  [20 * DAY, /Wed, Dec 23, 2026$/],
])("a moment %i ms ago names its day as %s", (ms, day) => {
  expect(formatMoment(NOW - ms, NOW)).toMatch(day);
});

test.each([
  [1, "0:01"],
  [15 * MINUTE, "15:00"],
  [HOUR + 5 * SECOND, "1:00:05"],
])("a countdown of %i ms reads %j", (ms, words) => {
  expect(formatCountdown(ms)).toBe(words);
});
