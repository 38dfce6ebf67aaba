import { fitsLimit, hasCode } from "../code";
import { wordCode } from "../wordCode";
import { partLabelledBy } from "./vocabulary";

const LABEL_AND_KEYED_VALUE = /(\w+) (Roof|-\d|[A-Z\d]+)/g;

/**
 * The keys can spell any word in capitals, as in "Sec AT" or "Sec RED". So a
 * line that is exactly what `wordCode` writes is first read to the letter.
 */
export function readOwnWording(line) {
  const code = {};
  for (const [, label, value] of line.matchAll(LABEL_AND_KEYED_VALUE)) {
    const part = partLabelledBy({ key: label.toLowerCase() });
    if (part && fitsLimit(part, value)) code[part] = value;
  }
  const isOwn = line === wordCode(code) || line === wordCode(code, " ");
  return isOwn && hasCode(code) ? [code] : [];
}
