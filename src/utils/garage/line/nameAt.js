import { capitalize } from "../../text";
import { dropLastWhile, takeWhile } from "./scan";
import { NAME_JOINERS, PLAIN_NAMES } from "./tables/labels";
import { isColor, isIn, isName } from "./vocabulary";

function spellName(word, index) {
  const gap = index === 0 ? "" : word.gap.replace(/\s+/g, " ");
  if (isIn(word, NAME_JOINERS)) return gap + word.key;
  // "McQueen" and "E.T." keep their capitals, but "GOOFY" and "gOOfy" do not.
  const isSpelled = /^[A-Z]([a-z]+[A-Z][a-z]+$|\.)/.test(word.text);
  return gap + (isSpelled ? word.text : capitalize(word.key));
}

/** The name that the words begin with, as its `value` and its `words`. */
export function nameAt(words, part) {
  const [first] = words;
  if (isColor(first) || isIn(first, PLAIN_NAMES[part])) {
    return { words: [first], value: capitalize(first.text.toLowerCase()) };
  }
  if (!isName(first)) return null;

  const isJoiner = (word) => isIn(word, NAME_JOINERS);
  const run = takeWhile(words, (word) => isName(word) || isJoiner(word));
  const name = dropLastWhile(run, isJoiner);
  return { words: name, value: name.map(spellName).join("") };
}
