import { cutNote } from "./line/cutNote";
import { fillParts } from "./line/fillParts";
import { findPieces } from "./line/findPieces";
import { joinNumbers } from "./line/joinNumbers";
import { joinPhrases } from "./line/joinPhrases";
import { keepTrusted } from "./line/keepTrusted";
import { splitWords } from "./line/splitWords";
import { writeNote } from "./line/writeNote";
import { speakCode } from "./wordCode";

export { CUT_MARK } from "./line/cutNote";

const MOST_READINGS = 4;

/** iOS leaves this in the box while dictation is being worked out. */
const DICTATION_PLACEHOLDER = /\ufffc/g;

function withoutRepeats(drafts) {
  const codes = drafts.map((draft) => speakCode(draft.code));
  return drafts.filter((_, index) => codes.indexOf(codes[index]) === index);
}

/**
 * Reads a typed or dictated line. Returns one to four readings, likeliest
 * first, each with those of level, section, pillar, colorTag and note that it
 * fills. See docs/garage-lines.md.
 */
export function readGarageLine(text) {
  const line = text.replace(DICTATION_PLACEHOLDER, " ");
  const words = joinPhrases(joinNumbers(splitWords(line)));
  const pieces = keepTrusted(findPieces(words), words);
  const drafts = withoutRepeats(fillParts(pieces)).slice(0, MOST_READINGS);

  return drafts.map(({ code, used }) => {
    const note = cutNote(writeNote(line, words, used));
    return note ? { ...code, note } : { ...code };
  });
}
