import { allDataDeleted } from "../redux/sharedActions";
import { toastShown } from "../redux/toastSlice";
import { LOOSE_PHOTOS_KEY } from "../storage/loosePhotoStorage";
import { deleteStrandedPhotos } from "./photos";
import { tryWrite } from "./writes";

/**
 * Returns whether the wipe happened. One write decides it, and launch finishes
 * whatever a kill cuts off. Reminders and the car's link follow the store.
 */
export const deleteAllData =
  () =>
  (dispatch, getState, { photoFiles }) => {
    const isWiped = dispatch(
      tryWrite((records) => {
        const photos = photoFiles
          .list()
          .map((name) => ({ spotId: null, name }));
        records.startOver({ [LOOSE_PHOTOS_KEY]: photos });
      }),
    );
    if (!isWiped) return false;

    dispatch(allDataDeleted());
    dispatch(deleteStrandedPhotos());
    dispatch(toastShown("All data deleted"));
    return true;
  };
