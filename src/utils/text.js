/** Counts code points: Hermes has no Intl.Segmenter for whole graphemes. */
export const countCharacters = (text) => Array.from(text).length;

export const capitalize = (text) =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the pieces that are not empty. */
export const joinFilled = (pieces, separator = " • ") =>
  pieces.filter(Boolean).join(separator);
