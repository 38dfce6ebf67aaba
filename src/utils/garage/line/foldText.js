import { ZERO_DIGITS } from "./tables/numbers";

const FULL_WIDTH_FORMS = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const DASHES = /[\u2010-\u2015\u2212\ufe58\ufe63]/g;
const APOSTROPHES = /[\u2018\u2019]/g;

const toHalfWidth = (form) =>
  String.fromCharCode(form.charCodeAt(0) - FULL_WIDTH_OFFSET);

function toAsciiDigit(digit) {
  const value = ZERO_DIGITS.map((zero) => digit.codePointAt(0) - zero).find(
    (offset) => offset >= 0 && offset <= 9,
  );
  return value ?? digit;
}

/**
 * Gives digits, dashes and full-width forms their ASCII shapes. The length
 * stays the same, so a place in the result is that place in the typed text.
 */
export const foldText = (text) =>
  text
    .replace(FULL_WIDTH_FORMS, toHalfWidth)
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(DASHES, "-")
    .replace(APOSTROPHES, "'");
