import { selectSettings, settingsChanged } from "../redux/settingsSlice";
import { toastShown } from "../redux/toastSlice";
import { writeSettings } from "../storage/settingsStorage";
import { askForNotifications } from "./phone";
import { tryWrite } from "./writes";

/** Returns whether the change was stored. */
export const changeSettings = (changes) => (dispatch, getState) => {
  const settings = { ...selectSettings(getState()), ...changes };
  const isStored = dispatch(
    tryWrite((records) => writeSettings(records, settings)),
  );
  if (isStored) dispatch(settingsChanged(changes));
  return isStored;
};

/** With no ad vendor, consent is all that the app holds about ads. */
export const deleteAdIdentifiers = () => (dispatch) => {
  if (dispatch(changeSettings({ adConsent: false }))) {
    dispatch(toastShown("Ad consent cleared. No ad identifiers are held."));
  }
};

export const chooseCar =
  ({ deviceId, name }) =>
  (dispatch) => {
    const car = { deviceId, name, mode: "prompt" };
    if (dispatch(changeSettings({ car }))) dispatch(askForNotifications());
  };
