import { useDispatch, useSelector } from "react-redux";
import AppText from "../../../components/AppText";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import Row from "../../../components/Row";
import { selectAreNotificationsOff } from "../../redux/phoneSlice";
import { allowNotifications } from "../../services/phone";
import { isAudioOnly } from "../../utils/car";
import AutomationSteps from "./AutomationSteps";
import RadioRows from "./RadioRows";
import SettingsGroup from "./SettingsGroup";

const ASKING_MODES = [
  { value: "off", label: "Do nothing" },
  { value: "prompt", label: "Ask to save" },
];
const ALL_MODES = [
  ...ASKING_MODES,
  { value: "auto", label: "Save automatically" },
];

export default function ChosenCar({ car, onChange }) {
  return (
    <>
      <SettingsGroup caption={`When ${car.name} disconnects`}>
        <RadioRows
          choices={isAudioOnly(car) ? ASKING_MODES : ALL_MODES}
          chosen={car.mode}
          onChoose={(mode) => onChange({ ...car, mode })}
        />
      </SettingsGroup>
      {isAudioOnly(car) ? <AutomationSteps /> : <WhenPocketed />}
      <Row>
        <Button label="Forget this car" onPress={() => onChange(null)} />
      </Row>
    </>
  );
}

function WhenPocketed() {
  const dispatch = useDispatch();
  const areNotificationsOff = useSelector(selectAreNotificationsOff);

  return (
    <>
      <AppText kind="detail">
        Pillarmark never uses your location in the background, so when it is not
        open you get a notification, and the save happens when you tap it. This
        is best effort: force-stopping the app or a battery saver can silence
        it.
      </AppText>
      {areNotificationsOff && (
        <Banner
          tone="warning"
          icon="bell-alert-outline"
          message="Notifications are off, so you are asked only when you open the app."
          action={{
            label: "Allow notifications",
            onPress: () => dispatch(allowNotifications()),
          }}
        />
      )}
    </>
  );
}
