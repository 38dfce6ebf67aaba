import { wordSet } from "./wordSet";

/** Lead up to a code, and are dropped with it: "on the second floor". */
export const LINKS = wordSet(`
  on, in, at, the, and, is, are, near, by, beside, next to, close to, up on,
  down on, down in, over in
`);

/** Say nothing when they are all that is left: "OK, I parked the car". */
export const FILLERS = wordSet(`
  i, i'm, im, i've, am, we, we're, we've, it, it's, its, my, our, car, car's,
  have, parked, left it, left the, left my, ok, okay, so, um, uh, er, just,
  today, now, then, i think, please, thanks
`);

/** Begin a remark on where the car is: "near the lifts". */
export const POSITIONS = wordSet(`
  near, nr, nearest, by, beside, next to, close to, closest, opposite, opp,
  behind, facing, across, in front, outside, inside, under, past, between,
  toward, towards, along, against, around, halfway, just, left, right, far,
  end, corner, middle, back, front, rear, side, top, bottom, upper, lower,
  north, south, east, west, northeast, northwest, southeast, southwest
`);

/** Begin any other remark that follows a code: "for 2 hours". */
export const REMARKS = wordSet(`
  on, in, at, for, with, until, till, til, since, pay, paid, ticket, expires,
  remember, don't, dont, take, use, tight, today, again, i think, maybe, walk,
  go, get, turn
`);

/** Places to park. A number or letter after one is its name: "garage 2". */
export const GARAGES = wordSet(`
  garage, car park, carpark, parking, parkade, structure, ramp, lot,
  multi storey, multistorey, mscp, terminal, building, tower, block, wing
`);

/** Other words for where a garage is, or what kind it is. */
export const VENUES = wordSet(`
  airport, mall, hospital, hotel, casino, stadium, arena, cinema, station,
  center, centre, plaza, campus, work, supermarket, downtown, long stay,
  short stay, mid stay, long term, short term, economy, daily, hourly, valet,
  premium, domestic, international, arrivals, departures, underground, visitor,
  visitors, staff, aldi, asda, costco, ikea, target, tesco, walmart, westfield
`);

/** Things in a garage. A number or letter after one is its own: "exit 4". */
export const LANDMARKS = wordSet(`
  elevator, elevators, lift, lifts, escalator, escalators, stair, stairs,
  stairwell, staircase, entrance, entry, exit, door, doors, gate, lobby, core,
  bridge, skybridge, walkway, bus stop, shuttle, shelter, ev, charger,
  chargers, machine, pay station, wall, sign, signs, cart return, cart corral,
  trolley bay
`);

/** Other things that own the number or letter after them: "meter 4417". */
export const NUMBERED_THINGS = wordSet(`
  meter, ticket, permit, receipt, order, code, pin, ref, plate, flight, bus,
  train, tram, line, stop, platform, track, pier, route, highway, hwy,
  interstate, junction, avenue, ave, lane, room, suite, ward, unit, flat, apt,
  apartment, house, hall, screen, seat, seats, table, locker, pump, page, size,
  vitamin, form, model
`);

/** A code beside one of these is not the car's: "row F seat 12". */
export const OTHER_SUBJECTS = wordSet(`
  seat, seats, tickets, room, suite, ward, flat, apt, apartment, permit,
  permits, residents, housing, notice, fare, travelcard, course, exam, class
`);

/** Nor is a code after one of these: "the ramp to level 4", "fuel level 2". */
export const OTHER_LEAD_INS = wordSet(`
  to, from, above, below, between, past, via, toward, towards, of, for, not,
  avoid, meet, meeting, appointment, battery, fuel, oil, charge, volume
`);

/** Make a statement about what stands before them: "level 3 is full". */
export const STATEMENTS = wordSet(`
  is, isn't, are, was, were, has, needs, costs, closed, full
`);

/** A number before one of these is an amount: "2 hours". */
export const UNITS = wordSet(`
  hour, hours, hr, hrs, minute, minutes, min, mins, day, days, night, nights,
  week, weeks, am, pm, a.m., p.m., o'clock, dollar, dollars, bucks, pound,
  pounds, quid, euro, euros, percent, degrees, mph, km, mile, miles, meters,
  metres, yards, feet, ft, steps, blocks, doors, cars, spaces, spots, bays,
  rows, aisles, levels, floors, flights, pillars, times
`);

/** End an address: "42 Green Street". */
export const STREETS = wordSet(`
  street, st, road, rd, avenue, ave, lane, ln, drive, dr, boulevard, blvd, way,
  place, square, terrace, crescent, court, parade, grove, gardens, highway
`);
