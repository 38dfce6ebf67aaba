import { wordSet } from "./wordSet";

/** The words that say which part a value belongs to. */
export const LABELS = {
  level: wordSet("level, lvl, lev, lv, floor, flr, fl, deck, storey"),
  section: wordSet("section, sect, sec, sector, row, aisle, zone, area"),
  pillar: wordSet(`
    pillar, pil, column, col, pole, post, bay, space, sp, spot, stall, slot, #,
    parking bay, parking space, parking spot
  `),
};

/** May stand between a label and its value: "bay no. 19". */
export const VALUE_PREFIXES = wordSet("number, num, no, nr, letter, #");

/** Levels that need no label, and what the sign shows for them. */
export const NAMED_LEVELS = new Map([
  ["basement", "B"],
  ["ground", "G"],
  ["lower ground", "LG"],
  ["upper ground", "UG"],
  ["mezz", "M"],
  ["mezzanine", "M"],
  ["roof", "Roof"],
  ["roof top", "Roof"],
  ["rooftop", "Roof"],
]);

/** Levels that come in numbers, and what goes before it: "basement 2" is B2. */
export const NUMBERED_LEVELS = new Map([
  ["basement", "B"],
  ["lower ground", "LG"],
  ["upper ground", "UG"],
  ["mezzanine", "M"],
  ["lower", "Lower "],
  ["upper", "Upper "],
]);

/** Those of the words above that often mean something else: "post 2 letters". */
export const LOOSE_WORDS = wordSet("post, spot, area, deck, #, ground");
