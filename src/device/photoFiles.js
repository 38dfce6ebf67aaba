import { Directory, File, Paths } from "expo-file-system";

const photoFolder = () => new Directory(Paths.document, "photos");
const photo = (name) => new File(photoFolder(), name);

// expo-camera writes every shot here, on both platforms.
const shotFolder = () => new Directory(Paths.cache, "Camera");

// expo-file-system throws when asked to delete a missing path.
function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const photoFiles = {
  async keep(shotUri, name) {
    photoFolder().create({ idempotent: true });
    await new File(shotUri).move(photo(name));
  },

  discard: (shotUri) => deleteIfPresent(new File(shotUri)),

  discardAllShots: () => deleteIfPresent(shotFolder()),

  remove: (name) => deleteIfPresent(photo(name)),

  list() {
    const folder = photoFolder();
    return folder.exists ? folder.list().map((file) => file.name) : [];
  },

  uriOf: (name) => photo(name).uri,
};
