import { COLOR_TAGS, PARTS } from "../code";
import * as context from "./tables/context";
import { LABELS, NAMED_LEVELS, VALUE_PREFIXES } from "./tables/labels";
import { NOT_NAMES, PLAIN_NAMES } from "./tables/names";
import { MINUS_WORDS } from "./tables/numbers";
import { LEVEL_SHAPES } from "./tables/shapes";

const KNOWN_WORDS = new Set(
  [
    ...Object.values(context),
    ...Object.values(LABELS),
    ...Object.values(PLAIN_NAMES),
    COLOR_TAGS,
    MINUS_WORDS,
    NAMED_LEVELS.keys(),
    NOT_NAMES,
    VALUE_PREFIXES,
  ].flatMap((table) => Array.from(table)),
);

// Rules look past the end of a clause, so every question here takes undefined.

export const isIn = (word, ...tables) =>
  tables.some((table) => table.has(word?.key));

export const matches = (word, shape) => shape.test(word?.key ?? "");

export const isKnown = (word) => isIn(word, KNOWN_WORDS);

export const partLabelledBy = (word) =>
  PARTS.find((part) => isIn(word, LABELS[part]));

export const isColor = (word) => COLOR_TAGS.includes(word?.key);

export const isNumber = (word) => matches(word, /^\d+$/);

export const isDigit = (word) => matches(word, /^\d$/);

export const isEmoji = (word) => matches(word, /^\p{So}/u);

export const isFiller = (word) => isIn(word, context.LINKS, context.FILLERS);

/** "3" for "3rd". */
export const ordinalValue = (word) =>
  word?.key.match(/^(\d+)(st|nd|rd|th)$/)?.[1];

/** Looks like a value on a sign: 3, -2, 2.5, C, AA, F14, but not 3rd or 5pm. */
export function isShortCode(word) {
  if (matches(word, /^[a-z]$/)) return true;
  if (matches(word, /^[a-z]{2}$/)) return !isKnown(word);
  const hasUnit = context.UNITS.has(word?.key.replace(/^\d+/, ""));
  if (hasUnit || ordinalValue(word)) return false;
  return matches(word, /^(-|[a-z]{0,3})\d{1,4}(\.\d)?[a-z]{0,2}$/);
}

export const hasLevelShape = (word) =>
  LEVEL_SHAPES.some(([shape]) => shape.test(word?.key.toUpperCase() ?? ""));

/** A word in no table, so perhaps the name of a level, a section or a mall. */
export const isName = (word) =>
  matches(word, /^\p{L}/u) && !isKnown(word) && !isShortCode(word);

export const isCapitalized = (word) => /^[A-Z]/.test(word?.text ?? "");
