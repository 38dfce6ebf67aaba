import { spotsDeleted } from "../redux/sharedActions";
import { removeLastFix } from "../storage/lastFixStorage";
import { addLoosePhotos } from "../storage/loosePhotoStorage";
import { removeSpot } from "../storage/spotStorage";
import { settleLoosePhotos } from "./photos";
import { tryWrite } from "./writes";

const photosOf = (spot) =>
  spot.photoNames.map((name) => ({ spotId: spot.id, name }));

/** Deletes spots with their photo files. A failed write keeps the rest. */
export const deleteSpots = (spots) => (dispatch) => {
  const photos = spots.flatMap(photosOf);
  const deletedIds = [];

  dispatch(
    tryWrite((records) => {
      // The last fix is often a copy of one of these spots' positions.
      removeLastFix(records);
      addLoosePhotos(records, photos);
      for (const { id } of spots) {
        removeSpot(records, id);
        deletedIds.push(id);
      }
    }),
  );
  dispatch(spotsDeleted(deletedIds));
  dispatch(settleLoosePhotos(photos));
};
