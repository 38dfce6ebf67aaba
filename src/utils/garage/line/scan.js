/** No rule sees further than this, which keeps the work linear in the line. */
const REACH = 10;

/** The words from an index on, as far as their clause goes. */
export function clauseFrom(words, index) {
  const ahead = words.slice(index, index + REACH);
  const next = ahead.findIndex((word, at) => at > 0 && word.startsClause);
  return next < 0 ? ahead : ahead.slice(0, next);
}

/** The words before an index, back to where its clause starts. */
export function clauseBefore(words, index) {
  let start = index;
  while (!words[start].startsClause && index - start < REACH) start -= 1;
  return words.slice(start, index);
}

/** The leading words that pass a test. */
export function takeWhile(words, test) {
  const stop = words.findIndex((word) => !test(word));
  return stop < 0 ? words : words.slice(0, stop);
}

/** The words less the trailing ones that pass a test. */
export function dropLastWhile(words, test) {
  let end = words.length;
  while (end > 0 && test(words[end - 1])) end -= 1;
  return words.slice(0, end);
}

/** What the first rule to match makes of the words. */
export function firstMatch(rules, ...input) {
  for (const rule of rules) {
    const match = rule(...input);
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
    const match = firstMatch(rules, clauseFrom(words, from));
    if (match) found.push({ ...match, from, to: from + match.size });
    from += match?.size ?? 1;
  }
  return found;
}

const oneWord = ([{ key }]) => ({ size: 1, key });

function join([first, ...rest], key) {
  const text = first.text + rest.map((word) => word.gap + word.text).join("");
  return { ...first, text, key, end: (rest.at(-1) ?? first).end };
}

/** Makes one word of each match, known from then on by the match's `key`. */
export const joinWords = (words, rules) =>
  scan(words, [...rules, oneWord]).map(({ from, to, key }) =>
    join(words.slice(from, to), key),
  );
