// What a code may mean with no label beside it. Each row is a shape and then
// its meanings, likeliest first, where $& is the code and $1 and $2 are the
// shape's groups. The first row that fits is used.

const STAYS_IN_NOTE = {};
const LEVEL = { level: "$&" };
const SECTION = { section: "$&" };
const PILLAR = { pillar: "$&" };
const LEVEL_AND_SECTION = { level: "$1", section: "$2" };
const SECTION_AND_PILLAR = { section: "$1", pillar: "$2" };

/** Shapes that say by themselves that they are a level. */
export const LEVEL_SHAPES = [
  [/^-\d$/, LEVEL], // -2
  [/^L([01]?\d[A-Z]?)$/, { level: "$1" }], // L3
  [/^(B\d|[LU]?G|M)F$/, { level: "$1" }], // B2F
  [/^(1?\d)(F)$/, { level: "$1" }, LEVEL_AND_SECTION, LEVEL], // 3F
  [/^([LU]G\d?|LL\d)$/, LEVEL], // LG2
  [/^[BP]\d[A-Z]$/, LEVEL], // B2M
  [/^(B)(\d)$/, LEVEL, SECTION_AND_PILLAR, PILLAR], // B2
  [/^P(\d)$/, LEVEL, STAYS_IN_NOTE, { pillar: "$1" }], // P3
];

export const SHAPES = [
  ...LEVEL_SHAPES,
  [/^G$/, LEVEL, SECTION],
  [/^M$/, SECTION, LEVEL],
  [/^([A-Z])\1?$/, SECTION], // C, AA
  [/^[01]?\d$/, LEVEL, PILLAR, SECTION], // 3
  [/^\d\.5$/, LEVEL], // 2.5
  [/^(\d)([A-Z])$/, LEVEL, LEVEL_AND_SECTION, PILLAR, SECTION], // 4B
  [/^\d{2,4}[A-Z]?$/, PILLAR, SECTION], // 117
  [/^(T)([1-5])$/, STAYS_IN_NOTE, SECTION_AND_PILLAR], // an airport terminal
  [/^([A-Z]{1,2})(\d{1,3})$/, SECTION_AND_PILLAR, PILLAR, SECTION], // F14
];
