import { useState } from "react";
import AppText from "../../../components/AppText";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import Row from "../../../components/Row";
import { useDevice } from "../../context/DeviceContext";
import { AUDIO_ONLY_CAR } from "../../utils/car";
import SettingsGroup from "./SettingsGroup";
import SettingsRow from "./SettingsRow";

function problemWith({ status, cars }, { carLink, system }) {
  if (status === "refused") {
    return {
      message:
        "Bluetooth isn't allowed. Allow it for Pillarmark in your phone's settings.",
      action: { label: "Open settings", onPress: () => system.openSettings() },
    };
  }
  if (status === "off") {
    return { message: "Bluetooth is off. Turn it on, then look again." };
  }
  if (status === "ready" && cars.length === 0) {
    const remedy = carLink.hearsAudioCars
      ? "Pair your car in your phone's Bluetooth settings"
      : "Turn your car on";
    return { message: `No devices found. ${remedy}, then look again.` };
  }
  return null;
}

export default function CarPicker({ onChoose }) {
  const device = useDevice();
  const [search, setSearch] = useState({ status: "idle", cars: [] });
  const isLooking = search.status === "looking";
  const problem = problemWith(search, device);

  async function handleLook() {
    setSearch({ status: "looking", cars: [] });
    setSearch(await device.carLink.listCars());
  }

  return (
    <>
      <Row>
        <Button
          kind="main"
          icon="bluetooth"
          label={isLooking ? "Looking…" : "Look for my car"}
          isDisabled={isLooking}
          onPress={handleLook}
        />
      </Row>
      {problem && <Banner tone="warning" icon="bluetooth-off" {...problem} />}
      {search.cars.length > 0 && (
        <SettingsGroup caption="Choose your car">
          {search.cars.map((car) => (
            <SettingsRow
              key={car.deviceId}
              icon="bluetooth"
              label={car.name}
              onPress={() => onChoose(car)}
            />
          ))}
        </SettingsGroup>
      )}
      {!device.carLink.hearsAudioCars && (
        <>
          <AppText kind="detail">
            iPhone apps see only cars that offer Bluetooth Low Energy. For any
            other car, the Shortcuts app does the listening.
          </AppText>
          <Row>
            <Button
              label="Set up an audio-only car"
              onPress={() => onChoose(AUDIO_ONLY_CAR)}
            />
          </Row>
        </>
      )}
    </>
  );
}
