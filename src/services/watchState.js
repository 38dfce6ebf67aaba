/**
 * Like an effect for the store: runs `start` with the selected value, now and
 * each time that it changes, after stopping what the last run started.
 */
export function watchState(store, select, start) {
  let value = select(store.getState());
  let stop = start(value);

  const unsubscribe = store.subscribe(() => {
    const next = select(store.getState());
    if (next === value) return;
    value = next;
    stop?.();
    stop = start(value);
  });

  return () => {
    unsubscribe();
    stop?.();
  };
}

/** Joins several stop functions into one. */
export const stopAll = (stops) => () => stops.forEach((stop) => stop());
