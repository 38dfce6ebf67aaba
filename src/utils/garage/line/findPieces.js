import { bareMeanings, isMarkedLevel } from "./bareCodes";
import {
  codeThenLabel,
  labelThenCode,
  labelThenName,
  nameThenLabel,
  ordinalThenLabel,
} from "./labelledPieces";
import { scan } from "./scan";
import { GARAGES, LANDMARKS } from "./tables/context";
import {
  COLOR_LABELS,
  LABELS,
  NAMED_LEVELS,
  NUMBERED_LEVELS,
} from "./tables/labels";
import {
  isColor,
  isDigit,
  isFiller,
  isIn,
  matches,
  ordinalValue,
} from "./vocabulary";

const isLevelLabel = (word) => isIn(word, LABELS.level);

const levelPiece = (level, size) => ({
  kind: "level",
  size,
  meanings: [{ level }],
});

/** "roof", "ground floor", "basement 2", "basement level 2" */
function namedLevel([name, ...rest]) {
  const level = NAMED_LEVELS.get(name?.key);
  if (!level) return null;

  const labels = isLevelLabel(rest[0]) ? 1 : 0;
  const number = rest[labels];
  if (isDigit(number) && NUMBERED_LEVELS.has(level)) {
    return levelPiece(level + number.key, labels + 2);
  }
  // In "rooftop level 7", the label is the number's.
  if (labels && !isDigit(number)) return levelPiece(level, 2);
  return { ...levelPiece(level, 1), kind: "name" };
}

/** "level roof" */
function labelThenNamedLevel([label, ...rest]) {
  const piece = isLevelLabel(label) && namedLevel(rest);
  return piece && { ...piece, size: piece.size + 1 };
}

/** "second basement" */
function ordinalThenNamedLevel([ordinal, name, label]) {
  const number = ordinalValue(ordinal);
  const level = NAMED_LEVELS.get(name?.key);
  if (!number || !NUMBERED_LEVELS.has(level)) return null;
  return levelPiece(level + number, isLevelLabel(label) ? 3 : 2);
}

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

const RULES = [
  namedLevel,
  labelThenNamedLevel,
  ordinalThenNamedLevel,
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
