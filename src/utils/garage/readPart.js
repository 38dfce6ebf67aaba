import { foldText } from "./line/foldText";
import { joinPhrases } from "./line/joinPhrases";
import { dropLastWhile, takeWhile } from "./line/scan";
import { splitWords } from "./line/splitWords";
import { LABELS } from "./line/tables/labels";
import { codeFor } from "./line/values";
import { isIn, isShortCode, matches, ordinalValue } from "./line/vocabulary";

/** "3rd floor" is level 3 and "ground" is G, as they are in a line. */
function readValue(part, typed, words) {
  const isLabel = (word) => isIn(word, LABELS[part]);
  const rest = dropLastWhile(
    words.slice(takeWhile(words, isLabel).length),
    isLabel,
  );
  if (rest.length === 0) return "";

  const code = codeFor(part, rest);
  if (code?.size === rest.length) return code.value;
  if (rest.length === 1 && ordinalValue(rest[0])) return ordinalValue(rest[0]);

  // Pillars have no names, so "Post Office" is not post "Office".
  if (part === "pillar" && !words.some(({ key }) => key === part)) return typed;

  const start = isLabel(words[0]) ? rest[0].start : 0;
  const end = isLabel(words.at(-1)) ? rest.at(-1).end : typed.length;
  return typed.slice(start, end);
}

/** In its own box, "at" is row AT, and "f-14" is one code. */
function upperCaseCode(text) {
  const word = { key: foldText(text).toLowerCase() };
  const isCode =
    isShortCode(word) || matches(word, /^([a-z]{2}|[a-z]{1,2}-\d+)$/);
  return isCode ? word.key.toUpperCase() : text;
}

/**
 * The value to store for text typed into one part's own box. It is never cut,
 * so the caller checks the limit.
 */
export function readPart(part, text) {
  const typed = text.replace(/[\s\ufffc]+/g, " ").trim();
  const words = joinPhrases(splitWords(typed));
  // A mark with no label beside it belongs to the value, as in "+1".
  const isAllWords = words[0]?.start === 0 && words.at(-1).end === typed.length;
  const hasLabel = words.some((word) => isIn(word, LABELS[part]));
  const value = upperCaseCode(
    isAllWords || hasLabel ? readValue(part, typed, words) : typed,
  );
  // The L of "L3" is the label too.
  return part === "level" ? value.replace(/^L(?=\d)/, "") : value;
}
