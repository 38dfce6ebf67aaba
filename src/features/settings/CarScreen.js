import { useDispatch, useSelector } from "react-redux";
import AppText from "../../../components/AppText";
import Screen from "../../../components/Screen";
import { selectCar } from "../../redux/settingsSlice";
import { changeSettings, chooseCar } from "../../services/settings";
import CarPicker from "./CarPicker";
import ChosenCar from "./ChosenCar";

export default function CarScreen() {
  const dispatch = useDispatch();
  const car = useSelector(selectCar);

  return (
    <Screen title="Bluetooth car">
      <AppText>
        {
          "Pillarmark can offer to save your spot when your car's Bluetooth disconnects."
        }
      </AppText>
      {car ? (
        <ChosenCar
          car={car}
          onChange={(changed) => dispatch(changeSettings({ car: changed }))}
        />
      ) : (
        <CarPicker onChoose={(picked) => dispatch(chooseCar(picked))} />
      )}
    </Screen>
  );
}
