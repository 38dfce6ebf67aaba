import { capitalize } from "../../text";
import {
  ALSO_PLAIN_SPEECH,
  LABELS,
  LEVEL_QUALIFIERS,
  NAMED_LEVELS,
  NUMBERED_LEVELS,
} from "./tables/labels";
import { isDigit, isIn, ordinalValue } from "./vocabulary";

const isLevelLabel = (word) => isIn(word, LABELS.level);

const levelPiece = (level, size) => ({
  kind: "labelled",
  size,
  meanings: [{ level }],
});

/** "roof", "ground floor", "basement 2", "basement level 2" */
export function namedLevel([name, ...rest]) {
  const level = NAMED_LEVELS.get(name?.key);
  if (!level) return null;

  const labels = isLevelLabel(rest[0]) ? 1 : 0;
  const number = rest[labels];
  if (isDigit(number) && NUMBERED_LEVELS.has(level)) {
    return levelPiece(level + number.key, labels + 2);
  }
  // In "rooftop level 7", the label is the number's.
  if (labels && !isDigit(number)) return levelPiece(level, 2);
  const kind = isIn(name, ALSO_PLAIN_SPEECH) ? "bare" : "name";
  return { ...levelPiece(level, 1), kind };
}

/** "level roof" */
export function labelThenNamedLevel([label, ...rest]) {
  const piece = isLevelLabel(label) && namedLevel(rest);
  return piece && { ...piece, size: piece.size + 1 };
}

/** "second basement" */
export function ordinalThenNamedLevel([ordinal, name, label]) {
  const number = ordinalValue(ordinal);
  const level = NAMED_LEVELS.get(name?.key);
  if (!number || !NUMBERED_LEVELS.has(level)) return null;
  return levelPiece(level + number, isLevelLabel(label) ? 3 : 2);
}

/** "lower level 2" */
export const qualifiedLevel = ([qualifier, label, number]) =>
  isIn(qualifier, LEVEL_QUALIFIERS) &&
  isLevelLabel(label) &&
  isDigit(number) &&
  levelPiece(`${capitalize(qualifier.key)} ${number.key}`, 3);
