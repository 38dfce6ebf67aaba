import { COLOR_TAGS } from "../code";
import { LABELS, NAMED_LEVELS } from "./tables/labels";
import { isShortCode, labelledPart, ordinalValue } from "./vocabulary";

const KEYWORDS = [...Object.values(LABELS), NAMED_LEVELS.keys(), COLOR_TAGS]
  .flatMap((table) => Array.from(table))
  .sort((one, other) => other.length - one.length);

const AT_KEYWORDS = new RegExp(`(${KEYWORDS.join("|")})`, "i");
/** Any letter but the x of "4x4". */
const LEVEL_SECTION_PILLAR = /^([blp-]?\d{1,2})([a-wyz])(\d{1,3})$/i;

function isCodeWord(text) {
  const word = { key: text.toLowerCase() };
  return KEYWORDS.includes(word.key) || isShortCode(word) || ordinalValue(word);
}

/** Splits "level3rowC" and "L3C42". Any other word comes back whole. */
export function splitRunOn(text, previousWord) {
  const isOneValue = labelledPart(previousWord) && text === text.toUpperCase();
  // Without a digit or an inner capital, "rows" would be row S.
  const hasSeam = /\d|[a-z][A-Z]/.test(text);
  if (isOneValue || !hasSeam) return [text];

  const pieces =
    text.match(LEVEL_SECTION_PILLAR)?.slice(1) ??
    text.split(AT_KEYWORDS).filter(Boolean);
  return pieces.every(isCodeWord) ? pieces : [text];
}
