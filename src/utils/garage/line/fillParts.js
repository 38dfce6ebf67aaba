import { filledParts, fitsLimit, PARTS } from "../code";
import { POSSIBLE } from "./trust";

/** How many drafts are carried from one piece to the next. */
const MOST_DRAFTS = 12;

const EMPTY_DRAFT = { code: {}, used: [], misfits: 0 };

/** A bare number takes a later part than those before it: "row C 4". */
function keepsSignOrder(draft, piece, meaning) {
  const [part] = filledParts(meaning);
  if (piece.trust !== POSSIBLE || !/^\d/.test(meaning[part])) return true;
  return draft.used
    .filter((other) => other.from < piece.from)
    .flatMap((other) => other.parts)
    .every((earlier) => PARTS.indexOf(earlier) < PARTS.indexOf(part));
}

const fits = (draft, piece, meaning) =>
  Object.keys(meaning).every((field) => !draft.code[field]) &&
  filledParts(meaning).every((part) => fitsLimit(part, meaning[part])) &&
  keepsSignOrder(draft, piece, meaning);

function withMeaning(draft, piece, meaning) {
  if (Object.keys(meaning).length === 0) return draft;
  return {
    ...draft,
    code: { ...draft.code, ...meaning },
    used: [...draft.used, { ...piece, parts: filledParts(meaning) }],
  };
}

/** One draft for each way in which the piece fits into this one. */
function extend(draft, piece) {
  const fitting = (meanings = []) =>
    meanings.filter((meaning) => fits(draft, piece, meaning));
  const meanings = fitting(piece.meanings);
  const choices = meanings.length > 0 ? meanings : fitting(piece.fallbacks);
  if (choices.length === 0) return [{ ...draft, misfits: draft.misfits + 1 }];
  return choices.map((meaning) => withMeaning(draft, piece, meaning));
}

/** The most trusted choose first, and bare codes take what is left. */
const inTurn = (pieces) => [
  ...pieces
    .filter((piece) => !piece.isBare)
    .sort((one, other) => other.trust - one.trust),
  ...pieces.filter((piece) => piece.isBare),
];

/**
 * The ways to share out the parts that place the most pieces, likeliest first.
 * Each has its `code` and the pieces that it `used`.
 */
export function fillParts(pieces) {
  let drafts = [EMPTY_DRAFT];
  for (const piece of inTurn(pieces)) {
    drafts = drafts
      .flatMap((draft) => extend(draft, piece))
      .slice(0, MOST_DRAFTS);
  }

  const fewest = Math.min(...drafts.map((draft) => draft.misfits));
  // More numbers than a sign has room for are something else, such as a phone's.
  const isAllWeak = pieces.every((piece) => piece.trust <= POSSIBLE);
  if (fewest > 0 && isAllWeak) return [EMPTY_DRAFT];
  return drafts.filter((draft) => draft.misfits === fewest);
}
