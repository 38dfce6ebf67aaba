import { createSelector } from "@reduxjs/toolkit";
import { selectActiveSpot } from "../redux/activeSpotSlice";
import { phoneChanged, selectPhone } from "../redux/phoneSlice";
import { selectLeadMin } from "../redux/settingsSlice";
import { remindersFor } from "../utils/meter";
import { watchState } from "./watchState";

const selectReminders = createSelector(
  [selectActiveSpot, selectLeadMin],
  remindersFor,
);

/** Changes when the reminders do, or the grants that they were set under. */
const selectFingerprint = createSelector(
  [selectReminders, selectPhone],
  (reminders, { notificationAccess, areExactAlarmsAllowed }) =>
    JSON.stringify([reminders, notificationAccess, areExactAlarmsAllowed]),
);

async function matchReminders(reminders, { clock, notifier }) {
  const outdatedIds = await notifier.listScheduled();
  // New before old, so that a kill in between never leaves a meter unwatched.
  for (const { at, title, body } of reminders) {
    if (at > clock.now()) await notifier.schedule(at, title, body);
  }
  for (const id of outdatedIds) await notifier.cancel(id);
  if (reminders.length === 0) await notifier.dismissDelivered();
}

/** Keeps the scheduled reminders matching the active spot's timer. */
export function startReminders(store, device) {
  const report = (haveRemindersFailed) =>
    store.dispatch(phoneChanged({ haveRemindersFailed }));
  let queue = Promise.resolve();

  return watchState(store, selectFingerprint, () => {
    let isOvertaken = false;

    queue = queue.then(async () => {
      if (isOvertaken) return;
      try {
        await matchReminders(selectReminders(store.getState()), device);
        report(false);
      } catch {
        report(true);
      }
    });

    return () => {
      isOvertaken = true;
    };
  });
}
