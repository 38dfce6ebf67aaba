import { PART_NAMES, PARTS } from "./code";

/**
 * Where the keys are writing. A null `pad` is the part's usual one. Until
 * `isMidValue`, the next key replaces what the part holds.
 */
export const cursorAt = (part) => ({ part, pad: null, isMidValue: false });

const cursorAfter = ({ part }) =>
  cursorAt(PARTS[PARTS.indexOf(part) + 1] ?? part);

/** A value carries on between digits and letters, as in F14. */
function cursorOnPad(cursor, pad) {
  const carriesOn = pad === "digits" || pad === "letters";
  return { ...cursor, pad, isMidValue: cursor.isMidValue && carriesOn };
}

/** Returns the part's value and the cursor after a key is pressed. */
export function pressKey(key, value, cursor) {
  const kept = cursor.isMidValue ? value : "";

  switch (key.action) {
    case "choose":
      return { value: key.value, cursor: cursorAfter(cursor) };
    case "append":
      return {
        value: kept + key.value,
        cursor: { ...cursor, isMidValue: true },
      };
    case "erase":
      return { value: kept.slice(0, -1), cursor };
    case "show":
      return { value, cursor: cursorOnPad(cursor, key.pad) };
    case "next":
      return { value, cursor: cursorAfter(cursor) };
  }
}

/** "Level 3. Next, section.", for a screen reader. */
export function speakKeyResult(key, part, { value, cursor }) {
  if (key.action === "show") return `${key.name} shown.`;
  const result = `${PART_NAMES[part]} ${value || "empty"}.`;
  return cursor.part === part ? result : `${result} Next, ${cursor.part}.`;
}
