import { PARTS } from "../code";
import { isMarkedLevel } from "./bareCodes";
import { LABELS_OF_NAMES, LABELS_OF_TARIFFS } from "./tables/labels";
import { codeAfter, nameAt } from "./values";
import {
  isColor,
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
function looksBack(words, labelsLeft = PARTS.length) {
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
  return part === "level"
    ? { kind: "level", size, meanings: levelMeanings(value, gap) }
    : { kind: "labelled", size, meanings: [{ [part]: value }] };
}

function namePiece(label, firstWord, name) {
  const part = labelledPart(label);
  const named = { [part]: name.value };
  const size = name.size + 1;
  if (isColor(firstWord)) {
    const tag = { colorTag: firstWord.key };
    // On its own, "green space" is not a pillar.
    const kind = part === "pillar" ? "unlikelyName" : "colorName";
    const meanings = [{ ...named, ...tag }];
    return { kind, size, meanings, fallbacks: [tag, named] };
  }
  const kind = isIn(label, LABELS_OF_NAMES) ? "name" : "unlikelyName";
  return part !== "pillar" && { kind, size, meanings: [named] };
}

/** "row C", "bay no. 19" */
export function labelThenCode(words) {
  const [label, next] = words;
  const part = labelledPart(label);
  const code = part && codeAfter(words);
  if (!code) return null;
  if (isIn(label, LABELS_OF_TARIFFS) && /^\d{4,}$/.test(code.value))
    return null;
  return codePiece(part, code.value, 1 + code.size, next.gap);
}

/** "G zone". In "L1 section brown", the label is the name's. */
export function codeThenLabel([code, ...rest]) {
  const isArticle = code.text === "a";
  if (isArticle || !isShortCode(code) || !looksBack(rest)) return null;

  const part = labelledPart(rest[0]);
  const mayBeLevel = isMarkedLevel(code) || isDigit(code);
  if (mayBeLevel && part !== "level" && nameAt(rest.slice(1), part))
    return null;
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

/** "section Cat in the Hat", "level orange" */
export function labelThenName([label, ...rest]) {
  const part = labelledPart(label);
  const name = part && nameAt(rest, part);
  return name && namePiece(label, rest[0], name);
}

/** "macaw level", "yellow zone" */
export function nameThenLabel(words) {
  const size = words.findIndex(labelledPart);
  if (size < 1 || !looksBack(words.slice(size))) return null;

  const [label, ...rest] = words.slice(size);
  const part = labelledPart(label);
  const name = nameAt(words, part);
  if (name?.size !== size) return null;

  // In "Disneyland section Goofy", the name after the label is its value.
  const rival = nameAt(rest, part);
  const yields =
    rival &&
    !isColor(words[0]) &&
    !isColor(rest[0]) &&
    !looksBack(rest.slice(rival.size));
  return !yields && namePiece(label, words[0], name);
}
