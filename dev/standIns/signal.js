export function createSignal() {
  const listeners = new Set();

  return {
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    send: (value) => listeners.forEach((listener) => listener(value)),
    isWatched: () => listeners.size > 0,
  };
}

/** A signal that keeps what is sent before the app listens, as a cold start does. */
export function createEntrance() {
  const signal = createSignal();
  const kept = [];

  return {
    watch(listener) {
      kept.splice(0).forEach((value) => listener(value));
      return signal.watch(listener);
    },
    send: (value) =>
      signal.isWatched() ? signal.send(value) : kept.push(value),
  };
}
