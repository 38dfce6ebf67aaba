import { isMarkedLevel } from "./bareCodes";
import { joinWords, takeWhile } from "./scan";
import {
  GARAGES,
  LANDMARKS,
  NUMBERED_THINGS,
  STREETS,
  UNITS,
} from "./tables/context";
import { LABELS, LABELS_OF_GARAGES, VALUE_PREFIXES } from "./tables/labels";
import {
  isFiller,
  isIn,
  isKnown,
  isNumber,
  isShortCode,
  labelledPart,
  matches,
} from "./vocabulary";

const LONGEST_STREET_NAME = 3;

/** A table's entry of two words: "car park", "lower ground". */
function tableEntry([first, second]) {
  const key = `${first.key} ${second?.key}`;
  return isKnown({ key }) && { size: 2, key };
}

/** "gate B12", "terminal 2", "ticket no. 88" */
function numberedThing([thing, ...rest]) {
  const prefixes = takeWhile(rest, (word) => isIn(word, VALUE_PREFIXES));
  const value = rest[prefixes.length];
  const ownsValue = isIn(thing, GARAGES)
    ? !isMarkedLevel(value)
    : isIn(thing, LANDMARKS, NUMBERED_THINGS);
  const size = prefixes.length + 2;
  return ownsValue && isShortCode(value) && { size, key: thing.key };
}

/** "2 hours" */
const amount = ([number, unit]) =>
  isNumber(number) && isIn(unit, UNITS) && { size: 2, key: unit.key };

/** "42 Green Street" */
function address([number, ...rest]) {
  if (!isNumber(number)) return null;
  const name = takeWhile(
    rest.slice(0, LONGEST_STREET_NAME),
    (word) => !labelledPart(word) && !isFiller(word) && !isNumber(word),
  );
  const street = name.findIndex((word) => isIn(word, STREETS));
  return street >= 0 && { size: street + 2, key: name[street].key };
}

/** "level 2 charger" gives a charger's speed, not its floor. */
const chargerSpeed = ([label, speed, charger]) =>
  label.key === "level" &&
  matches(speed, /^[123]$/) &&
  matches(charger, /^charg(er|ers|ing)$/) && { size: 3, key: "charger" };

/** Keeps a label's number from the words after it: "level 3 Main Street". */
const unlessLabelled = (words, rule) => {
  const labelled = new Set(
    words.filter((_, at) => labelledPart(words[at - 1])),
  );
  return (clause) => !labelled.has(clause[0]) && rule(clause);
};

/** In "deck B level 3", the deck is the garage. */
function markGarages(words) {
  const mayBeGarage = (word) => isIn(word, LABELS_OF_GARAGES);
  const hasOtherLevel = words.some(
    (word) => isIn(word, LABELS.level) && !mayBeGarage(word),
  );
  return words.map((word) =>
    hasOtherLevel && mayBeGarage(word) ? { ...word, key: "garage" } : word,
  );
}

/**
 * Makes one word of each phrase, known by its main word. A number that belongs
 * to something else is thereby out of the later steps' sight.
 */
export function joinPhrases(singleWords) {
  const words = markGarages(joinWords(singleWords, [tableEntry]));
  return joinWords(words, [
    chargerSpeed,
    numberedThing,
    amount,
    unlessLabelled(words, address),
  ]);
}
