import { metersBetween, METERS_PER_DEGREE_LAT } from "../geo/greatCircle";
import { hasPosition, isWeak } from "../geo/position";
import { hasCode, PARTS } from "./code";
import { isOnLevelPad, padForLevel } from "./keypads";

const SAME_GARAGE_M = 150;
const WIDEST_REACH_M = 1000;
const MOST_VISITS = 100;
const MOST_CODES = 3;
const MOST_UNUSUAL_LEVELS = 4;

const slackOf = (spot) => (isWeak(spot) ? spot.accuracyM : 0);

function isSameGarage(here, spot) {
  if (!hasPosition(spot)) return false;
  // Spares the trigonometry for nearly all of a long History.
  const northSouthM = Math.abs(here.lat - spot.lat) * METERS_PER_DEGREE_LAT;
  if (northSouthM > WIDEST_REACH_M) return false;

  const reachM = SAME_GARAGE_M + slackOf(here) + slackOf(spot);
  return metersBetween(here, spot) <= Math.min(reachM, WIDEST_REACH_M);
}

/** Like `filter`, but stops at `count`. The test also sees what was taken. */
function takeFirst(count, items, isWanted) {
  const taken = [];
  for (const item of items) {
    if (isWanted(item, taken)) taken.push(item);
    if (taken.length === count) break;
  }
  return taken;
}

const isSameCode = (a, b) => PARTS.every((part) => a[part] === b[part]);

const lastDifferentCodes = (spots) =>
  takeFirst(
    MOST_CODES,
    spots,
    (spot, taken) =>
      hasCode(spot) && !taken.some((code) => isSameCode(code, spot)),
  );

/** What History, newest first, remembers of the garage at a position. */
export function recallGarage(history, here) {
  const visits = hasPosition(here)
    ? takeFirst(
        MOST_VISITS,
        history,
        (spot) => isSameGarage(here, spot) && hasCode(spot),
      )
    : [];
  const isTooVague = !hasPosition(here) || here.accuracyM > SAME_GARAGE_M;
  const isPlaceUnknown = isTooVague && visits.length === 0;

  const levels = [...new Set(visits.map(({ level }) => level))].filter(Boolean);
  const levelPad = levels.map(padForLevel).find(Boolean) ?? "plain";

  return {
    isPlaceUnknown,
    codes: lastDifferentCodes(isPlaceUnknown ? history : visits),
    levelPad,
    unusualLevels: takeFirst(
      MOST_UNUSUAL_LEVELS,
      levels,
      (level) => !isOnLevelPad(level, levelPad),
    ),
    coloredVisits: visits.filter(({ level, colorTag }) => level && colorTag),
  };
}

/** Gives a new level the color that it had here, unless the driver chose one. */
export function withLevelColor(changes, spot, garage) {
  const isNewLevel = "level" in changes && changes.level !== spot.level;
  if (!isNewLevel || spot.isColorChosen) return changes;

  const visit = garage.coloredVisits.find(
    ({ level }) => level === changes.level,
  );
  return { colorTag: visit?.colorTag ?? null, ...changes };
}

/** The changes that fill in a code from an earlier visit. */
export function changesForVisit({ level, section, pillar, colorTag }) {
  return {
    level,
    section,
    pillar,
    ...(colorTag && { colorTag, isColorChosen: false }),
  };
}
