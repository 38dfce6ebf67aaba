/** Makes a table from lower-case entries of one or two words, comma-separated. */
export const wordSet = (entries) =>
  new Set(entries.split(",").map((entry) => entry.trim()));

/** A Map, because a plain object would also answer to "constructor". */
export const wordMap = (entries) => new Map(Object.entries(entries));
