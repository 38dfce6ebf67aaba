import { useDispatch, useSelector } from "react-redux";
import Banner from "../../../components/Banner";
import { useDevice } from "../../context/DeviceContext";
import { selectAreNotificationsOff, selectPhone } from "../../redux/phoneSlice";
import { allowNotifications } from "../../services/phone";

function useReminderProblem() {
  const dispatch = useDispatch();
  const { exactAlarms } = useDevice();
  const areNotificationsOff = useSelector(selectAreNotificationsOff);
  const { areExactAlarmsAllowed, haveRemindersFailed } =
    useSelector(selectPhone);

  if (areNotificationsOff) {
    return {
      message: "Notifications are off, so the countdown shows only in the app.",
      action: {
        label: "Allow notifications",
        onPress: () => dispatch(allowNotifications()),
      },
    };
  }
  if (haveRemindersFailed) {
    return {
      message:
        "Your phone didn't take the reminders. Watch the countdown in the app.",
    };
  }
  if (!areExactAlarmsAllowed) {
    return {
      message: "Reminders can come up to an hour late until you allow alarms.",
      action: {
        label: "Allow alarms",
        onPress: () => exactAlarms.openSettings(),
      },
    };
  }
  return null;
}

/** Says why reminders may not come, or not on time. */
export default function ReminderBanner() {
  const problem = useReminderProblem();
  return (
    problem && <Banner tone="warning" icon="bell-alert-outline" {...problem} />
  );
}
