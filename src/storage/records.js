import uuid from "react-native-uuid";

const FORMAT = 1;

// The directory store lists the data stores: the one in use, then wiped ones.
const DIRECTORY_ID = "directory";
const STORE_IDS_KEY = "stores";
const FIRST_STORE_ID = "data";

const encode = (value) => JSON.stringify({ format: FORMAT, value });

function decode(text, isValid) {
  try {
    const { format, value } = JSON.parse(text);
    return format === FORMAT && isValid(value) ? value : null;
  } catch {
    return null;
  }
}

/** Versioned JSON records. Every call is synchronous, and a failed write throws. */
export function openRecords(keyValue) {
  const directory = keyValue.open(DIRECTORY_ID);
  const readStoreIds = () =>
    (directory.get(STORE_IDS_KEY) ?? FIRST_STORE_ID).split(" ");
  let store = keyValue.open(readStoreIds()[0]);

  return {
    /** Null when the record is missing or unreadable. */
    read: (key, isValid) => decode(store.get(key), isValid),
    write: (key, value) => store.set(key, encode(value)),
    remove: (key) => store.remove(key),
    keys: () => store.keys(),

    /** Answers for unreadable records too. */
    mentions: (key, text) => (store.get(key) ?? "").includes(text),

    /** Writes to a fixed key, first setting aside anything unreadable there. */
    overwrite(key, value, isValid) {
      const text = store.get(key);
      if (text !== undefined && decode(text, isValid) === null) {
        store.set(`unreadable:${key}:${uuid.v4()}`, text);
      }
      store.set(key, encode(value));
    },

    /**
     * Moves to a new store that holds only `firstRecords`. Text outlives
     * MMKV's clear in its file, so the old store is also marked for deletion.
     */
    startOver(firstRecords) {
      const freshId = `data-${uuid.v4()}`;
      const fresh = keyValue.open(freshId);
      for (const [key, value] of Object.entries(firstRecords)) {
        fresh.set(key, encode(value));
      }
      directory.set(STORE_IDS_KEY, [freshId, ...readStoreIds()].join(" "));

      const wiped = store;
      store = fresh;
      wiped.clear();
    },

    /** For launch only: deleting a store that MMKV has open may crash. */
    deleteWipedStores() {
      const [currentId, ...wipedIds] = readStoreIds();
      if (wipedIds.length === 0) return;
      wipedIds.forEach((id) => keyValue.destroy(id));
      directory.set(STORE_IDS_KEY, currentId);
    },
  };
}
