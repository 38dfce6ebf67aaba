// What each pad of keys shows. A key's `name` is what a screen reader calls it.

const LEVEL_KINDS = [
  { pad: "plain", prefix: "", label: "1…", name: "Plain levels" },
  { pad: "basement", prefix: "B", label: "B…", name: "B levels" },
  { pad: "parking", prefix: "P", label: "P…", name: "P levels" },
  { pad: "minus", prefix: "-", label: "-1…", name: "Minus levels" },
];

const FLOORS = [..."123456789"];

/** Fills the part and moves on. */
export const choiceKey = (value) => ({ action: "choose", label: value, value });
/** Adds a character and waits. */
const characterKey = (value) => ({ action: "append", label: value, value });
const padKey = ({ pad, label, name }) => ({ action: "show", pad, label, name });

const DIGITS_KEY = padKey({ pad: "digits", label: "123", name: "Digits" });
const LETTERS_KEY = padKey({ pad: "letters", label: "ABC", name: "Letters" });
const CLEAR_KEY = { action: "erase", label: "Clear" };
const BACKSPACE_KEY = {
  action: "erase",
  icon: "backspace-outline",
  name: "Backspace",
};
const KEYBOARD_KEY = {
  action: "show",
  pad: "keyboard",
  icon: "keyboard-outline",
  name: "Keyboard",
};
export const USUAL_PAD_KEY = { action: "show", pad: null, name: "Keys" };
export const NEXT_KEY = { action: "next", label: "Next" };

function inRows(keys, width) {
  const rows = [];
  for (let start = 0; start < keys.length; start += width) {
    rows.push(keys.slice(start, start + width));
  }
  return rows;
}

const levelsOf = ({ prefix }) => [
  "G",
  ...FLOORS.map((floor) => prefix + floor),
  "Roof",
];

function levelKeys(pad) {
  const shown = LEVEL_KINDS.find((kind) => kind.pad === pad);
  return [
    ...levelsOf(shown).map(choiceKey),
    { ...DIGITS_KEY, label: "More", name: "More levels" },
    ...LEVEL_KINDS.filter((kind) => kind !== shown).map(padKey),
  ];
}

const SECTION_KEYS = [
  ...[..."ABCDEFGHIJKLM"].map(choiceKey),
  { ...LETTERS_KEY, label: "More", name: "More letters" },
  DIGITS_KEY,
];
const LETTER_KEYS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"].map(characterKey);
const DIGIT_ROWS = inRows([..."1234567890"].map(characterKey), 5);

/** The rows of keys for a cursor. `levelPad` is the garage's kind of level. */
export function keyRows(cursor, levelPad) {
  const openingPads = {
    level: levelPad,
    section: "sections",
    pillar: "digits",
  };
  const pad = cursor.pad ?? openingPads[cursor.part];
  const controls = [
    cursor.isMidValue ? BACKSPACE_KEY : CLEAR_KEY,
    KEYBOARD_KEY,
    { ...NEXT_KEY, isDisabled: cursor.part === "pillar" },
  ];

  switch (pad) {
    case "digits":
      return [...DIGIT_ROWS, [{ ...LETTERS_KEY, span: 3 }, ...controls]];
    case "letters":
      return inRows([...LETTER_KEYS, DIGITS_KEY, ...controls], 6);
    case "sections":
      return inRows([...SECTION_KEYS, ...controls], 6);
    default:
      return inRows([...levelKeys(pad), ...controls], 6);
  }
}

/** The pad for levels like this one. G, Roof and names belong to none. */
export function padForLevel(level) {
  const prefix = /^(\D*)\d/.exec(level)?.[1];
  return LEVEL_KINDS.find((kind) => kind.prefix === prefix)?.pad;
}

export const isOnLevelPad = (level, pad) =>
  levelKeys(pad).some((key) => key.value === level);
