import { useNavigation } from "@react-navigation/native";
import { ErrorBoundary } from "react-error-boundary";
import { useSelector } from "react-redux";
import Button from "../components/Button";
import Explanation from "../components/Explanation";
import Screen from "../components/Screen";
import { selectActiveSpot } from "../src/redux/activeSpotSlice";
import { hasCode } from "../src/utils/garage/code";
import { speakCode } from "../src/utils/garage/wordCode";
import { joinFilled } from "../src/utils/text";
import { goHome } from "./navigator";

/** Keeps a screen that throws from taking the app, or the code, with it. */
export default function ScreenBoundary({ children }) {
  return (
    <ErrorBoundary FallbackComponent={BrokenScreen}>{children}</ErrorBoundary>
  );
}

function BrokenScreen({ resetErrorBoundary }) {
  const navigation = useNavigation();
  const spot = useSelector(selectActiveSpot);
  const whereIsCar =
    spot && hasCode(spot) && `Your car is at ${speakCode(spot)}.`;

  function handleGoHome() {
    goHome(navigation);
    resetErrorBoundary();
  }

  return (
    <Screen
      title="Pillarmark"
      buttons={
        <Button kind="main" label="Back to Home" onPress={handleGoHome} />
      }
    >
      <Explanation
        tone="error"
        icon="alert-circle-outline"
        title="This screen didn't open"
        message={joinFilled(["Your spots are safe.", whereIsCar], " ")}
      />
    </Screen>
  );
}
