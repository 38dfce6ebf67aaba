import { phoneChanged, selectPhone } from "../redux/phoneSlice";
import { stopAll } from "./watchState";

/** Keeps the store up to date on the network, the app's place and its grants. */
export function startPhoneWatcher(store, device) {
  const { appState, exactAlarms, network, notifier } = device;
  const report = (changes) => store.dispatch(phoneChanged(changes));

  async function handleAppState(isInFront) {
    report({ isInFront });
    if (!isInFront) return;
    // Grants change in the system's settings, while the app is away.
    report({
      areExactAlarmsAllowed: exactAlarms.areAllowed(),
      notificationAccess: await notifier.getAccess(),
    });
  }

  handleAppState(appState.isInFront());
  return stopAll([
    appState.watch(handleAppState),
    network.watch((isOnline) => report({ isOnline })),
  ]);
}

export const askForNotifications =
  () =>
  async (dispatch, getState, { notifier }) => {
    const notificationAccess = await notifier.requestAccess();
    dispatch(phoneChanged({ notificationAccess }));
  };

/** Asks while the phone still will. After that, only its settings can allow them. */
export const allowNotifications =
  () =>
  (dispatch, getState, { system }) => {
    const { notificationAccess } = selectPhone(getState());
    if (notificationAccess === "unasked") dispatch(askForNotifications());
    else system.openSettings();
  };
