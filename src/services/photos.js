import uuid from "react-native-uuid";
import { toastShown } from "../redux/toastSlice";
import {
  addLoosePhotos,
  readLoosePhotos,
  removeLoosePhotos,
} from "../storage/loosePhotoStorage";
import { spotMentions } from "../storage/spotStorage";
import { MOST_PHOTOS } from "../utils/spot";
import { changeSpot, findSpot } from "./changeSpot";
import { tidyUp, tryWrite } from "./writes";

export const photoFailed = () =>
  toastShown(
    "The photo wasn't stored. Your phone may be full. The spot is kept.",
    "error",
  );

/** Deletes the file of each photo that its spot's record does not name. */
export const settleLoosePhotos =
  (photos) =>
  (dispatch, getState, { photoFiles }) =>
    dispatch(
      tidyUp((records) => {
        for (const { spotId, name } of photos) {
          if (!spotMentions(records, spotId, name)) photoFiles.remove(name);
        }
        removeLoosePhotos(records, photos);
      }),
    );

/**
 * Goes by the list of loose photos, never by which spots exist: a damaged
 * store can open empty, and would take every photo with it.
 */
export const deleteStrandedPhotos =
  () =>
  (dispatch, getState, { photoFiles, records }) => {
    dispatch(settleLoosePhotos(readLoosePhotos(records)));
    dispatch(tidyUp(() => photoFiles.discardAllShots()));
  };

export const discardShot =
  (shotUri) =>
  (dispatch, getState, { photoFiles }) =>
    dispatch(tidyUp(() => photoFiles.discard(shotUri)));

const attachPhoto =
  ({ spotId, name }) =>
  (dispatch, getState) => {
    const spot = findSpot(getState(), spotId);
    if (!spot || spot.photoNames.length >= MOST_PHOTOS) return;
    dispatch(changeSpot(spotId, { photoNames: [...spot.photoNames, name] }));
  };

export const keepPhoto =
  (spotId, shotUri) =>
  async (dispatch, getState, { photoFiles, records }) => {
    const photo = { spotId, name: `${uuid.v4()}.jpg` };
    try {
      addLoosePhotos(records, [photo]);
      await photoFiles.keep(shotUri, photo.name);
      dispatch(attachPhoto(photo));
    } catch {
      dispatch(photoFailed());
      dispatch(discardShot(shotUri));
    }
    dispatch(settleLoosePhotos([photo]));
  };

export const removePhoto = (spot, name) => (dispatch) => {
  const loose = [{ spotId: spot.id, name }];
  if (!dispatch(tryWrite((records) => addLoosePhotos(records, loose)))) return;

  const photoNames = spot.photoNames.filter((other) => other !== name);
  dispatch(changeSpot(spot.id, { photoNames }));
  dispatch(settleLoosePhotos(loose));
};
