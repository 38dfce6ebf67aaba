import { createMMKV, deleteMMKV } from "react-native-mmkv";

export const keyValue = {
  open(id) {
    // By default MMKV discards a whole store whose checksum fails.
    const store = createMMKV({ id, recoveryStrategy: "recover-on-error" });

    return {
      get: (key) => store.getString(key),
      set: (key, value) => store.set(key, value),
      remove(key) {
        // MMKV answers false both for a missing key and for a failed write.
        if (!store.remove(key) && store.contains(key)) {
          throw new Error(`Failed to remove the key "${key}".`);
        }
      },
      keys: () => store.getAllKeys(),
      clear: () => store.clearAll(),
    };
  },

  destroy(id) {
    deleteMMKV(id);
  },
};
