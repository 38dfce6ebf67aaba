// Each function reads the value that its words begin with. It returns nothing,
// or the `value` as a sign shows it and its `size` in words.

import { capitalize } from "../../text";
import { dropLastWhile, firstMatch, takeWhile } from "./scan";
import {
  LABELS,
  NAMED_LEVELS,
  NUMBERED_LEVELS,
  VALUE_PREFIXES,
} from "./tables/labels";
import { NAME_JOINERS, PLAIN_NAMES } from "./tables/names";
import {
  isColor,
  isDigit,
  isIn,
  isName,
  isNumber,
  isShortCode,
  matches,
  ordinalValue,
} from "./vocabulary";

const codeOf = (words, separator = "") => ({
  size: words.length,
  value: words.map((word) => word.key.toUpperCase()).join(separator),
});

export const shortCode = ([word]) => isShortCode(word) && codeOf([word]);

/** "basement 2", "basement level 2" */
function numberedLevel([name, ...rest]) {
  const prefix = NUMBERED_LEVELS.get(name?.key);
  const labels = isIn(rest[0], LABELS.level) ? 1 : 0;
  const number = rest[labels];
  if (!prefix || !isDigit(number)) return null;
  return { size: labels + 2, value: prefix + number.key };
}

/** "second basement" */
function ordinalLevel([ordinal, name]) {
  const prefix = NUMBERED_LEVELS.get(name?.key);
  const number = ordinalValue(ordinal);
  return prefix && number && { size: 2, value: prefix + number };
}

/** "rooftop" */
const levelName = ([name]) =>
  isIn(name, NAMED_LEVELS) && { size: 1, value: NAMED_LEVELS.get(name.key) };

export const levelInWords = (words) =>
  firstMatch([numberedLevel, ordinalLevel, levelName], words);

/** "B 2", "P three" */
export const spacedLevel = ([letter, digit]) =>
  matches(letter, /^[blp]$/) && isDigit(digit) && codeOf([letter, digit]);

/** "F 14", "3-114" */
function spacedPillar([first, number]) {
  if (!isNumber(number)) return null;
  if (matches(first, /^[a-z]$/)) return codeOf([first, number]);
  return isNumber(first) && number.gap === "-" && codeOf([first, number], "-");
}

/** "one seventeen", "two oh five" */
function spokenDigits(words) {
  const isSpoken = (word) =>
    word.key === "oh" || (isNumber(word) && word.key !== word.text);
  const { size, value } = codeOf(takeWhile(words, isSpoken));
  return size > 1 && { size, value: value.replaceAll("OH", "0") };
}

const CODES_OF_PARTS = {
  level: [levelInWords, spacedLevel, shortCode],
  section: [shortCode],
  pillar: [spokenDigits, spacedPillar, shortCode],
};

/** What may follow a part's label, other than a name. */
export function codeFor(part, words) {
  const skipped = takeWhile(words, (word) => isIn(word, VALUE_PREFIXES)).length;
  const code = firstMatch(CODES_OF_PARTS[part], words.slice(skipped));
  return code && { ...code, size: skipped + code.size };
}

function spellName(word, index) {
  const gap = index === 0 ? "" : word.gap.replace(/\s+/g, " ");
  if (isIn(word, NAME_JOINERS)) return gap + word.key;
  const isSpelledWithCare = /^[A-Z][a-z.]/.test(word.text); // McQueen, E.T.
  return gap + (isSpelledWithCare ? word.text : capitalize(word.key));
}

/** "orange", "top", "Cat in the Hat". Pillars have no names. */
export function nameFor(part, words) {
  const [first] = words;
  if (part === "pillar") return null;
  if (isColor(first) || isIn(first, PLAIN_NAMES[part])) {
    return { size: 1, value: capitalize(first.key) };
  }
  if (!isName(first)) return null;

  const isJoiner = (word) => isIn(word, NAME_JOINERS);
  const run = takeWhile(words, (word) => isName(word) || isJoiner(word));
  const name = dropLastWhile(run, isJoiner);
  return { size: name.length, value: name.map(spellName).join("") };
}
