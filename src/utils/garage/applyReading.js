import { joinFilled } from "../text";
import { fitsLimit } from "./code";
import { CUT_MARK } from "./readGarageLine";
import { withLevelColor } from "./recallGarage";

/** The fields of a spot that a typed line can change. */
export function lineFieldsOf(spot) {
  const { level, section, pillar, colorTag, isColorChosen, note } = spot;
  return { level, section, pillar, colorTag, isColorChosen, note };
}

/**
 * Lays a reading over the fields as they were `before` the line was begun.
 * Words that the note has no room for are left out whole, and reported.
 */
export function applyReading(reading, before, garage) {
  const { note: words = "", ...code } = reading;
  const note = joinFilled([before.note, words], ", ");
  const isNoteFull = words.endsWith(CUT_MARK) || !fitsLimit("note", note);

  const fields = {
    ...before,
    ...withLevelColor(code, before, garage),
    isColorChosen: before.isColorChosen || "colorTag" in code,
    note: isNoteFull ? before.note : note,
  };
  return { fields, isNoteFull };
}
