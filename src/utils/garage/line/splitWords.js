import { COLOR_TAGS } from "../code";
import { foldText } from "./foldText";
import { LABELS, NAMED_LEVELS, VALUE_PREFIXES } from "./tables/labels";
import {
  isEmoji,
  isIn,
  isShortCode,
  ordinalValue,
  partLabelledBy,
} from "./vocabulary";

// Strings, because Babel rewrites the source of a literal that has the u flag.
const LETTERS = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*`;
const MINUS_OR_CURRENCY = String.raw`(?<![a-z\d-])-(?=\d)|\p{Sc}`;
const INNER_MARK = String.raw`['&]|(?<=\d)[.:](?=\d)`; // I'm, M&S, 2.5, 5:30
const PLAIN_WORD = `(${MINUS_OR_CURRENCY})?${LETTERS}((${INNER_MARK})${LETTERS})*[%°]?`;
const INITIALS = String.raw`([a-z]\.){2,5}(?!\w)`;
const EMOJI = String.raw`\p{So}[\p{So}\p{Sk}\p{M}\p{Cf}]*`;
const WORD = new RegExp([INITIALS, PLAIN_WORD, EMOJI, "#"].join("|"), "giu");

const HARD_BREAK = /[,;!?()|•·\n、。،]/;
const SOFT_BREAK = /[.:]\s|\s[-/]|-\s/;

const KEYWORDS = [...Object.values(LABELS), NAMED_LEVELS.keys(), COLOR_TAGS]
  .flatMap((table) => Array.from(table))
  .sort((one, other) => other.length - one.length);
const KEYWORD = new RegExp(`(${KEYWORDS.join("|")})`, "i");
const LEVEL_SECTION_PILLAR = /^([blp]\d)([a-z])(\d{1,3})$/i;

function isCodeWord(text) {
  const word = { key: text.toLowerCase() };
  return KEYWORDS.includes(word.key) || isShortCode(word) || ordinalValue(word);
}

/** Splits "level3rowC" and "L3C42". Any other word comes back whole. */
function splitRunOn(text) {
  // Without a digit or an inner capital, "rows" would be row S.
  if (!/\d|[a-z][A-Z]/.test(text)) return [text];
  const texts =
    text.match(LEVEL_SECTION_PILLAR)?.slice(1) ??
    text.split(KEYWORD).filter(Boolean);
  return texts.every(isCodeWord) ? texts : [text];
}

function startsClause(word, previous) {
  if (!previous || isEmoji(previous) || isEmoji(word)) return true;
  // "lvl. 4" and "Level - 2" are each one clause.
  const awaitsValue =
    partLabelledBy(previous) || isIn(previous, VALUE_PREFIXES);
  return (
    HARD_BREAK.test(word.gap) || (!awaitsValue && SOFT_BREAK.test(word.gap))
  );
}

/**
 * The words of a line. Each has its folded `text`, the lower-case `key` that
 * tables are asked with, its `start` and `end` in the line, the `gap` of spaces
 * and punctuation before it, and whether it `startsClause`.
 */
export function splitWords(line) {
  const folded = foldText(line);
  const words = [];
  for (const match of folded.matchAll(WORD)) {
    let start = match.index;
    for (const text of splitRunOn(match[0])) {
      const previous = words.at(-1);
      const gap = folded.slice(previous?.end ?? 0, start);
      const end = start + text.length;
      const word = { text, key: text.toLowerCase(), start, end, gap };
      words.push({ ...word, startsClause: startsClause(word, previous) });
      start = end;
    }
  }
  return words;
}
