import { PARTS } from "../code";
import { isMarkedLevel } from "./bareCodes";
import { ALSO_PLAIN_SPEECH, LABELS_OF_TARIFFS } from "./tables/labels";
import { codeAfter } from "./codeAfter";
import { nameAt } from "./nameAt";
import {
  isDigit,
  isIn,
  isShortCode,
  labelledPart,
  ordinalValue,
} from "./vocabulary";

/**
 * Whether a label's value is the one before it. It is when none follows, or
 * when the one that follows is a later label's: "C row 42 pillar".
 */
export function looksBack(words, labelsLeft = PARTS.length) {
  if (!labelledPart(words[0]) || labelsLeft === 0) return false;
  const code = codeAfter(words);
  return !code || looksBack(words.slice(1 + code.size), labelsLeft - 1);
}

/** "level 4B" may be level 4, section B, and "Level - 2" may be -2. */
function levelMeanings(level, gap) {
  const [, number, section] = level.match(/^(\d+)([A-Z])$/) ?? [];
  if (section) return [{ level }, { level: number, section }];
  const mayBeMinus = gap.trim() === "-" && /^[1-9]$/.test(level);
  return mayBeMinus ? [{ level }, { level: `-${level}` }] : [{ level }];
}

function codePiece(part, value, size, gap = "") {
  const meanings =
    part === "level" ? levelMeanings(value, gap) : [{ [part]: value }];
  return { kind: "labelled", size, meanings };
}

/** "row C", "bay no. 19" */
export function labelThenCode(words) {
  const [label, next] = words;
  const part = labelledPart(label);
  const code = part && codeAfter(words);
  if (!code) return null;
  if (isIn(label, LABELS_OF_TARIFFS) && /^\d{4,}$/.test(code.value)) {
    return null;
  }

  const piece = codePiece(part, code.value, 1 + code.size, next.gap);
  // "post 2 letters", "row a boat"
  const mayBeSpeech =
    isIn(label, ALSO_PLAIN_SPEECH) || isIn(next, ALSO_PLAIN_SPEECH);
  return mayBeSpeech ? { ...piece, kind: "looselyLabelled" } : piece;
}

/** "G zone". In "L1 section brown", the label is the name's. */
export function codeThenLabel([code, ...rest]) {
  const isArticle = code.text === "a";
  if (isArticle || !isShortCode(code) || !looksBack(rest)) return null;

  const part = labelledPart(rest[0]);
  const mayBeLevel = isMarkedLevel(code) || isDigit(code);
  if (mayBeLevel && part !== "level" && nameAt(rest.slice(1), part)) {
    return null;
  }
  const piece = codePiece(part, code.key.toUpperCase(), 2);
  return { ...piece, kind: "labelledLast" };
}

/** "third floor", "2nd row". In "2nd row from the door" it only counts rows. */
export function ordinalThenLabel([ordinal, label, next]) {
  const value = ordinalValue(ordinal);
  const part = labelledPart(label);
  const namesSection = part === "section" && (!next || labelledPart(next));
  return (
    value && (part === "level" || namesSection) && codePiece(part, value, 2)
  );
}
