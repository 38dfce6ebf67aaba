import { bareMeanings, isMarkedLevel } from "./bareCodes";
import {
  codeThenLabel,
  labelThenCode,
  ordinalThenLabel,
} from "./labelledPieces";
import {
  labelThenNamedLevel,
  namedLevel,
  ordinalThenNamedLevel,
  qualifiedLevel,
} from "./namedLevels";
import { labelThenName, nameThenLabel } from "./namedPieces";
import { scan } from "./scan";
import { GARAGES, LANDMARKS } from "./tables/context";
import { COLOR_LABELS } from "./tables/labels";
import { isColor, isDigit, isFiller, isIn, matches } from "./vocabulary";

/** "red car park" and "blue elevators" set the tag, and stay in the note. */
function coloredPlace([color, place]) {
  if (!isColor(color) || !isIn(place, GARAGES, LANDMARKS)) return null;
  const kind = isIn(place, GARAGES) ? "colorName" : "unlikelyName";
  const meanings = [{ colorTag: color.key }];
  return { kind, size: 2, meanings, staysInNote: true };
}

/** "blue", "color blue" */
function color([first, second]) {
  const isLabelled = isIn(first, COLOR_LABELS) || isIn(second, COLOR_LABELS);
  const word = isIn(first, COLOR_LABELS) ? second : first;
  if (!isColor(word)) return null;
  const meanings = [{ colorTag: word.key }];
  return { kind: "color", size: isLabelled ? 2 : 1, meanings };
}

/** "B 2", "P-3" and "L three" are levels that came apart. */
function spacedLevel([letter, digit]) {
  if (!matches(letter, /^[blp]$/) || !isDigit(digit)) return null;
  const [asLevel] = bareMeanings({ key: letter.key + digit.key });
  const apart = { section: letter.key.toUpperCase(), pillar: digit.key };
  return { kind: "markedLevel", size: 2, meanings: [asLevel, apart] };
}

function bareCode([word, next]) {
  const isPronoun = word.key === "i" && isFiller(next);
  const meanings = !isPronoun && bareMeanings(word);
  const kind = isMarkedLevel(word) ? "markedLevel" : "bare";
  return meanings && { kind, size: 1, meanings };
}

/** The first rule to match at a word wins, so the more specific come first. */
const RULES = [
  namedLevel,
  labelThenNamedLevel,
  ordinalThenNamedLevel,
  qualifiedLevel,
  ordinalThenLabel,
  codeThenLabel,
  labelThenCode,
  nameThenLabel,
  labelThenName,
  coloredPlace,
  color,
  spacedLevel,
  bareCode,
];

/**
 * Every stretch of words that could be part of a code. A piece has the `kind`
 * that says how far to trust it, the words that it spans (`from`, `to`), and
 * its `meanings`, likeliest first.
 */
export const findPieces = (words) => scan(words, RULES);
