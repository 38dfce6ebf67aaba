import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import ConfirmDialog from "../ConfirmDialog";

const BACK_ACTIONS = ["GO_BACK", "POP"];

/** While it is mounted, going back asks before it drops text that is not stored. */
export default function AskBeforeLeaving({ reason }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(true, ({ data: { action } }) => {
    // A delete or a shortcut has moved on already, and cannot wait for an answer.
    if (BACK_ACTIONS.includes(action.type)) setHeldAction(action);
    else navigation.dispatch(action);
  });

  if (!heldAction) return null;
  return (
    <ConfirmDialog
      title="Some text isn't stored"
      message={reason}
      cancelLabel="Keep editing"
      confirmLabel="Discard it"
      isDestructive
      onCancel={() => setHeldAction(null)}
      onConfirm={() => navigation.dispatch(heldAction)}
    />
  );
}
