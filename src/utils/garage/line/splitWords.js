import { foldText } from "./foldText";
import { splitRunOn } from "./splitRunOn";
import { VALUE_PREFIXES } from "./tables/labels";
import { isIn, isSymbol, labelledPart } from "./vocabulary";

const LETTERS = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*`;
const MINUS = String.raw`(?<![a-z\d-])-(?=\d)`;
const CURRENCY = String.raw`\p{Sc}`;
/** Keeps "I'm", "M&S", "2.5" and "5:30" whole. */
const INNER_MARK = String.raw`['&]|(?<=\d)[.:](?=\d)`;
const INITIALS = String.raw`(?:[a-z]\.){2,5}(?!\w)`;
/** Emoji, with the joiners and tags that hold them together. */
const SYMBOLS = String.raw`[\p{So}\p{Sc}][\p{So}\p{Sk}\p{M}\p{Cf}]*`;

const PLAIN_WORD = `(?:${MINUS}|${CURRENCY})?${LETTERS}(?:(?:${INNER_MARK})${LETTERS})*[%°]?`;
const WORD = new RegExp([INITIALS, PLAIN_WORD, SYMBOLS, "#"].join("|"), "giu");

const HARD_BREAK = /[,;!?()|•·\n、。،]/;
const SOFT_BREAK = /[.:]\s|\s[-/]|-\s/;

function findWords(text) {
  const words = [];
  for (const match of text.matchAll(WORD)) {
    let start = match.index;
    for (const piece of splitRunOn(match[0], words.at(-1))) {
      const end = start + piece.length;
      const gap = text.slice(words.at(-1)?.end ?? 0, start);
      words.push({ text: piece, key: piece.toLowerCase(), start, end, gap });
      start = end;
    }
  }
  return words;
}

function startsClause(word, previous) {
  if (!previous || isSymbol(previous) || isSymbol(word)) return true;
  // "lvl. 4", "Level - 2" and a dictated "Level, three" are each one clause.
  if (labelledPart(previous) && previous.startsClause) return false;
  if (labelledPart(previous) || isIn(previous, VALUE_PREFIXES)) {
    return HARD_BREAK.test(word.gap);
  }
  return HARD_BREAK.test(word.gap) || SOFT_BREAK.test(word.gap);
}

/**
 * The words of a line. Each has its folded `text`, the lower-case `key` that
 * tables are asked with, its `start` and `end` in the line, the `gap` of spaces
 * and punctuation before it, and whether it `startsClause`.
 */
export function splitWords(line) {
  const words = [];
  for (const word of findWords(foldText(line))) {
    words.push({ ...word, startsClause: startsClause(word, words.at(-1)) });
  }
  return words;
}
