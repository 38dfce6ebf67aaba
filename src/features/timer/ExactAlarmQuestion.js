import { useDispatch, useSelector } from "react-redux";
import ConfirmDialog from "../../../components/ConfirmDialog";
import { useDevice } from "../../context/DeviceContext";
import { selectPhone } from "../../redux/phoneSlice";
import { selectSettings } from "../../redux/settingsSlice";
import { changeSettings } from "../../services/settings";

/** Asks once for the grant that Android 14 withholds by default. */
export default function ExactAlarmQuestion() {
  const dispatch = useDispatch();
  const { exactAlarms } = useDevice();
  const { areExactAlarmsAllowed, notificationAccess } =
    useSelector(selectPhone);
  const { askedForExactAlarms } = useSelector(selectSettings);
  const isNeeded = notificationAccess === "granted" && !areExactAlarmsAllowed;
  if (!isNeeded || askedForExactAlarms) return null;

  const handleAnswer = () =>
    dispatch(changeSettings({ askedForExactAlarms: true }));

  function handleConfirm() {
    handleAnswer();
    exactAlarms.openSettings();
  }

  return (
    <ConfirmDialog
      title="Get reminders on time?"
      message="Android can hold a reminder back for an hour unless you allow alarms and reminders for Pillarmark."
      cancelLabel="Not now"
      confirmLabel="Open settings"
      onCancel={handleAnswer}
      onConfirm={handleConfirm}
    />
  );
}
