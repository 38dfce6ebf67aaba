import { useDispatch } from "react-redux";
import Chip from "../../../components/Chip";
import Row from "../../../components/Row";
import Section from "../../../components/Section";
import { startTimer } from "../../services/meter";
import ExactAlarmQuestion from "./ExactAlarmQuestion";
import MeterChip from "./MeterChip";
import ReminderBanner from "./ReminderBanner";

const DURATIONS_MIN = [15, 30, 60];

export default function MeterSection({ spot }) {
  const dispatch = useDispatch();

  if (spot.timer) {
    return (
      <Section caption="Meter">
        <MeterChip spot={spot} />
        <ReminderBanner />
        <ExactAlarmQuestion />
      </Section>
    );
  }

  return (
    <Section caption="Meter">
      <Row>
        {DURATIONS_MIN.map((minutes) => (
          <Chip
            key={minutes}
            text={`${minutes} min`}
            label={`${minutes} min meter`}
            onPress={() => dispatch(startTimer(spot, minutes))}
          />
        ))}
      </Row>
    </Section>
  );
}
