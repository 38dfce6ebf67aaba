import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";
import { joinFilled } from "./text";
import { DAY, MINUTE, SECOND } from "./time";

/** "8:12 AM" or "08:12", as the phone's locale has it. */
export function formatClock(time) {
  return new Date(time).toLocaleTimeString(undefined, {
    hour: "numeric",
    minute: "2-digit",
  });
}

/** "today", "yesterday" or "Sat, Jan 2", with the year when it differs. */
function formatDay(time, now) {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return "today";
  if (daysAgo === 1) return "yesterday";
  return new Date(time).toLocaleDateString("en-US", {
    weekday: "short",
    month: "short",
    day: "numeric",
    ...(!isSameYear(time, now) && { year: "numeric" }),
  });
}

/** "yesterday, 8:12 AM" */
export function formatDayAndClock(time, now) {
  return `${formatDay(time, now)}, ${formatClock(time)}`;
}

/** "8:12 AM" for today, else "8:12 AM yesterday" or "8:12 AM Sat, Jan 2". */
export function formatMoment(time, now) {
  const day = formatDay(time, now);
  return day === "today" ? formatClock(time) : `${formatClock(time)} ${day}`;
}

/** "24 min", "2 h" or "2 h 20 min" */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return joinFilled([`${hours} h`, minutes > 0 && `${minutes} min`], " ");
}

/** "just now", "2 h 20 min ago" or "12 days ago" */
export function formatAgo(time, now) {
  const elapsedMs = now - new Date(time).getTime();
  if (elapsedMs < MINUTE) return "just now";
  if (elapsedMs >= 2 * DAY) return `${Math.floor(elapsedMs / DAY)} days ago`;
  return `${formatMinutes(Math.floor(elapsedMs / MINUTE))} ago`;
}

/** "14:05" or "1:14:05" */
export function formatCountdown(ms) {
  const totalSeconds = Math.ceil(ms / SECOND);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = twoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${twoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

const twoDigits = (number) => String(number).padStart(2, "0");
