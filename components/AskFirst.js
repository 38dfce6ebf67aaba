import { useState } from "react";
import ConfirmDialog from "./ConfirmDialog";

/** Hands its child a function that opens a ConfirmDialog with the other props. */
export default function AskFirst({ onConfirm, children, ...question }) {
  const [isAsking, setIsAsking] = useState(false);

  function handleConfirm() {
    setIsAsking(false);
    onConfirm();
  }

  return (
    <>
      {children(() => setIsAsking(true))}
      {isAsking && (
        <ConfirmDialog
          {...question}
          onConfirm={handleConfirm}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
