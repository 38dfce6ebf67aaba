import { selectActiveSpot } from "../redux/activeSpotSlice";
import { historyLoaded } from "../redux/historySlice";
import { listSpotIds, readEndedSpot } from "../storage/spotStorage";

const BATCH_SIZE = 250;

/** Reads History in batches, so taps get through. Returns what cancels it. */
export const loadHistory =
  () =>
  (dispatch, getState, { clock, records }) => {
    const spots = [];
    let cancel = clock.after(0, () => readBatch(listSpotIds(records)));

    function readBatch(unreadIds) {
      for (const id of unreadIds.splice(-BATCH_SIZE)) {
        const spot = readEndedSpot(records, id);
        if (spot) spots.push(spot);
      }
      if (unreadIds.length === 0) finish();
      else cancel = clock.after(0, () => readBatch(unreadIds));
    }

    function finish() {
      // Listed again, since the driver may have deleted spots between batches.
      const endedIds = new Set(listSpotIds(records));
      endedIds.delete(selectActiveSpot(getState())?.id);
      dispatch(historyLoaded(spots.filter(({ id }) => endedIds.has(id))));
    }

    return () => cancel();
  };
