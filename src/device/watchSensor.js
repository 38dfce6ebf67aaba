import { ignoreFailure } from "./ignoreFailure";

const REMOVAL_DELAY_MS = 500;

/**
 * Runs an expo-location watch, which starts asynchronously, behind a stop
 * function that is safe at any moment. A watch that cannot start stays silent.
 */
export function watchSensor(start, listener) {
  let isStopped = false;

  const started = start((reading) => {
    if (!isStopped) listener(reading);
  });
  started.catch(ignoreFailure);

  // An iOS watch removed just after its start keeps running, and removing one
  // while Android pauses or resumes its watches can crash. A delay avoids both.
  const removeLater = (subscription) =>
    setTimeout(() => subscription.remove(), REMOVAL_DELAY_MS);

  return () => {
    isStopped = true;
    started.then(removeLater, ignoreFailure);
  };
}
