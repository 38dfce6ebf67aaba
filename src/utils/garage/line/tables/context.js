import { wordSet } from "./wordSet";

/** Lead up to a code, and are dropped with it: "on the second floor". */
export const LINKS = wordSet(`
  on, in, at, the, and, is, are, near, by, beside, next to, close to, up on,
  down on, down in, over in, color, colour
`);

/** Say nothing when they are all that is left: "OK, I parked the car". */
export const FILLERS = wordSet(`
  i, i'm, im, i've, am, we, we're, we've, it, it's, its, my, our, car, car's,
  have, parked, left it, left the, left my, ok, okay, so, um, uh, just, today,
  i think
`);

/** Say where the car is: "near the lifts". */
export const POSITIONS = wordSet(`
  near, nr, by, beside, next to, close to, opposite, behind, facing, across,
  in front, outside, under, between, toward, towards, left, right, far, end,
  corner, middle, back, front, north, south, east, west
`);

/** Begin any other remark after a code: "for 2 hours". */
export const REMARKS = wordSet(`
  on, in, at, for, with, until, till, pay, paid, ticket, expires, remember,
  don't, take, walk
`);

/** Places to park. A number or letter after one is its name: "garage 2". */
export const GARAGES = wordSet(`
  garage, car park, carpark, parking, parkade, structure, ramp, lot, terminal,
  multi storey, multistorey
`);

/** Where a garage is, or what kind it is. */
export const VENUES = wordSet(`
  airport, mall, hospital, hotel, casino, stadium, cinema, station, center,
  centre, work, supermarket, long stay, short stay, long term, short term
`);

/** Things near the car. A number or letter after one is its own: "exit 4". */
export const LANDMARKS = wordSet(`
  elevator, elevators, lift, lifts, escalator, escalators, stair, stairs,
  stairwell, staircase, entrance, exit, door, doors, gate, lobby, core, bridge,
  skybridge, bus stop, shuttle, shelter, ev, charger, machine, pay station,
  wall, sign, building, tower, block, wing
`);

/** Other things that own the number or letter after them: "meter 4417". */
export const NUMBERED_THINGS = wordSet(`
  meter, ticket, permit, order, code, pin, plate, flight, bus, train, line,
  stop, platform, pier, route, highway, junction, avenue, lane, room, suite,
  ward, unit, flat, apartment, hall, screen, seat, table, locker, pump, size
`);

/** A code beside one of these is not the car's: "row F seat 12". */
export const OTHER_SUBJECTS = wordSet(`
  seat, seats, tickets, room, suite, ward, flat, apartment, permit, permits,
  residents
`);

/** Nor is a code after one of these: "the ramp to level 4", "fuel level 2". */
export const OTHER_LEAD_INS = wordSet(`
  to, from, above, below, past, of, for, not, avoid, meet, pay, battery, fuel,
  oil, charge
`);

/** Make a statement about what stands before them: "level 3 is full". */
export const STATEMENTS = wordSet(
  "is, isn't, are, was, were, has, closed, full",
);

/** A number before one of these is an amount: "2 hours". */
export const UNITS = wordSet(`
  hour, hours, hr, hrs, minute, minutes, min, mins, day, days, nights, weeks,
  am, pm, a.m., p.m., o'clock, dollars, pounds, euros, percent, degrees, km,
  miles, meters, metres, yards, feet, ft, steps, blocks, doors, cars, spaces,
  spots, bays, rows, levels, floors, flights
`);

/** End an address: "42 Green Street". */
export const STREETS = wordSet(`
  street, st, road, rd, avenue, ave, lane, drive, boulevard, blvd, way, place,
  square, terrace, crescent, court, grove, gardens
`);
