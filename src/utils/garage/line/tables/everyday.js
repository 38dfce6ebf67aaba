import { wordSet } from "./wordSet";

// Any word in no table may be a name on a sign, as in "macaw level". These are
// the ones that are not, above all those that English puts beside a label.

const GRAMMAR = `
  a, an, this, that, these, those, some, any, no, each, every, all, both, other,
  another, which, what, where, when, why, how, who, me, you, your, he, she, him,
  his, her, us, they, them, their, there, here, or, but, if, as, than, too,
  very, quite, only, also, still, up, down, off, out, over, into, about, after,
  before, away, ahead, be, been, do, did, does, had, can, can't, cant, will,
  won't, must, should, may, might, yes, hi, oh, more, most, less, much, many,
  enough, half, never, always, somewhere, something, tomorrow, tonight,
  yesterday, later, soon, nearby, unknown, unsure, whatever, upstairs, downstairs
`;

const ACTIONS = `
  go, get, got, buy, bring, call, check, find, found, forgot, forget, keep,
  leave, lost, look, make, move, need, pick, put, read, save, see, send, sweep,
  mop, wash, fix, try, turn, wait, walk, want, watch, mind, ask, book, drop,
  change, beat, reach, took, saw, went, fell, ends, starts, applies
`;

const QUALITIES = `
  same, usual, wrong, next, last, previous, different, good, great,
  nice, bad, best, worst, perfect, lucky, easy, hard, free, cheap, expensive,
  big, small, large, tiny, huge, wide, narrow, long, short, high, higher,
  highest, low, lowest, deep, steep, open, empty, busy, quiet, noisy, safe,
  unsafe, dark, bright, shady, sunny, wet, dry, icy, muddy, dirty, clean, dusty,
  oily, sticky, slippery, soft, rough, uneven, bumpy, broken, hot, cold, dodgy,
  sketchy, creepy, smelly, fine, normal, whole, entire, extra, spare, final,
  max, maximum, minimum, private, public, general, special, regular, indoor,
  outdoor, outer, inner, multi, split, single, double, odd, even, fresh, frozen
`;

const BESIDE_LEVEL = `
  sea, eye, water, gas, petrol, diesel, coolant, fluid, tank, tire, tyre, air,
  pressure, noise, sound, stress, energy, sugar, blood, risk, threat, alert,
  skill, spirit, service, signal, power, flood, tide, expert, beginner, boss,
  pollen, dance, shop, factory, sales, kitchen,
  bathroom, bedroom, concrete, wooden, gravel, grass, dirt, tile, tiles, mat,
  mats, plan, lamp, polish, cleaner, paint, drain, jack, surface, access, chair,
  chairs, cards, slide, pitch, tape, pool, observation, boot, trunk, passenger
`;

const BESIDE_SECTION = `
  tow, towaway, school, bike, cycle, taxi, cab, rideshare, uber, truck, fire,
  ambulance, emergency, pedestrian, resident, residential, commercial, customer,
  employee, student, family, parent, child, kids, baby, handicap, accessible,
  compact, motorcycle, electric, rental, delivery, pickup, dropoff, collection,
  construction, congestion, emission, emissions, ulez, speed, safety, danger,
  security, time, dead, comfort, friend, war, buffer, disc, clearway, app,
  parkmobile, ringgo, paybyphone, phone, rest, picnic, play, food, dog, pet,
  baggage, reception, storage, metro, dairy, produce, cereal, bakery, bread,
  milk, meat, deli, wine, snack, grocery, freezer, toy, toys, shoe, sports,
  electronics, pharmacy, checkout, comments, cross, boat, houses, shops, manager
`;

const BESIDE_PILLAR = `
  box, letter, letters, parcel, card, mail, lamppost, light, flag, goal,
  fence, telegraph, utility, blind, sweet, market, trolley, cart,
  badge, window, engine, cargo, luggage, disk, rack, bars
`;

const ERRANDS = `
  cafe, coffee, lunch, dinner, toilet, toilets, restroom, restrooms, keys,
  wallet, bag, bags, van, game, movie, concert, show
`;

export const EVERYDAY_WORDS = wordSet(
  [
    GRAMMAR,
    ACTIONS,
    QUALITIES,
    BESIDE_LEVEL,
    BESIDE_SECTION,
    BESIDE_PILLAR,
    ERRANDS,
  ].join(","),
);

/** A longer word with one of these endings is everyday too: "loading zone". */
export const EVERYDAY_ENDINGS = ["ing", "ed"];
