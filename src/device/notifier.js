import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import uuid from "react-native-uuid";

import { accessAfterAsking, accessBeforeAsking } from "./access";

const CHANNEL_ID = "meter";
const MIN_DELAY_MS = 2000;

// The prefix tells a meter reminder from the car's notification.
const ID_PREFIX = "meter-";
const isReminderId = (id) => id.startsWith(ID_PREFIX);

const getAccess = () =>
  Notifications.getPermissionsAsync().then(accessBeforeAsking);

const requestAccess = () =>
  Notifications.requestPermissionsAsync().then(accessAfterAsking);

async function schedule(at, title, body) {
  // The library schedules without permission, and the reminder never shows.
  if ((await getAccess()) !== "granted") return null;

  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Meter reminders",
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }

  return Notifications.scheduleNotificationAsync({
    identifier: ID_PREFIX + uuid.v4(),
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // Android drops a date that has just passed, and iOS rejects it.
      date: Math.max(at, Date.now() + MIN_DELAY_MS),
      channelId: CHANNEL_ID,
    },
  });
}

const cancel = (id) => Notifications.cancelScheduledNotificationAsync(id);

async function listScheduled() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier).filter(isReminderId);
}

async function dismissDelivered() {
  const delivered = await Notifications.getPresentedNotificationsAsync();
  const ids = delivered.map(({ request }) => request.identifier);
  for (const id of ids.filter(isReminderId)) {
    await Notifications.dismissNotificationAsync(id);
  }
}

function watchTaps(listener) {
  let isStopped = false;

  // The library keeps the latest tap, cold start or not, until it is cleared.
  function deliverKeptTap() {
    const response = Notifications.getLastNotificationResponse();
    if (isStopped || !response) return;
    Notifications.clearLastNotificationResponse();
    if (isReminderId(response.notification.request.identifier)) listener();
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(deliverKeptTap);
  deliverKeptTap();

  return () => {
    isStopped = true;
    subscription.remove();
  };
}

export function createNotifier() {
  // By default a reminder is hidden while the app is in front, and Android
  // shows no banner for a silent one.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getAccess,
    requestAccess,
    schedule,
    cancel,
    listScheduled,
    dismissDelivered,
    watchTaps,
  };
}
