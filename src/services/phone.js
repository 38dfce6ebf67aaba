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

/** Resolves to the access that the named adapter has after asking. */
export const askPermission =
  (adapterName) => async (dispatch, getState, device) => {
    dispatch(phoneChanged({ isAskingPermission: true }));
    try {
      return await device[adapterName].requestAccess();
    } finally {
      dispatch(phoneChanged({ isAskingPermission: false }));
    }
  };

export const askForNotifications = () => async (dispatch) => {
  const notificationAccess = await dispatch(askPermission("notifier"));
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
