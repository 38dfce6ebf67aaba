import { isShortCode, matches } from "./vocabulary";

/** The meaning of a word that fills no part and stays in the note. */
const NOTE = {};

const asLevel = (level) => ({ level });
const asSection = (section) => ({ section });
const asPillar = (pillar) => ({ pillar });

// Each row is a shape and what it may mean, likeliest first. The function gets
// the whole code and then the shape's groups. The first row that fits is used.

/** Shapes that say by themselves that they are a level. */
const MARKED_LEVELS = [
  [/^-\d$/, (code) => [asLevel(code)]],
  [/^L(0?\d[A-Z]?|\d\.\d)$/, (_, level) => [{ level }]],
  [/^L(1\d)$/, (_, level) => [{ level }, { section: "L", pillar: level }]],
  [/^(B\d|[LU]?G|M)F$/, (_, level) => [{ level }]],
  [/^(LG|UG|LL|LB)\d$|^[LU]G$/, (code) => [asLevel(code)]],
  [/^[BP]\d[A-Z]$/, (code) => [asLevel(code)]],
  [/^P(\d)$/, (code, pillar) => [asLevel(code), NOTE, { pillar }]],
  [
    /^B(\d)$/,
    (code, pillar) => [asLevel(code), { section: "B", pillar }, asPillar(code)],
  ],
  [
    /^(1?\d)F$/,
    (code, level) => [{ level }, { level, section: "F" }, asLevel(code)],
  ],
];

const OTHER_CODES = [
  [/^G$/, (code) => [asLevel(code), asSection(code)]],
  [/^M$/, (code) => [asSection(code), asLevel(code)]],
  [/^[A-Z]{1,2}$/, (code) => [asSection(code)]],
  [/^[01]?\d$/, (code) => [asLevel(code), asPillar(code), asSection(code)]],
  [/^\d\.5$/, (code) => [asLevel(code)]],
  [/^\d\d$/, (code) => [asPillar(code), asSection(code)]],
  [/^\d{3,4}$/, (code) => [asPillar(code)]],
  // T1 to T5 are airport terminals more often than they are pillars.
  [/^T([1-5])$/, (_, pillar) => [NOTE, { section: "T", pillar }]],
  [
    /^F(\d)$/,
    (code, pillar) => [
      { section: "F", pillar },
      asPillar(code),
      asLevel(pillar),
    ],
  ],
  [
    /^([A-Z]{1,2})(\d{1,3})$/,
    (code, section, pillar) => [
      { section, pillar },
      asPillar(code),
      asSection(code),
    ],
  ],
  [
    /^(\d)([A-Z])$/,
    (code, level, section) => [
      asLevel(code),
      { level, section },
      asPillar(code),
      asSection(code),
    ],
  ],
  [/^\d{2,3}[A-Z]$/, (code) => [asPillar(code), asSection(code)]],
];

const SHAPES = [...MARKED_LEVELS, ...OTHER_CODES];

/** L3, B2, P1, 3F, -2, LG and the like. */
export const isMarkedLevel = (word) =>
  Boolean(word) &&
  MARKED_LEVELS.some(([shape]) => shape.test(word.key.toUpperCase()));

/** What a word may mean with no label beside it, or null if it is no code. */
export function bareMeanings(word) {
  if (!isShortCode(word) && !isMarkedLevel(word)) return null;
  const code = word.key.toUpperCase();
  const [shape, meanings] = SHAPES.find(([each]) => each.test(code)) ?? [];
  return shape ? meanings(...code.match(shape)) : null;
}

/** A40, M25, I95 */
export const looksLikeRoad = (word) => matches(word, /^[aim]\d+$/);
