import { scan, takeWhile } from "./scan";
import { GARAGES, LANDMARKS, NUMBERED_THINGS, UNITS } from "./tables/context";
import { VALUE_PREFIXES } from "./tables/labels";
import { CARDINALS, MINUS_WORDS, ORDINALS } from "./tables/numbers";
import {
  hasLevelShape,
  isDigit,
  isIn,
  isKnown,
  isNumber,
  isShortCode,
  matches,
} from "./vocabulary";

/** "three", "third", "forty-two" */
function numberWords([first, second]) {
  const valueOf = (word) => CARDINALS.get(word?.key) ?? ORDINALS.get(word?.key);
  const keyOf = (value, last) => `${value}${isIn(last, ORDINALS) ? "th" : ""}`;
  const [tens, ones] = [valueOf(first), valueOf(second)];
  if (tens >= 20 && ones < 10) {
    return { size: 2, key: keyOf(tens + ones, second) };
  }
  return tens !== undefined && { size: 1, key: keyOf(tens, first) };
}

/** "two hundred and six" */
function hundreds([count, hundred, ...rest]) {
  if (!isDigit(count) || hundred?.key !== "hundred") return null;
  const skipped = rest[0]?.key === "and" ? 1 : 0;
  const tail = rest[skipped];
  return matches(tail, /^\d\d?$/)
    ? { size: 3 + skipped, key: count.key + tail.key.padStart(2, "0") }
    : { size: 2, key: `${count.key}00` };
}

const negative = ([minus, number]) =>
  isIn(minus, MINUS_WORDS) &&
  isNumber(number) && { size: 2, key: `-${number.key}` };

const decimal = ([whole, point, tenths]) =>
  isNumber(whole) &&
  point?.key === "point" &&
  isDigit(tenths) && { size: 3, key: `${whole.key}.${tenths.key}` };

const doubleLetter = ([double, letter]) =>
  double.key === "double" &&
  matches(letter, /^[a-z]$/) && { size: 2, key: letter.key.repeat(2) };

/** "7/F" and "G/F" are floors, but the F of "7/F/12" is a section. */
const slashedFloor = ([floor, letter, next]) =>
  matches(floor, /^(b?\d+|[lu]?g|m)$/) &&
  letter?.key === "f" &&
  letter.gap === "/" &&
  next?.gap !== "/" && { size: 2, key: `${floor.key}f` };

/** "car park", "lower ground" */
function tableEntry([first, second]) {
  const key = `${first.key} ${second?.key}`;
  return isKnown({ key }) && { size: 2, key };
}

/** "gate B12", "terminal 2", "ticket no. 88", but not "car park B1". */
function numberedThing([thing, ...rest]) {
  const prefixes = takeWhile(rest, (word) => isIn(word, VALUE_PREFIXES));
  const value = rest[prefixes.length];
  const ownsValue = isIn(thing, GARAGES)
    ? !hasLevelShape(value)
    : isIn(thing, LANDMARKS, NUMBERED_THINGS);
  const size = prefixes.length + 2;
  return ownsValue && isShortCode(value) && { size, key: thing.key };
}

/** "2 hours" */
const amount = ([number, unit]) =>
  matches(number, /^-?\d+$/) && isIn(unit, UNITS) && { size: 2, key: unit.key };

const singleWord = ([{ key }]) => ({ size: 1, key });

/** Each pass works on the words that the one before it has joined. */
const PASSES = [
  [numberWords, tableEntry],
  [hundreds, negative, decimal, doubleLetter, slashedFloor],
  [numberedThing, amount],
];

function joinMatches(words, rules) {
  return scan(words, [...rules, singleWord]).map(({ from, to, key }) => {
    const [first, ...rest] = words.slice(from, to);
    const text = first.text + rest.map((word) => word.gap + word.text).join("");
    return { ...first, text, key, end: words[to - 1].end };
  });
}

/**
 * Makes one word of each phrase, with a new `key`: "minus two" is "-2", and
 * "gate B12" is "gate", which hides the gate's number from the later steps.
 */
export const joinPhrases = (words) => PASSES.reduce(joinMatches, words);
