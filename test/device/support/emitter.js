/** Like React Native's, it still calls a listener removed during an emit. */
export function createEmitter() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (...args) => [...listeners].forEach((listener) => listener(...args)),
  };
}
