import { looksLikeRoad } from "./bareCodes";
import { clauseBefore, clauseFrom } from "./scan";
import {
  EVERYDAY_WORD,
  NOTHING,
  PARKING_TALK,
  PROPER_NAME,
  rankAfter,
  rankBefore,
  UNKNOWN_WORD,
} from "./surroundings";
import { isFiller, isNumber, isSymbol, matches } from "./vocabulary";

const NEVER = Infinity;

/** The worst that may stand before and after a piece that is on its own. */
const NEEDS_ALONE = {
  labelled: { before: UNKNOWN_WORD, after: EVERYDAY_WORD },
  looselyLabelled: { before: UNKNOWN_WORD, after: PROPER_NAME },
  labelledLast: { before: PARKING_TALK, after: PARKING_TALK },
  markedLevel: { before: PROPER_NAME, after: PROPER_NAME },
  colorName: { before: PROPER_NAME, after: PROPER_NAME },
  name: { before: PARKING_TALK, after: PARKING_TALK },
  unlikelyName: { before: NEVER, after: NEVER },
  color: { before: NOTHING, after: PARKING_TALK },
  bare: { before: NOTHING, after: PARKING_TALK },
};

/** The same for the ends of a run of pieces, which vouch for each other. */
const NEEDS_IN_RUN = {
  labelled: { before: EVERYDAY_WORD, after: EVERYDAY_WORD },
  looselyLabelled: { before: EVERYDAY_WORD, after: EVERYDAY_WORD },
  labelledLast: { before: UNKNOWN_WORD, after: PROPER_NAME },
  markedLevel: { before: UNKNOWN_WORD, after: EVERYDAY_WORD },
  colorName: { before: UNKNOWN_WORD, after: EVERYDAY_WORD },
  name: { before: UNKNOWN_WORD, after: PROPER_NAME },
  unlikelyName: { before: NOTHING, after: PARKING_TALK },
  color: { before: UNKNOWN_WORD, after: PARKING_TALK },
  bare: { before: NOTHING, after: PROPER_NAME },
};

const isWeak = ({ kind }) => ["bare", "color", "unlikelyName"].includes(kind);

/** "the A40", "by the blue lifts", "near a wall" and "at 5" are plain speech. */
function isPlainSpeech(piece, words) {
  const [word, next] = clauseFrom(words, piece.from);
  const previous = clauseBefore(words, piece.from).at(-1);
  const isArticle =
    word.text === "a" && next && !isNumber(next) && !isFiller(next);
  const isCount = isNumber(word) && matches(previous, /^(at|by|and)$/);
  return isWeak(piece) && (previous?.key === "the" || isArticle || isCount);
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

/** Drops pieces from both ends of a run until the ends can be trusted. */
function trimRun(run, words) {
  let [first, last] = [0, run.length - 1];
  let before = rankBefore(words, run[first].from);
  let after = rankAfter(words, run[last].to);

  while (first <= last) {
    // What stood beside a dropped piece counts for the next, up to a comma.
    if (words[run[first].from].startsClause) before = NOTHING;
    if (words[run[last].to]?.startsClause) after = NOTHING;

    const needs = first === last ? NEEDS_ALONE : NEEDS_IN_RUN;
    if (after < needs[run[last].kind].after) last -= 1;
    else if (before < needs[run[first].kind].before) first += 1;
    else break;
  }
  return run.slice(first, last + 1);
}

/** "3 C 42" and "blue 3", but not "5 Rotten Row". */
const isBareCode = (run) =>
  run.filter((piece) => piece.kind !== "unlikelyName").length > 1;

/** Whether a weak piece is a code although it is the line's only one. */
function standsAlone(piece, words) {
  const word = words[piece.from];
  if (looksLikeRoad(word)) return words.length === 1;
  if (matches(word, /^[a-z]\d+$/)) return true;
  // Four digits are a PIN or a year, and two letters are a word being typed.
  if (matches(word, /^(\d{4}|[a-z]{2})$/)) return false;

  const others = [...words.slice(0, piece.from), ...words.slice(piece.to)];
  return others.every((other) => isFiller(other) || isSymbol(other));
}

/** Leaves out the pieces that the words around them show to be plain speech. */
export function keepTrusted(pieces, words) {
  const candidates = pieces.filter((piece) => !isPlainSpeech(piece, words));
  const runs = groupRuns(candidates, words).map((run) => trimRun(run, words));
  const trusted = runs.flat();
  const isConvincing =
    !trusted.every(isWeak) ||
    runs.some(isBareCode) ||
    (trusted.length === 1 && standsAlone(trusted[0], words));
  return isConvincing ? trusted : [];
}
