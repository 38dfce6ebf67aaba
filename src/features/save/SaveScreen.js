import { useState } from "react";
import { useDevice } from "../../context/DeviceContext";
import { useAccess } from "../../hooks/useAccess";
import AskForLocation from "./AskForLocation";
import LocationProblem from "./LocationProblem";
import SaveStep from "./SaveStep";
import Waiting from "./Waiting";

/** Every way to park comes here: it settles location, then asks, then saves. */
export default function SaveScreen({ route }) {
  const { origin, disconnect } = route.params;
  const { clock } = useDevice();
  const [openedAt] = useState(() => clock.now());
  const [access, requestAccess] = useAccess("location");
  const [acceptedProblem, setAcceptedProblem] = useState(null);

  if (access === null) return <Waiting />;
  if (access === "unasked") return <AskForLocation onAsk={requestAccess} />;
  if (access !== "precise" && access !== acceptedProblem) {
    return (
      <LocationProblem
        access={access}
        onSaveAnyway={() => setAcceptedProblem(access)}
      />
    );
  }
  return (
    <SaveStep origin={origin} disconnect={disconnect} openedAt={openedAt} />
  );
}
