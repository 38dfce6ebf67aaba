import { filledParts, LIMITS, PARTS } from "../code";

/** How many drafts are carried from one piece to the next. */
const MOST_DRAFTS = 12;

/** Which kinds choose their parts first. Equals go from left to right. */
const TURNS = [
  ["labelled", "looselyLabelled", "labelledLast"],
  ["name", "colorName", "unlikelyName"],
  ["markedLevel", "color", "bare"],
];

const EMPTY_DRAFT = { code: {}, used: [], misfits: 0 };

/** A bare number takes a later part than those before it: "row C 4". */
function keepsSignOrder(draft, piece, meaning) {
  const [part] = filledParts(meaning);
  if (piece.kind !== "bare" || !/^\d/.test(meaning[part])) return true;
  return draft.used
    .filter((other) => other.from < piece.from)
    .flatMap((other) => other.parts)
    .every((earlier) => PARTS.indexOf(earlier) < PARTS.indexOf(part));
}

const fits = (draft, piece, meaning) =>
  Object.keys(meaning).every((field) => !draft.code[field]) &&
  filledParts(meaning).every((part) => meaning[part].length <= LIMITS[part]) &&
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

/**
 * The ways to share out the parts that place the most pieces, likeliest first.
 * Each has its `code` and the pieces that it `used`.
 */
export function fillParts(pieces) {
  const inTurn = TURNS.flatMap((kinds) =>
    pieces.filter((piece) => kinds.includes(piece.kind)),
  );
  let drafts = [EMPTY_DRAFT];
  for (const piece of inTurn) {
    drafts = drafts
      .flatMap((draft) => extend(draft, piece))
      .slice(0, MOST_DRAFTS);
  }

  const fewest = Math.min(...drafts.map((draft) => draft.misfits));
  // More numbers than a sign has room for are something else, such as a phone's.
  const isAllBare = pieces.every((piece) => piece.kind === "bare");
  if (fewest > 0 && isAllBare) return [EMPTY_DRAFT];
  return drafts.filter((draft) => draft.misfits === fewest);
}
