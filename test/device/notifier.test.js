import * as Notifications from "expo-notifications";

import { createNotifier } from "../../src/device/notifier";
import { createEmitter } from "./support/emitter";
import {
  DENIED_FOR_GOOD,
  DENIED_FOR_NOW,
  GRANTED,
  UNDETERMINED,
} from "./support/permissions";
import { describeOnAndroid } from "./support/platform";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = 1_700_000_000_000;
const LATER = NOW + 600_000;
const IOS_CAR_ID = "car-disconnected";
const ANDROID_CAR_ID = "expo-notifications://foreign_notifications?id=1";

let notifier;

const remind = (at = LATER) => notifier.schedule(at, "Meter", "Ends at 3:15");
const lastRequest = () =>
  Notifications.scheduleNotificationAsync.mock.lastCall[0];

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW });
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.scheduleNotificationAsync.mockImplementation(
    async ({ identifier }) => identifier,
  );
  notifier = createNotifier();
});

describe("access", () => {
  test("Android's denied before any question is unasked", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(DENIED_FOR_NOW);
    expect(await notifier.getAccess()).toBe("unasked");
  });

  test("a lasting denial is refused", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(DENIED_FOR_GOOD);
    expect(await notifier.getAccess()).toBe("refused");
  });

  test("a grant with notifications switched off is refused", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({
      ...GRANTED,
      status: "denied",
    });
    expect(await notifier.requestAccess()).toBe("refused");
  });
});

describe("reminders", () => {
  test("a reminder is set with its time and text", async () => {
    const identifier = await remind();
    expect(lastRequest()).toMatchObject({
      identifier,
      content: { title: "Meter", body: "Ends at 3:15", sound: true },
      trigger: { type: "date", date: LATER },
    });
  });

  test("a reminder that is already due is set 2 s ahead", async () => {
    await remind(NOW - 1);
    expect(lastRequest().trigger.date).toBe(NOW + 2000);
  });

  test("without permission nothing is set or asked", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
    expect(await remind()).toBeNull();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test("a native failure rejects", async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValue(
      new Error("Failed to schedule"),
    );
    await expect(remind()).rejects.toThrow("Failed to schedule");
  });

  test("a reminder shows and sounds while the app is in front", async () => {
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  test("a reminder is canceled by its id", async () => {
    const id = await remind();
    await notifier.cancel(id);
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
      id,
    );
  });

  test("the list holds reminders only", async () => {
    const id = await remind();
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: id },
      { identifier: IOS_CAR_ID },
    ]);
    expect(await notifier.listScheduled()).toEqual([id]);
  });

  test("clearing the tray spares the car's notification", async () => {
    const id = await remind();
    Notifications.getPresentedNotificationsAsync.mockResolvedValue(
      [IOS_CAR_ID, id, ANDROID_CAR_ID].map((identifier) => ({
        request: { identifier },
      })),
    );
    await notifier.dismissDelivered();
    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([[id]]);
  });
});

describeOnAndroid("the reminders' channel", () => {
  test("is important enough for a banner", async () => {
    await remind();
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      lastRequest().trigger.channelId,
      expect.objectContaining({
        importance: Notifications.AndroidImportance.HIGH,
      }),
    );
  });
});

describe("taps", () => {
  const listener = jest.fn();
  const keepResponse = (response) =>
    Notifications.getLastNotificationResponse.mockReturnValue(response);
  let responses;

  function tap(identifier) {
    const response = { notification: { request: { identifier } } };
    keepResponse(response);
    responses.emit(response);
  }

  beforeEach(() => {
    responses = createEmitter();
    keepResponse(null);
    Notifications.addNotificationResponseReceivedListener.mockImplementation(
      responses.add,
    );
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      keepResponse(null),
    );
  });

  test("the tap that started the app is delivered", async () => {
    tap(await remind());
    notifier.watchTaps(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("a delivered tap is not repeated for a later watch", async () => {
    const stop = notifier.watchTaps(listener);
    tap(await remind());
    stop();
    notifier.watchTaps(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("a tap after stop is not delivered", async () => {
    const stop = notifier.watchTaps(listener);
    stop();
    tap(await remind());
    expect(listener).not.toHaveBeenCalled();
  });

  test("a tap on the car's notification is not a reminder's", () => {
    notifier.watchTaps(listener);
    tap(IOS_CAR_ID);
    expect(listener).not.toHaveBeenCalled();
  });
});
