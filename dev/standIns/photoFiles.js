export function createPhotoFiles(world) {
  function discard(shotUri) {
    world.shots = world.shots.filter((uri) => uri !== shotUri);
  }

  return {
    async keep(shotUri, name) {
      // The real move happens off the JavaScript thread.
      await Promise.resolve();
      if (world.isStorageFull) throw new Error("No space left on device");
      if (!world.shots.includes(shotUri)) throw new Error("No such file");
      discard(shotUri);
      world.photos[name] = shotUri;
    },
    discard,
    discardAllShots() {
      world.shots = [];
    },
    remove(name) {
      delete world.photos[name];
    },
    list: () => Object.keys(world.photos),
    uriOf: (name) => world.photos[name],
  };
}
