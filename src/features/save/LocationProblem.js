import Button from "../../../components/Button";
import Explanation from "../../../components/Explanation";
import Screen from "../../../components/Screen";
import { useDevice } from "../../context/DeviceContext";
import { locationProblems } from "./locationProblems";

export default function LocationProblem({ access, onSaveAnyway }) {
  const { icon, title, remedy, action } = locationProblems(useDevice())[access];
  const canSave = access !== "refused";
  const outcome = canSave
    ? "You can still save a garage code and a photo."
    : "Nothing was saved.";

  return (
    <Screen
      title="Park Here"
      buttons={
        <>
          {canSave && <Button label="Save anyway" onPress={onSaveAnyway} />}
          <Button kind="main" {...action} />
        </>
      }
    >
      <Explanation
        tone="warning"
        icon={icon}
        title={title}
        message={`${remedy} ${outcome}`}
      />
    </Screen>
  );
}
