import { LABEL_RULES } from "./labelRules";
import { scan } from "./scan";
import { GARAGES, LANDMARKS } from "./tables/context";
import { SHAPES } from "./tables/shapes";
import { LIKELY, POSSIBLE } from "./trust";
import { shortCode, spacedLevel } from "./values";
import { hasLevelShape, isColor, isIn, isName } from "./vocabulary";

/** "blue" and "red car park" set the tag. "red van" and "blue door" do not. */
function color([word, next]) {
  if (!isColor(word) || isName(next) || isIn(next, LANDMARKS)) return null;
  const meanings = [{ colorTag: word.key }];
  return isIn(next, GARAGES)
    ? { trust: LIKELY, size: 2, meanings, staysInNote: true }
    : { trust: POSSIBLE, size: 1, meanings };
}

/** "L3", "B 2", "C", "42" */
function bareCode(words) {
  const code = spacedLevel(words) || shortCode(words);
  const row = code && SHAPES.find(([shape]) => shape.test(code.value));
  if (!row) return null;

  const [shape, ...templates] = row;
  const fill = ([part, pattern]) => [part, code.value.replace(shape, pattern)];
  const meanings = templates.map((template) =>
    Object.fromEntries(Object.entries(template).map(fill)),
  );
  const trust = hasLevelShape({ key: code.value }) ? LIKELY : POSSIBLE;
  return { trust, size: code.size, meanings, isBare: true };
}

/**
 * Every stretch of words that could be part of a code. A piece has its `trust`,
 * the words that it spans (`from`, `to`), its `meanings`, likeliest first, and
 * perhaps `fallbacks` for when other pieces have taken those.
 */
export const findPieces = (words) =>
  scan(words, [...LABEL_RULES, color, bareCode]);
