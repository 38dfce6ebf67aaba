import { COLOR_TAGS, PARTS } from "../code";
import * as context from "./tables/context";
import { EVERYDAY_ENDINGS, EVERYDAY_WORDS } from "./tables/everyday";
import { LABELS, NAMED_LEVELS, VALUE_PREFIXES } from "./tables/labels";
import { MINUS_WORDS, ORDINALS } from "./tables/numbers";

const SHORTEST_STEM = 4;

const KNOWN_WORDS = new Set(
  [
    ...Object.values(LABELS),
    ...Object.values(context),
    NAMED_LEVELS.keys(),
    ORDINALS.keys(),
    COLOR_TAGS,
    EVERYDAY_WORDS,
    MINUS_WORDS,
    VALUE_PREFIXES,
  ].flatMap((table) => Array.from(table)),
);

// Steps look past the end of a clause, so every question here takes undefined.

export const isIn = (word, ...tables) =>
  tables.some((table) => table.has(word?.key));

export const matches = (word, shape) => Boolean(word) && shape.test(word.key);

export const isKnown = (word) => isIn(word, KNOWN_WORDS);

/** The part that a word is the label of, if it is one. */
export const labelledPart = (word) =>
  PARTS.find((part) => isIn(word, LABELS[part]));

export const isColor = (word) => COLOR_TAGS.includes(word?.key);

export const isNumber = (word) => matches(word, /^\d+$/);

export const isDigit = (word) => matches(word, /^\d$/);

export const isLetter = (word) => matches(word, /^[a-z]$/);

export const isFiller = (word) => isIn(word, context.LINKS, context.FILLERS);

/** An emoji or the like. */
export const isSymbol = (word) => matches(word, /^[^\p{L}\p{N}#]+$/u);

/** "3" for "third" and for "3rd". */
export function ordinalValue(word) {
  if (isIn(word, ORDINALS)) return String(ORDINALS.get(word.key));
  return word?.key.match(/^(\d+)(st|nd|rd|th)$/)?.[1];
}

/** Looks like a value on a sign: 3, -2, 2.5, C, AA, F14, B2M. */
export function isShortCode(word) {
  if (isLetter(word)) return true;
  if (matches(word, /^[a-z]{2}$/)) return !isKnown(word);
  if (ordinalValue(word) || isAmount(word)) return false;
  return matches(word, /^(-|[a-z]{0,3})\d+(\.\d)?[a-z]{0,2}$/);
}

/** A number with its unit attached: "5pm". */
const isAmount = (word) => context.UNITS.has(word?.key.replace(/^\d+/, ""));

const hasEverydayEnding = ({ key }) =>
  EVERYDAY_ENDINGS.some(
    (ending) =>
      key.endsWith(ending) && key.length >= ending.length + SHORTEST_STEM,
  );

/** A word in no table, so perhaps the name of a level, a section or a mall. */
export const isName = (word) =>
  matches(word, /^\p{L}/u) &&
  !isKnown(word) &&
  !isShortCode(word) &&
  !hasEverydayEnding(word);
