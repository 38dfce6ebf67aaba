/** A clock that moves only when told to. */
export function createClock(world) {
  const timers = new Set();

  function start(ms, callback, repeats) {
    const timer = { dueAt: world.now + ms, ms, callback, repeats };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  const nextDue = (until) =>
    [...timers]
      .filter(({ dueAt }) => dueAt <= until)
      .sort((a, b) => a.dueAt - b.dueAt)[0];

  function advance(ms) {
    const until = world.now + ms;
    for (let timer = nextDue(until); timer; timer = nextDue(until)) {
      world.now = Math.max(world.now, timer.dueAt);
      if (timer.repeats) timer.dueAt = world.now + timer.ms;
      else timers.delete(timer);
      timer.callback();
    }
    world.now = until;
  }

  return {
    now: () => world.now,
    after: (ms, callback) => start(ms, callback, false),
    every: (ms, callback) => start(ms, callback, true),

    advance,
    /** Passes time as it does for a suspended app: timers fire late, and once. */
    skip(ms) {
      world.now += ms;
      advance(0);
    },
    countTimers: () => timers.size,
  };
}
