/**
 * Passes on the values from `subscribe` that differ from the one before, until
 * stopped. AppState and NetInfo both repeat themselves, and both can call a
 * listener once more after it is removed.
 */
export function watchChanges(subscribe, listener, knownValue) {
  let lastValue = knownValue;
  let isStopped = false;

  const unsubscribe = subscribe((value) => {
    if (isStopped || value === lastValue) return;
    lastValue = value;
    listener(value);
  });

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
