import { wordSet } from "./wordSet";

const countFrom = (first, step, entries) =>
  Array.from(wordSet(entries), (word, index) => [word, first + index * step]);

export const CARDINALS = new Map([
  ...countFrom(0, 1, "zero, one, two, three, four, five, six, seven, eight"),
  ...countFrom(9, 1, "nine, ten, eleven, twelve, thirteen, fourteen, fifteen"),
  ...countFrom(16, 1, "sixteen, seventeen, eighteen, nineteen"),
  ...countFrom(20, 10, "twenty, thirty, forty, fifty, sixty, seventy"),
  ...countFrom(80, 10, "eighty, ninety"),
]);

export const ORDINALS = new Map([
  ...countFrom(1, 1, "first, second, third, fourth, fifth, sixth, seventh"),
  ...countFrom(8, 1, "eighth, ninth, tenth, eleventh, twelfth, thirteenth"),
  ...countFrom(14, 1, "fourteenth, fifteenth, sixteenth, seventeenth"),
  ...countFrom(18, 1, "eighteenth, nineteenth, twentieth"),
]);

export const MINUS_WORDS = wordSet("minus, negative");

/** The zero of each script from Arabic to Khmer. Its nine digits follow it. */
export const ZERO_DIGITS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66,
  0x0ce6, 0x0d66, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x17e0,
];
