import { formatClock, formatMinutes } from "./formatTime";
import { wordCode } from "./garage/wordCode";
import { MINUTE } from "./time";

export const msLeft = (timer, now) => Date.parse(timer.endsAt) - now;

/** "24 min left" or "Expired" */
export function wordTimeLeft(timer, now) {
  const minutesLeft = Math.ceil(msLeft(timer, now) / MINUTE);
  return minutesLeft > 0 ? `${formatMinutes(minutesLeft)} left` : "Expired";
}

/**
 * The reminders of a spot's timer, past ones included. They give the clock
 * time, which stays true when a reminder comes late.
 */
export function remindersFor(spot, leadMin) {
  if (!spot?.timer) return [];

  const endsAt = Date.parse(spot.timer.endsAt);
  const clock = formatClock(endsAt);
  const body = wordCode(spot) || "Tap to find your car.";
  return [
    { at: endsAt - leadMin * MINUTE, title: `Meter ends at ${clock}`, body },
    { at: endsAt, title: `Meter expired at ${clock}`, body },
  ];
}
