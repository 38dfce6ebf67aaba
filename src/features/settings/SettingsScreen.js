import { useSelector } from "react-redux";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import Screen from "../../../components/Screen";
import { useDevice } from "../../context/DeviceContext";
import { selectCar } from "../../redux/settingsSlice";
import ChoiceSetting from "./ChoiceSetting";
import PrivacySettings from "./PrivacySettings";
import SettingsGroup from "./SettingsGroup";
import SettingsRow from "./SettingsRow";

const UNITS = [
  { value: "metric", label: "Meters" },
  { value: "imperial", label: "Feet" },
];
const THEMES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];
const LEAD_TIMES = [
  { value: 5, label: "5 min before" },
  { value: 10, label: "10 min before" },
];

export default function SettingsScreen({ navigation }) {
  const { system } = useDevice();
  const car = useSelector(selectCar);

  return (
    <Screen title="Settings">
      <SettingsGroup caption="Display">
        <ChoiceSetting
          name="units"
          icon="ruler"
          label="Units"
          choices={UNITS}
        />
        <ChoiceSetting
          name="theme"
          icon="theme-light-dark"
          label="Theme"
          choices={THEMES}
        />
      </SettingsGroup>
      <SettingsGroup caption="Parking">
        <ChoiceSetting
          name="leadMin"
          icon="bell-outline"
          label="Meter reminder"
          choices={LEAD_TIMES}
        />
        <SettingsRow
          icon="bluetooth"
          label="Bluetooth car"
          value={car?.name ?? "None"}
          onPress={() => navigation.navigate("Car")}
        >
          <Icon name="chevron-right" size={20} />
        </SettingsRow>
      </SettingsGroup>
      <PrivacySettings />
      <AppText kind="caption">Pillarmark {system.appVersion}</AppText>
    </Screen>
  );
}
