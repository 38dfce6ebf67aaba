import { joinWords } from "./scan";
import { CARDINALS, MINUS_WORDS, ORDINALS } from "./tables/numbers";
import { isDigit, isIn, isLetter, isNumber, matches } from "./vocabulary";

function belowHundred([first, second]) {
  if (!isIn(first, CARDINALS)) return null;
  const tens = CARDINALS.get(first.key);
  const ones = CARDINALS.get(second?.key);
  return tens >= 20 && ones >= 1 && ones <= 9
    ? { size: 2, key: String(tens + ones) }
    : { size: 1, key: String(tens) };
}

/** "twenty-first" */
function longOrdinal([first, second]) {
  const tens = CARDINALS.get(first.key);
  const ones = ORDINALS.get(second?.key);
  return tens >= 20 && ones <= 9 && { size: 2, key: `${tens + ones}th` };
}

/** "two hundred and six" */
function hundreds([count, hundred, ...rest]) {
  if (hundred?.key !== "hundred") return null;
  const times = count.key === "a" ? 1 : CARDINALS.get(count.key);
  if (!times) return null;

  const skipped = rest[0]?.key === "and" ? 1 : 0;
  const tail = belowHundred(rest.slice(skipped));
  if (!tail) return { size: 2, key: String(times * 100) };
  const key = String(times * 100 + Number(tail.key));
  return { size: 2 + skipped + tail.size, key };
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
  isLetter(letter) && { size: 2, key: letter.key.repeat(2) };

/** "7/F" and "G/F" are floors, but the F of "7/F/12" is a section. */
const slashedFloor = ([floor, letter, next]) =>
  matches(floor, /^(b?\d+|[lu]?g|m)$/) &&
  letter?.key === "f" &&
  letter.gap === "/" &&
  next?.gap !== "/" && { size: 2, key: `${floor.key}f` };

/** Makes one word of a value that was said or typed in several: "minus two". */
export function joinNumbers(words) {
  const withDigits = joinWords(words, [hundreds, longOrdinal, belowHundred]);
  return joinWords(withDigits, [negative, decimal, doubleLetter, slashedFloor]);
}
