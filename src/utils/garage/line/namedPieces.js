import { looksBack } from "./labelledPieces";
import { nameAt } from "./nameAt";
import { LABELS_OF_NAMES, PLAIN_NAMES } from "./tables/labels";
import { SIGN_NAMES } from "./tables/signNames";
import { isColor, isIn, labelledPart } from "./vocabulary";

const isCapitalized = (word) => /^[A-Z][a-z]/.test(word.text);

function colorPiece(part, color, value) {
  const tag = { colorTag: color.key };
  const named = { [part]: value };
  return {
    // On its own, "green space" is not a pillar.
    kind: part === "pillar" ? "unlikelyName" : "colorName",
    size: 2,
    meanings: [{ ...named, ...tag }],
    fallbacks: [tag, named],
  };
}

function namePiece(label, name) {
  const part = labelledPart(label);
  const [first] = name.words;
  if (isColor(first)) return colorPiece(part, first, name.value);
  if (part === "pillar") return null;

  const isOnSigns = name.words.some((word) =>
    isIn(word, SIGN_NAMES, PLAIN_NAMES[part]),
  );
  const followsLabel = label.start < first.start;
  const isLikely = isIn(label, LABELS_OF_NAMES)
    ? isOnSigns || (followsLabel && isCapitalized(first))
    : isOnSigns && followsLabel;
  return {
    kind: isLikely ? "name" : "unlikelyName",
    size: name.words.length + 1,
    meanings: [{ [part]: name.value }],
  };
}

/** "section Cat in the Hat", "level orange" */
export function labelThenName([label, ...rest]) {
  const part = labelledPart(label);
  const name = part && nameAt(rest, part);
  return name && namePiece(label, name);
}

/** In "Disneyland section Goofy", the name after the label is its value. */
function hasNameAfter([label, ...rest]) {
  const name = !isColor(rest[0]) && nameAt(rest, labelledPart(label));
  return name && !looksBack(rest.slice(name.words.length));
}

/** "macaw level", "yellow zone" */
export function nameThenLabel(words) {
  const size = words.findIndex(labelledPart);
  const fromLabel = words.slice(size);
  if (size < 1 || !looksBack(fromLabel)) return null;
  if (!isColor(words[0]) && hasNameAfter(fromLabel)) return null;

  const [label] = fromLabel;
  const name = nameAt(words, labelledPart(label));
  return name?.words.length === size && namePiece(label, name);
}
