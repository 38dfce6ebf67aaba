import { useState } from "react";
import { applyReading, lineFieldsOf } from "../../utils/garage/applyReading";
import { fitsLimit } from "../../utils/garage/code";
import { readGarageLine } from "../../utils/garage/readGarageLine";

// `before` holds the spot's fields as they were when the line was begun.
const NO_LINE = {
  before: null,
  readings: [],
  applied: null,
  isNoteFull: false,
};

/** Applies a typed or dictated line to the spot, through `onStore`. */
export function useGarageLine(spot, garage, onStore) {
  const [line, setLine] = useState(NO_LINE);
  const [hasFocus, setHasFocus] = useState(false);
  const [isAllStored, setIsAllStored] = useState(true);
  const [linesEnded, setLinesEnded] = useState(0);

  function apply(applied, readings = line.readings) {
    const before = line.before ?? lineFieldsOf(spot);
    const { fields, isNoteFull } = applyReading(applied, before, garage);
    setIsAllStored(onStore(fields) && !isNoteFull);
    setLine({ before, readings, applied, isNoteFull });
  }

  function read(text) {
    if (!fitsLimit("line", text)) {
      setIsAllStored(false);
      return;
    }
    const readings = readGarageLine(text);
    apply(readings[0], readings);
  }

  /** An edit made some other way ends the line and empties its box. */
  function giveWayTo(changes) {
    if (!line.before) return;
    // Emptying the box now would end iOS dictation, or lose words.
    if (hasFocus || !isAllStored) {
      setLine({ ...line, before: { ...line.before, ...changes } });
      return;
    }
    setLine(NO_LINE);
    setLinesEnded(linesEnded + 1);
  }

  return {
    boxKey: linesEnded,
    isBegun: line.before !== null,
    isNoteFull: line.isNoteFull,
    otherReadings: line.readings.filter((reading) => reading !== line.applied),
    apply,
    giveWayTo,
    read,
    setHasFocus,
  };
}
