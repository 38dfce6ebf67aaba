import { joinFilled } from "../../text";
import { fitsLimit, LIMITS } from "../code";
import { clauseBefore, dropLastWhile } from "./scan";
import { LINKS } from "./tables/context";
import { isFiller, isIn } from "./vocabulary";

/** Ends a note that did not fit. */
export const CUT_MARK = "[…]";

const PAIRS = ["()", "[]", '""', "“”"];

/** The words as typed, with the bracket or quote that completes a pair. */
function quote(line, words) {
  if (words.length === 0) return "";
  let { start } = words[0];
  let { end } = words.at(-1);
  const inner = line.slice(start, end);
  for (const [open, close] of PAIRS) {
    if (line[start - 1] === open && inner.includes(close)) start -= 1;
    if (line[end] === close && inner.includes(open)) end += 1;
  }
  return line.slice(start, end);
}

/** The words between two pieces, less those that lead up to the second. */
function leftovers(words, from, to) {
  const between = words.slice(from, to);
  if (between.every(isFiller)) return [];
  if (to === words.length) return between;

  const leadIn = clauseBefore(words, to);
  const kept = leadIn.every(isFiller)
    ? []
    : dropLastWhile(leadIn, (word) => isIn(word, LINKS));
  return words.slice(from, to - leadIn.length + kept.length);
}

/** What the pieces leave of the line, as typed, with a comma for each gap. */
export function writeNote(line, words, usedPieces) {
  if (words.length === 0) return "";
  const taken = usedPieces
    .filter((piece) => !piece.staysInNote)
    .sort((one, other) => one.from - other.from);
  if (taken.length === 0) return line.trim();

  const starts = [0, ...taken.map((piece) => piece.to)];
  const stretches = starts.map((start, index) =>
    leftovers(words, start, taken[index]?.from ?? words.length),
  );
  return joinFilled(
    stretches.map((stretch) => quote(line, stretch)),
    ", ",
  );
}

/** Cuts a long note after a whole word, and so never inside a character. */
export function cutNote(note) {
  if (fitsLimit("note", note)) return note;
  const room = LIMITS.note - CUT_MARK.length;
  return note.slice(0, note.lastIndexOf(" ", room - 1) + 1) + CUT_MARK;
}
