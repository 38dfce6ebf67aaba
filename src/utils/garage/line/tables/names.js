import { wordSet } from "./wordSet";

/**
 * What garages name their levels and sections after. One of these beside a
 * label is a code on its own. Any other name needs more of a code next to it,
 * or "marble floor" would be a level.
 */
export const SIGN_NAMES = wordSet(`
  bear, butterfly, camel, dolphin, duck, eagle, elephant, flamingo, fox, frog,
  giraffe, hippo, horse, kangaroo, koala, lion, macaw, monkey, moose, otter,
  owl, panda, parrot, peacock, pelican, penguin, rabbit, shark, tiger, toucan,
  turtle, whale, wolf, zebra,

  apple, banana, cherry, coconut, grape, kiwi, lemon, lime, mango, melon,
  papaya, peach, pear, pineapple, strawberry, watermelon,

  cactus, daisy, lily, lotus, orchid, palm, poppy, rose, sunflower, tulip,

  aladdin, buzz, chip, donald, dumbo, goofy, jaws, jurassic, kong, mickey,
  minnie, nemo, pluto, pumbaa, simba, spider, timon, woody,

  alaska, california, chicago, florida, hawaii, london, paris, rome, sydney,
  texas, tokyo,

  jupiter, mars, mercury, moon, neptune, saturn, star, venus,

  gold, gray, grey, lilac, silver, teal, violet, white
`);

/** Common words that are names beside this part's label: "top floor". */
export const PLAIN_NAMES = {
  level: wordSet("top, bottom, upper, lower, main, street, lobby, plaza"),
  section: wordSet("north, south, east, west, central"),
};

/** Stay in lower case inside a name: "Cat in the Hat". */
export const NAME_JOINERS = wordSet("and, n, of, in, the");

/** A word in no table may be a name. These are here so that they are not. */
export const NOT_NAMES = wordSet(`
  an, this, that, some, any, other, which, what, me, he, us, you, there, here,
  or, but, if, as, up, down, off, out, be, do, go, hi, oh,

  same, usual, wrong, next, last, good, great, nice, bad, free, big, small,
  high, low, open, covered, empty, busy, quiet, dark, wet, tight, narrow,

  loading, charging, smoking, waiting, tow, away, drop, pick, pickup, school,
  taxi, valet, rental, visitor, staff, family, disabled, reserved, compact,
  trolley, cart, shop, food
`);
