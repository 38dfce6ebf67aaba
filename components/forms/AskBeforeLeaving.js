import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { createContext, useContext, useEffect, useState } from "react";
import ConfirmDialog from "../ConfirmDialog";

const BACK_ACTIONS = ["GO_BACK", "POP"];

const SetErrorsContext = createContext(null);

/** Tells the AskBeforeLeaving above a field why its text is not stored, if so. */
export function useReportedError(error) {
  const setErrors = useContext(SetErrorsContext);

  useEffect(() => {
    if (!error) return;
    setErrors((errors) => [...errors, error]);
    return () =>
      setErrors((errors) => errors.filter((other) => other !== error));
  }, [error, setErrors]);
}

/** Asks before going back would drop text from a field inside it. */
export default function AskBeforeLeaving({ children }) {
  const navigation = useNavigation();
  const [errors, setErrors] = useState([]);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(errors.length > 0, ({ data: { action } }) => {
    // A delete or a shortcut has moved on already, and cannot wait for an answer.
    if (BACK_ACTIONS.includes(action.type)) setHeldAction(action);
    else navigation.dispatch(action);
  });

  return (
    <SetErrorsContext value={setErrors}>
      {children}
      {heldAction && (
        <ConfirmDialog
          title="Some text isn't stored"
          message={errors[0]}
          cancelLabel="Keep editing"
          confirmLabel="Discard it"
          isDestructive
          onCancel={() => setHeldAction(null)}
          onConfirm={() => navigation.dispatch(heldAction)}
        />
      )}
    </SetErrorsContext>
  );
}
