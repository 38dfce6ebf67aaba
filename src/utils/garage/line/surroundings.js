import { clauseBefore, clauseFrom, dropLastWhile, takeWhile } from "./scan";
import {
  GARAGES,
  LANDMARKS,
  LINKS,
  OTHER_SUBJECTS,
  POSITIONS,
  REMARKS,
  OTHER_LEAD_INS,
  STREETS,
  VENUES,
  STATEMENTS,
} from "./tables/context";
import { isFiller, isIn, isKnown, isName, labelledPart } from "./vocabulary";

// What stands beside a piece, from the worst sign for it to the best.
export const OTHER_SUBJECT = 0;
export const EVERYDAY_WORD = 1;
export const UNKNOWN_WORD = 2;
export const PROPER_NAME = 3;
export const PARKING_TALK = 4;
export const NOTHING = 5;

function rankWord(word) {
  if (isIn(word, OTHER_SUBJECTS)) return OTHER_SUBJECT;
  if (isIn(word, GARAGES, VENUES, LANDMARKS, POSITIONS)) return PARKING_TALK;
  if (isIn(word, STREETS) || labelledPart(word)) return UNKNOWN_WORD;
  if (isName(word)) {
    return /^[a-z]/.test(word.text) ? UNKNOWN_WORD : PROPER_NAME;
  }
  return isKnown(word) || /^[a-z]/.test(word.key)
    ? EVERYDAY_WORD
    : UNKNOWN_WORD;
}

/** "near the lifts on" places the car, and "the dentist is on" does not. */
function placesTheCar(leadIn) {
  const opening = takeWhile(leadIn, isFiller);
  const subject = leadIn.slice(opening.length);
  if (subject.some((word) => isIn(word, STATEMENTS, OTHER_SUBJECTS))) {
    return false;
  }
  return (
    [...opening, subject[0]].some((word) => isIn(word, POSITIONS)) ||
    opening.some((word) => word.key === "at") ||
    leadIn.some((word) => word.key === "parked" || isIn(word, GARAGES, VENUES))
  );
}

/** Ranks what comes before the word at an index, within its clause. */
export function rankBefore(words, index) {
  const leadIn = clauseBefore(words, index);
  const neighbor = dropLastWhile(leadIn, isFiller).at(-1);
  if (!neighbor) return NOTHING;
  if (isIn(neighbor, OTHER_LEAD_INS, OTHER_SUBJECTS)) return OTHER_SUBJECT;
  if (!isIn(leadIn.at(-1), LINKS)) return rankWord(neighbor);
  return placesTheCar(leadIn) ? PROPER_NAME : EVERYDAY_WORD;
}

/** Ranks the words from an index on, if they carry on the clause before it. */
export function rankAfter(words, index) {
  const sequel = clauseFrom(words, index);
  const [neighbor] = sequel;
  if (sequel.every(isFiller) || neighbor.startsClause) return NOTHING;
  if (isIn(neighbor, STATEMENTS)) return OTHER_SUBJECT;
  return isIn(neighbor, REMARKS) ? PARKING_TALK : rankWord(neighbor);
}
