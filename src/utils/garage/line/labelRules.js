import { PARTS } from "../code";
import { LABELS, LOOSE_WORDS } from "./tables/labels";
import { PLAIN_NAMES, SIGN_NAMES } from "./tables/names";
import { CERTAIN, DOUBTFUL, LIKELY, POSSIBLE } from "./trust";
import { codeFor, levelInWords, nameFor, shortCode } from "./values";
import {
  isCapitalized,
  isColor,
  isDigit,
  isIn,
  ordinalValue,
  partLabelledBy,
} from "./vocabulary";

/** The piece for a value and the label beside it. */
const labelled = (label, { value, size }, trust) => ({
  trust: isIn(label, LOOSE_WORDS) ? Math.min(trust, LIKELY) : trust,
  size: size + 1,
  meanings: [{ [partLabelledBy(label)]: value }],
});

/**
 * Whether the words begin with a label whose value is the one before it. It is
 * when no code follows, or when that code is a later label's: "C row 42 pillar".
 */
function looksBack([label, ...rest], labelsLeft = PARTS.length) {
  const part = partLabelledBy(label);
  if (!part || labelsLeft === 0) return false;
  const code = codeFor(part, rest);
  return !code || looksBack(rest.slice(code.size), labelsLeft - 1);
}

/** "roof", "ground floor", "basement 2" */
function namedLevel(words) {
  const level = levelInWords(words);
  if (!level) return null;
  const [label, next] = words.slice(level.size);
  // In "rooftop level 7", the label is the number's.
  const hasLabel = isIn(label, LABELS.level) && !isDigit(next);
  const size = level.size + (hasLabel ? 1 : 0);
  const trustAlone = isIn(words[0], LOOSE_WORDS) ? POSSIBLE : LIKELY;
  const trust = size > 1 ? CERTAIN : trustAlone;
  return { trust, size, meanings: [{ level: level.value }] };
}

/** "third floor", "2nd row". In "2nd row from the door" it only counts rows. */
function ordinalThenLabel([ordinal, label, next]) {
  const value = ordinalValue(ordinal);
  const part = partLabelledBy(label);
  const isSection = part === "section" && (!next || partLabelledBy(next));
  if (!value || (part !== "level" && !isSection)) return null;
  return labelled(label, { value, size: 1 }, CERTAIN);
}

/** "G zone". In "L1 section brown", the label is the name's. */
function codeThenLabel(words) {
  const [, label, ...rest] = words;
  const code = shortCode(words);
  if (!code || !looksBack([label, ...rest])) return null;
  return !nameFor(partLabelledBy(label), rest) && labelled(label, code, LIKELY);
}

/** "level 4B" may be level 4, section B, and "Level - 2" may be -2. */
function otherLevels(value, gap) {
  const [, level, section] = value.match(/^(\d+)([A-Z])$/) ?? [];
  if (section) return [{ level, section }];
  return /^ ?- ?[1-9]$/.test(gap + value) ? [{ level: `-${value}` }] : [];
}

/** "row C", "bay no. 19" */
function labelThenCode([label, ...rest]) {
  const part = partLabelledBy(label);
  const code = part && codeFor(part, rest);
  if (!code) return null;
  const piece = labelled(label, code, CERTAIN);
  const others = part === "level" ? otherLevels(code.value, rest[0].gap) : [];
  return { ...piece, meanings: [...piece.meanings, ...others] };
}

/** The piece for the name that the words begin with, and its label. */
function labelledName(label, words) {
  const part = partLabelledBy(label);
  const name = part && nameFor(part, words);
  if (!name) return null;

  const [first] = words;
  if (isColor(first)) {
    const tag = { colorTag: first.key };
    const meanings = [{ [part]: name.value, ...tag }];
    return { trust: LIKELY, size: 2, meanings, fallbacks: [tag] };
  }
  // Keyboards capitalize the first word of a line by themselves.
  const standsOut = (word) => word.start > 0 && isCapitalized(word);
  const isOnSigns = (word) => isIn(word, SIGN_NAMES, PLAIN_NAMES[part]);
  const isLikely =
    words.slice(0, name.size).some(isOnSigns) ||
    (standsOut(first) && !standsOut(label));
  return labelled(label, name, isLikely ? LIKELY : DOUBTFUL);
}

/** "macaw level", "yellow zone" */
function nameThenLabel(words) {
  const labelAt = words.findIndex(partLabelledBy);
  if (labelAt < 1 || !looksBack(words.slice(labelAt))) return null;
  const piece = labelledName(words[labelAt], words);
  return piece?.size === labelAt + 1 && piece;
}

/** "section Cat in the Hat", "level orange" */
const labelThenName = ([label, ...rest]) => labelledName(label, rest);

/** The first rule to match at a word wins, so the more specific come first. */
export const LABEL_RULES = [
  namedLevel,
  ordinalThenLabel,
  codeThenLabel,
  labelThenCode,
  nameThenLabel,
  labelThenName,
];
