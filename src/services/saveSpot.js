import uuid from "react-native-uuid";
import { selectActiveSpot } from "../redux/activeSpotSlice";
import { spotSaved } from "../redux/sharedActions";
import { readLastFix } from "../storage/lastFixStorage";
import {
  removeSpot,
  writeActiveSpotId,
  writeSpot,
} from "../storage/spotStorage";
import { NO_POSITION, positionFromFix } from "../utils/geo/position";
import { endedSpot, newSpot } from "../utils/spot";
import { tidyUp, tryWrite } from "./writes";

function lastKnownPosition(records, now) {
  const fix = readLastFix(records);
  // A fix from the future means that the clock was set back: its age is unknown.
  return fix && fix.at < now ? positionFromFix(fix, now) : NO_POSITION;
}

/**
 * Stores a new active spot at once, and returns whether that worked. The
 * locator then sharpens its position.
 */
export const saveSpot =
  (origin) =>
  (dispatch, getState, { clock, records }) => {
    const now = clock.now();
    const previous = selectActiveSpot(getState());
    const replaced = previous && endedSpot(previous, now);
    const spot = {
      ...newSpot(uuid.v4(), origin, now),
      ...lastKnownPosition(records, now),
    };

    const isStored = dispatch(
      tryWrite(() => {
        writeSpot(records, spot);
        writeActiveSpotId(records, spot.id);
      }),
    );
    if (!isStored) {
      dispatch(tidyUp(() => removeSpot(records, spot.id)));
      return false;
    }

    if (replaced) dispatch(tidyUp(() => writeSpot(records, replaced)));
    dispatch(spotSaved({ spot, replaced }));
    return true;
  };
