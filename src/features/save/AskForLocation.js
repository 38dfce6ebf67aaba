import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/Button";
import Explanation from "../../../components/Explanation";
import Screen from "../../../components/Screen";
import { selectSettings } from "../../redux/settingsSlice";
import { changeSettings } from "../../services/settings";
import Waiting from "./Waiting";

/** Brings up the system's question, after one sentence the first time. */
export default function AskForLocation({ onAsk }) {
  const dispatch = useDispatch();
  const { onboarded } = useSelector(selectSettings);

  useEffect(() => {
    if (onboarded) onAsk();
  }, [onAsk, onboarded]);

  if (onboarded) return <Waiting />;
  return (
    <Screen
      title="Park Here"
      buttons={
        <Button
          kind="main"
          label="Continue"
          onPress={() => dispatch(changeSettings({ onboarded: true }))}
        />
      }
    >
      <Explanation
        icon="crosshairs-gps"
        title="Mark your spot"
        message="Pillarmark uses your location to mark your car and lead you back, only while the app is open."
      />
    </Screen>
  );
}
