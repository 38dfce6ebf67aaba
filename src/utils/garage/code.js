import { countCharacters } from "../text";

/** The parts of a garage code, in the order that a sign shows them. */
export const PARTS = ["level", "section", "pillar"];

export const PART_NAMES = {
  level: "Level",
  section: "Section",
  pillar: "Pillar",
};

export const COLOR_TAGS = [
  "red",
  "orange",
  "yellow",
  "green",
  "blue",
  "purple",
  "pink",
  "brown",
];

/** The most characters that each text may have. */
export const LIMITS = {
  level: 20,
  section: 20,
  pillar: 20,
  note: 200,
  line: 300,
};

export const fitsLimit = (name, text) => countCharacters(text) <= LIMITS[name];

export const filledParts = (code) => PARTS.filter((part) => code[part]);

export const hasCode = (code) => PARTS.some((part) => code[part]);
