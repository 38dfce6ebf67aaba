import uuid from "react-native-uuid";
import { HOUR } from "../../src/utils/time";
import { createPermission } from "./permission";
import { createEntrance } from "./signal";

export function createNotifier(world, { appState, clock }) {
  const taps = createEntrance();

  function unschedule(id) {
    world.scheduledReminders = world.scheduledReminders.filter(
      (reminder) => reminder.id !== id,
    );
  }

  function deliverWhenDue(reminder) {
    // Without the grant, Android can hold an alarm back for an hour.
    const dueAt = reminder.isExact ? reminder.at : reminder.at + HOUR;
    clock.after(dueAt - world.now, () => {
      if (!world.scheduledReminders.includes(reminder)) return;
      unschedule(reminder.id);
      world.deliveredReminders.push(reminder);
    });
  }

  world.scheduledReminders.forEach(deliverWhenDue);

  return {
    ...createPermission(world, "notifications", appState),
    async schedule(at, title, body) {
      if (world.notifications !== "granted") return null;
      const reminder = {
        id: uuid.v4(),
        at,
        title,
        body,
        isExact: world.areExactAlarmsAllowed,
      };
      world.scheduledReminders.push(reminder);
      deliverWhenDue(reminder);
      return reminder.id;
    },
    cancel: async (id) => unschedule(id),
    listScheduled: async () => world.scheduledReminders.map(({ id }) => id),
    async dismissDelivered() {
      world.deliveredReminders = [];
    },
    watchTaps: taps.watch,

    tap: () => taps.send(),
  };
}
