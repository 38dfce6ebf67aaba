import { foldText } from "./line/foldText";
import { dropLastWhile, takeWhile } from "./line/scan";
import { splitWords } from "./line/splitWords";
import { LABELS, NAMED_LEVELS, VALUE_PREFIXES } from "./line/tables/labels";
import { CARDINALS } from "./line/tables/numbers";
import { isIn, isShortCode, matches, ordinalValue } from "./line/vocabulary";

/** The text less the part's label at either end. */
function dropLabels(part, text) {
  const isLabel = (word) => isIn(word, LABELS[part]);
  const words = splitWords(text);
  if (!isLabel(words[0]) && !isLabel(words.at(-1))) return text;

  const leading = takeWhile(words, isLabel).length;
  const hasPrefix =
    isIn(words[leading], VALUE_PREFIXES) && isShortCode(words[leading + 1]);
  const value = dropLastWhile(
    words.slice(leading + (hasPrefix ? 1 : 0)),
    isLabel,
  );
  if (value.length === 0) return "";

  const start = value[0] === words[0] ? 0 : value[0].start;
  const end = value.at(-1) === words.at(-1) ? text.length : value.at(-1).end;
  return text.slice(start, end);
}

/** "3rd floor" is level 3 and "ground floor" is G, as they are in a line. */
const labelledValue = (part, word) =>
  ordinalValue(word) ??
  CARDINALS.get(word.key)?.toString() ??
  (part === "level" && NAMED_LEVELS.get(word.key));

/** In its own box, "at" is row AT, and "f-14" is one code. */
const isCode = (word) =>
  isShortCode(word) || matches(word, /^([a-z]{2}|[a-z]{1,2}-\d+|\d+-[a-z])$/);

/**
 * The value to store for text typed into one part's own box. It is never cut,
 * so the caller checks the limit.
 */
export function readPart(part, text) {
  const typed = text.replace(/[\s\ufffc]+/g, " ").trim();
  const value = dropLabels(part, typed);
  const word = { key: foldText(value).toLowerCase() };

  const labelled = value !== typed && labelledValue(part, word);
  if (labelled) return labelled;
  if (!isCode(word)) return value;

  const code = word.key.toUpperCase();
  // The L of "L3" is the label too.
  return part === "level" ? code.replace(/^L(?=\d)/, "") : code;
}
