// A photo is loose while it is being added to a spot or taken from one. The
// list lets the next launch delete exactly the files that a kill stranded.
import { isText, listOf, orNull, shape } from "./shapes";

export const LOOSE_PHOTOS_KEY = "loosePhotos";

const isPhotoList = listOf(shape({ spotId: orNull(isText), name: isText }));

export const readLoosePhotos = (records) =>
  records.read(LOOSE_PHOTOS_KEY, isPhotoList) ?? [];

export function addLoosePhotos(records, photos) {
  if (photos.length === 0) return;
  const all = [...readLoosePhotos(records), ...photos];
  records.overwrite(LOOSE_PHOTOS_KEY, all, isPhotoList);
}

export function removeLoosePhotos(records, photos) {
  if (photos.length === 0) return;
  const names = new Set(photos.map(({ name }) => name));
  const rest = readLoosePhotos(records).filter(({ name }) => !names.has(name));
  records.overwrite(LOOSE_PHOTOS_KEY, rest, isPhotoList);
}
