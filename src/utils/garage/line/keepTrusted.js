import { clauseAfter, clauseBefore } from "./scan";
import {
  GARAGES,
  LANDMARKS,
  LINKS,
  OTHER_LEAD_INS,
  OTHER_SUBJECTS,
  POSITIONS,
  REMARKS,
  STATEMENTS,
  STREETS,
  UNITS,
  VENUES,
} from "./tables/context";
import { CERTAIN, LIKELY, POSSIBLE } from "./trust";
import {
  isCapitalized,
  isColor,
  isEmoji,
  isFiller,
  isIn,
  isName,
  isNumber,
  matches,
  partLabelledBy,
} from "./vocabulary";

const isProperName = (word) => isName(word) && isCapitalized(word);

const isPlace = (word) =>
  isProperName(word) || isIn(word, GARAGES, VENUES, LANDMARKS);

const leadInOf = (piece, words) => clauseBefore(words, piece.from);

const sequelOf = (piece, words) => clauseAfter(words, piece.to - 1);

/** "in a row", "row a boat", "the floor I parked on" */
function hasArticleOrPronoun(piece, words) {
  if (piece.size > 1 && words[piece.from].text === "a") return true;
  const [next] = sequelOf(piece, words);
  const mayFollowCode =
    !next ||
    matches(next, /\d/) ||
    partLabelledBy(next) ||
    isColor(next) ||
    isIn(next, POSITIONS, REMARKS) ||
    (!piece.isBare && isPlace(next));
  return /^[aiI]$/.test(words[piece.to - 1].text) && !mayFollowCode;
}

/** "the A40", "Audi A4", "at 5", "42 Oak Street" */
function belongsToNeighbor(piece, words) {
  if (piece.trust > POSSIBLE) return false;
  const previous = leadInOf(piece, words).at(-1);
  const [, afterNext] = sequelOf(piece, words);
  if (previous?.key === "the" || (piece.isBare && isName(previous))) {
    return true;
  }
  const isTimeOrAddress =
    matches(previous, /^(at|by)$/) || isIn(afterNext, STREETS);
  return isNumber(words[piece.from]) && isTimeOrAddress;
}

/** Gathers the pieces that have only fillers between them. */
function groupRuns(pieces, words) {
  const runs = [];
  for (const piece of pieces) {
    const run = runs.at(-1);
    const between = run && words.slice(run.at(-1).to, piece.from);
    if (between?.every(isFiller)) run.push(piece);
    else runs.push([piece]);
  }
  return runs;
}

/** "near the lifts on level 3" is, and "the dentist is on level 3" is not. */
function isAboutTheCar(run, words) {
  const leadIn = leadInOf(run[0], words);
  const subject = leadIn.findLast((word) => !isFiller(word));
  const [next] = sequelOf(run.at(-1), words);
  if (isIn(subject, OTHER_SUBJECTS, OTHER_LEAD_INS)) return false;
  if (isIn(next, OTHER_SUBJECTS, STATEMENTS)) return false;

  const placesSubject = subject && isIn(leadIn.at(-1), LINKS);
  const placesCar =
    isIn(subject, GARAGES, VENUES) ||
    leadIn.some((word) => word.key === "parked" || isIn(word, POSITIONS));
  return !placesSubject || placesCar;
}

/** The trust that a piece needs when these words lead up to it. */
function neededAfter(leadIn) {
  const subject = leadIn.findLast((word) => !isFiller(word));
  if (subject) return isPlace(subject) ? LIKELY : CERTAIN;
  return leadIn.some((word) => isIn(word, POSITIONS)) ? LIKELY : POSSIBLE;
}

/** The trust that a piece needs when these words follow it. */
function neededBefore(sequel) {
  const [next] = sequel;
  if (sequel.every(isFiller) || isIn(next, POSITIONS, REMARKS)) return POSSIBLE;
  return isPlace(next) || isIn(next, UNITS) ? LIKELY : CERTAIN;
}

/** A likely piece in the same run adds one step: the C of "L3 C". */
function trustIn(piece, run) {
  const isVouchedFor = run.some(
    (other) => other !== piece && other.trust >= LIKELY,
  );
  return isVouchedFor ? piece.trust + 1 : piece.trust;
}

/** Drops pieces from the ends of a run until both have the trust they need. */
function trimRun(run, words) {
  if (run.length === 0) return run;
  const [first, last] = [run[0], run.at(-1)];
  if (trustIn(last, run) < neededBefore(sequelOf(last, words))) {
    return trimRun(run.slice(0, -1), words);
  }
  if (trustIn(first, run) < neededAfter(leadInOf(first, words))) {
    return trimRun(run.slice(1), words);
  }
  return run;
}

/** Whether a run shows that the line holds a code at all. */
function isConvincing(run, words) {
  if (run.length !== 1) return run.length > 1;
  const [{ from, to, trust }] = run;
  // F14 is a pillar whatever else is said, but A40, I95 and M25 are roads.
  const isPillar = matches(words[from], /^(?![aim])[a-z]\d+$/);
  const others = [...words.slice(0, from), ...words.slice(to)];
  const isWholeLine = others.every((word) => isFiller(word) || isEmoji(word));
  return trust >= LIKELY || isPillar || isWholeLine;
}

/** Leaves out the pieces that the words around them show to be plain speech. */
export function keepTrusted(pieces, words) {
  const candidates = pieces
    .filter((piece) => !hasArticleOrPronoun(piece, words))
    .filter((piece) => !belongsToNeighbor(piece, words));
  const runs = groupRuns(candidates, words)
    .filter((run) => isAboutTheCar(run, words))
    .map((run) => trimRun(run, words));
  return runs.some((run) => isConvincing(run, words)) ? runs.flat() : [];
}
