import { wordMap, wordSet } from "./wordSet";

/** The words that say which part a value belongs to. */
export const LABELS = {
  level: wordSet("level, lvl, lev, lv, floor, flr, fl, deck, storey"),
  section: wordSet("section, sect, sec, sector, row, aisle, zone, area"),
  pillar: wordSet(`
    pillar, pil, column, col, pole, post, bay, space, sp, spot, stall, slot, #,
    parking bay, parking space, parking spot, parking stall, parking slot
  `),
};

/** Labels that signs pair with a name: "macaw level", but not "Savile Row". */
export const LABELS_OF_NAMES = wordSet(
  "level, lvl, floor, deck, section, sec, sector, zone",
);

/** Labels and values that are as often plain speech: "post 2 letters". */
export const ALSO_PLAIN_SPEECH = wordSet("post, spot, area, #, ground, a, i");

/** Level labels that mean the whole garage when the line has another one. */
export const LABELS_OF_GARAGES = wordSet("deck");

/** Labels whose long numbers are for paying: "zone 80123". */
export const LABELS_OF_TARIFFS = wordSet("zone, area");

/** May stand between a label and its value: "bay no. 19". */
export const VALUE_PREFIXES = wordSet("number, num, no, nr, letter, #");

export const COLOR_LABELS = wordSet("color, colour, tag");

/** Levels that need no label, and what the sign shows for them. */
export const NAMED_LEVELS = wordMap({
  basement: "B",
  bsmt: "B",
  gnd: "G",
  ground: "G",
  "lower ground": "LG",
  mezz: "M",
  mezzanine: "M",
  roof: "Roof",
  "roof top": "Roof",
  rooftop: "Roof",
  "upper ground": "UG",
});

/** Those of which a garage can have several: "basement 2" is B2. */
export const NUMBERED_LEVELS = new Set(["B", "LG", "M", "UG"]);

/** Tell a level from another of its number: "lower level 2". */
export const LEVEL_QUALIFIERS = wordSet("lower, upper, sub");

/** Common words that are names beside this part's label: "top floor". */
export const PLAIN_NAMES = {
  level: wordSet(
    "top, bottom, upper, lower, middle, main, street, lobby, plaza, concourse",
  ),
  section: wordSet("north, south, east, west, central"),
  pillar: new Set(),
};

/** Stay in lower case inside a name: "Cat in the Hat". */
export const NAME_JOINERS = wordSet("and, n, of, in, the");
