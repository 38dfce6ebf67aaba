import { fillParts } from "./line/fillParts";
import { findPieces } from "./line/findPieces";
import { joinPhrases } from "./line/joinPhrases";
import { keepTrusted } from "./line/keepTrusted";
import { readOwnWording } from "./line/readOwnWording";
import { splitWords } from "./line/splitWords";
import { cutNote, writeNote } from "./line/writeNote";
import { speakCode } from "./wordCode";

export { CUT_MARK } from "./line/writeNote";

const MOST_READINGS = 4;

/** iOS leaves this in the box while dictation is being worked out. */
const DICTATION_PLACEHOLDER = /\ufffc/g;

function readFreeWording(line) {
  const words = joinPhrases(splitWords(line));
  const pieces = keepTrusted(findPieces(words), words);
  return fillParts(pieces).map(({ code, used }) => {
    const note = cutNote(writeNote(line, words, used));
    return note ? { ...code, note } : { ...code };
  });
}

function withoutRepeats(readings) {
  const codes = readings.map(speakCode);
  return readings.filter((_, index) => codes.indexOf(codes[index]) === index);
}

/**
 * Reads a typed or dictated line. Returns one to four readings, likeliest
 * first, each with those of level, section, pillar, colorTag and note that it
 * fills. See docs/garage-lines.md.
 */
export function readGarageLine(text) {
  const line = text.replace(DICTATION_PLACEHOLDER, " ");
  const readings = [...readOwnWording(line), ...readFreeWording(line)];
  return withoutRepeats(readings).slice(0, MOST_READINGS);
}
