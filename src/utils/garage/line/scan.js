/** No rule sees further than this, which keeps the work linear in the line. */
const REACH = 10;

/** The leading words that pass a test. */
export function takeWhile(words, test) {
  const stop = words.findIndex((word) => !test(word));
  return stop < 0 ? words : words.slice(0, stop);
}

/** The words less the trailing ones that pass a test. */
export const dropLastWhile = (words, test) =>
  words.slice(0, words.findLastIndex((word) => !test(word)) + 1);

/** The words before the one at an index, back to where its clause starts. */
export function clauseBefore(words, index) {
  let start = index;
  while (!words[start].startsClause && index - start < REACH) start -= 1;
  return words.slice(start, index);
}

/** The words after the one at an index, as far as its clause goes. */
export const clauseAfter = (words, index) =>
  takeWhile(
    words.slice(index + 1, index + REACH),
    (word) => !word.startsClause,
  );

/** What the first rule to match makes of the words. */
export function firstMatch(rules, words) {
  for (const rule of rules) {
    const match = rule(words);
    if (match) return match;
  }
  return null;
}

/**
 * Walks the words once, trying the rules in order at each. A rule gets the rest
 * of the clause, and returns nothing or a match with its `size` in words.
 */
export function scan(words, rules) {
  const found = [];
  let from = 0;
  while (from < words.length) {
    const match = firstMatch(rules, [words[from], ...clauseAfter(words, from)]);
    if (match) found.push({ ...match, from, to: from + match.size });
    from += match?.size ?? 1;
  }
  return found;
}
