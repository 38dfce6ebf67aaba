import { firstMatch, takeWhile } from "./scan";
import { POSITIONS, REMARKS } from "./tables/context";
import { NAMED_LEVELS, VALUE_PREFIXES } from "./tables/labels";
import { SPOKEN_ZEROS } from "./tables/numbers";
import {
  isColor,
  isDigit,
  isIn,
  isLetter,
  isNumber,
  isShortCode,
  labelledPart,
  matches,
} from "./vocabulary";

const codeOf = (words, separator = "") => ({
  size: words.length,
  value: words.map((word) => word.key.toUpperCase()).join(separator),
});

const isSpokenNumber = (word) => isNumber(word) && word.key !== word.text;

/** Whether a letter before this word is a value, and not "a" or "I". */
const endsValue = (word) =>
  !word ||
  labelledPart(word) ||
  isColor(word) ||
  isIn(word, POSITIONS, REMARKS);

/** "level B 2", "pillar F 14". After "row", the number is the pillar. */
function letterThenNumber([letter, number], part) {
  const isOneValue = {
    level: matches(letter, /^[bp]$/) && isDigit(number),
    pillar: isLetter(letter) && isNumber(number),
  };
  return isOneValue[part] && codeOf([letter, number]);
}

/** "bay 12 A". After a level, the letter is the section unless one follows. */
function numberThenLetter([number, letter, next, nextValue], part) {
  if (!isNumber(number) || !isLetter(letter) || !endsValue(next)) return null;
  if (labelledPart(next) && !nextValue) return null;
  const isOneValue = part !== "level" || labelledPart(next) === "section";
  return isOneValue && codeOf([number, letter]);
}

/** "space 3-114" */
const dashedNumber = ([first, second], part) =>
  part === "pillar" &&
  isNumber(first) &&
  isNumber(second) &&
  second.gap === "-" &&
  codeOf([first, second], "-");

/** "bay one seventeen", "space two oh five" */
function spokenDigits(words, part) {
  if (part !== "pillar" || !isSpokenNumber(words[0])) return null;
  const isZero = (word) => isIn(word, SPOKEN_ZEROS);
  const digits = takeWhile(
    words,
    (word) => isSpokenNumber(word) || isZero(word),
  );
  return codeOf(digits.map((word) => (isZero(word) ? { key: "0" } : word)));
}

const shortCode = ([word]) => isShortCode(word) && codeOf([word]);

const CODE_RULES = [
  letterThenNumber,
  numberThenLetter,
  dashedNumber,
  spokenDigits,
  shortCode,
];

/** Capitals set a value off from its label, whatever they spell: "Sec AT". */
function capitals(label, [word, next]) {
  const standsOut =
    matches(word, /^[a-z\d]+$/) &&
    word.text === word.key.toUpperCase() &&
    label.text !== label.text.toUpperCase();
  const hasMeaning = isColor(word) || isIn(word, NAMED_LEVELS);
  const isWhole = !next || labelledPart(next);
  return standsOut && !hasMeaning && isWhole && codeOf([word]);
}

/** The short code after a label, as its `value` and its `size` in words. */
export function codeAfter([label, ...rest]) {
  const prefixes = takeWhile(rest, (word) => isIn(word, VALUE_PREFIXES));
  const words = rest.slice(prefixes.length);
  const code = firstMatch(CODE_RULES, words, labelledPart(label));
  if (!code) return capitals(label, rest);
  return { ...code, size: prefixes.length + code.size };
}
