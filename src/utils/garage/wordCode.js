import { joinFilled } from "../text";
import { filledParts, PART_NAMES, PARTS } from "./code";

const WRITTEN_NAMES = { ...PART_NAMES, section: "Sec" };

/** "Level 3 • Sec C • Pillar 42", less its empty parts. */
export function wordCode(code, separator = " • ") {
  return filledParts(code)
    .map((part) => `${WRITTEN_NAMES[part]} ${code[part]}`)
    .join(separator);
}

/** "level 3, section C, pillar 42, blue", to stand inside a sentence. */
export function speakCode(code) {
  const parts = filledParts(code).map((part) => `${part} ${code[part]}`);
  return joinFilled([...parts, code.colorTag], ", ");
}

/** "3 • C • 42" for a whole code. Any other needs its parts named. */
export function abbreviateCode(code) {
  const values = PARTS.map((part) => code[part]);
  return values.every(Boolean) ? joinFilled(values) : wordCode(code);
}
