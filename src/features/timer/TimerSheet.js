import { useDispatch } from "react-redux";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Row from "../../../components/Row";
import Sheet from "../../../components/Sheet";
import { cancelTimer, extendTimer, EXTENSION_MIN } from "../../services/meter";
import { formatCountdown, formatMoment } from "../../utils/formatTime";
import { msLeft, wordTimeLeft } from "../../utils/meter";
import ReminderBanner from "./ReminderBanner";

export default function TimerSheet({ spot, now, onClose }) {
  const dispatch = useDispatch();
  const leftMs = msLeft(spot.timer, now);
  const isRunning = leftMs > 0;

  return (
    <Sheet
      title="Parking meter"
      onDismiss={onClose}
      buttons={<Button kind="main" label="Close" onPress={onClose} />}
    >
      <AppText
        kind="display"
        role="timer"
        aria-label={wordTimeLeft(spot.timer, now)}
      >
        {isRunning ? formatCountdown(leftMs) : "Expired"}
      </AppText>
      <AppText>
        {isRunning ? "Ends" : "Ended"} at {formatMoment(spot.timer.endsAt, now)}
      </AppText>
      <ReminderBanner />
      <Row>
        <Button
          label="Cancel timer"
          onPress={() => dispatch(cancelTimer(spot))}
        />
        <Button
          label={`+${EXTENSION_MIN} min`}
          onPress={() => dispatch(extendTimer(spot))}
        />
      </Row>
    </Sheet>
  );
}
