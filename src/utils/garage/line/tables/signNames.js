import { wordSet } from "./wordSet";

const ANIMALS = `
  alligator, antelope, bear, beaver, bee, bison, buffalo, bunny, butterfly,
  camel, cardinal, cheetah, cockatoo, cow, coyote, crab, crocodile, deer, dingo,
  dinosaur, dolphin, dragon, duck, eagle, elephant, elk, emu, falcon, flamingo,
  fox, frog, gator, gazelle, gecko, giraffe, gorilla, hawk, heron, hippo, horse,
  iguana, jaguar, kangaroo, kiwi, koala, leopard, lion, llama, lobster, macaw,
  manatee, monkey, moose, octopus, orca, ostrich, otter, owl, panda, panther,
  parrot, peacock, pelican, penguin, platypus, rabbit, rhino, salmon, seahorse,
  shark, squirrel, starfish, swan, tiger, toucan, turtle, whale, wolf, wombat,
  zebra
`;

const PLANTS = `
  apple, apricot, banana, cherry, coconut, grape, lemon, lime, mango, melon,
  papaya, peach, pear, pineapple, plum, strawberry, watermelon, aspen, cactus,
  daffodil, daisy, elm, hibiscus, iris, jasmine, lily, lotus, magnolia, orchid,
  palm, poppy, rose, sunflower, tulip, willow
`;

const CHARACTERS = `
  aladdin, ariel, bambi, buzz, chip, donald, dory, dumbo, e.t., goofy, hook,
  jafar, jaws, jurassic, kong, mickey, minnie, mulan, nemo, peter, pinocchio,
  pluto, pumbaa, rapunzel, scar, simba, snoopy, spider, spiderman, timon,
  tinker, tinkerbell, ursula, woody, zurg
`;

const PLACES = `
  africa, america, asia, australia, europe, brazil, canada, china, egypt,
  france, india, italy, japan, mexico, spain, alaska, arizona, california,
  colorado, florida, georgia, hawaii, indiana, kentucky, maine, montana, nevada,
  ohio, oregon, tennessee, texas, utah, amsterdam, athens, berlin, boston,
  chicago, dubai, london, madrid, miami, paris, rome, sydney, tokyo, venice,
  vienna, york
`;

const SKY = `
  mercury, venus, mars, jupiter, saturn, uranus, neptune, moon, star, comet
`;

/** The colors that are not tags. */
const SHADES = `
  amber, aqua, bronze, coral, diamond, emerald, gold, gray, grey, indigo, lilac,
  magenta, maroon, navy, platinum, ruby, silver, teal, turquoise, violet, white
`;

const SPELLING_WORDS = "alpha, bravo, charlie, delta, echo, foxtrot";

/**
 * The themes that garages name their levels after. One of these beside a label
 * is a code on its own. Any other name needs more of a code next to it, or
 * "marble floor" would be a level.
 */
export const SIGN_NAMES = wordSet(
  [ANIMALS, PLANTS, CHARACTERS, PLACES, SKY, SHADES, SPELLING_WORDS].join(","),
);
