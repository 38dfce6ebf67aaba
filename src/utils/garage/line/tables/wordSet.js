/** Makes a table from lower-case entries of one or two words, comma-separated. */
export const wordSet = (entries) =>
  new Set(entries.split(",").map((entry) => entry.trim()));
