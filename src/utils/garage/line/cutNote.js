import { LIMITS } from "../code";

/** Ends a note that did not fit. */
export const CUT_MARK = "[…]";

const ENDING = ` ${CUT_MARK}`;
const ROOM = LIMITS.note - ENDING.length;

// Hermes has no Intl.Segmenter, so these spell out what is drawn as one.
const FLAG = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}`;
const ATTACHMENTS = [
  String.raw`\p{M}`, // accents, vowel signs and emoji styles
  String.raw`[\u{1f3fb}-\u{1f3ff}]`, // skin tones
  String.raw`[\u{e0020}-\u{e007f}]`, // the tags of regional flags
  String.raw`[\u1160-\u11ff]`, // the rest of a Hangul syllable
  String.raw`\u200d[^]?`, // a joiner and what it joins
];
const ATTACHMENT = ATTACHMENTS.join("|");
const CHARACTER = new RegExp(`(?:${FLAG}|[^])(?:${ATTACHMENT})*`, "gu");

function charactersThatFit(note) {
  let kept = "";
  for (const [character] of note.matchAll(CHARACTER)) {
    if (kept.length + character.length > ROOM) break;
    kept += character;
  }
  return kept;
}

/** Cuts a long note after a word, or after a character if it has no spaces. */
export function cutNote(note) {
  if (note.length <= LIMITS.note) return note;
  const lastSpace = note.slice(0, ROOM + 1).search(/\s\S*$/);
  const kept =
    lastSpace > 0 ? note.slice(0, lastSpace) : charactersThatFit(note);
  return (kept.trimEnd() + ENDING).trimStart();
}
