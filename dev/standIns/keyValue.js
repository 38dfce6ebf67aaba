export function createKeyValue(world) {
  const openIds = new Set();

  function checkSpace() {
    if (world.isStorageFull) throw new Error("No space left on device");
  }

  function open(id) {
    openIds.add(id);
    // As with MMKV, cleared text stays in the file until the store is destroyed.
    const file = (world.stores[id] ??= { entries: {}, cleared: [] });

    return {
      get: (key) => file.entries[key],
      keys: () => Object.keys(file.entries),
      set(key, text) {
        checkSpace();
        file.entries[key] = text;
      },
      remove(key) {
        checkSpace();
        delete file.entries[key];
      },
      clear() {
        file.cleared.push(file.entries);
        file.entries = {};
      },
    };
  }

  function destroy(id) {
    if (openIds.has(id)) throw new Error("Deleting an open store may crash.");
    delete world.stores[id];
  }

  return { open, destroy };
}
