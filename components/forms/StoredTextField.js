import { useState } from "react";
import LiveForm from "./LiveForm";
import TextField from "./TextField";

/** Shows a stored text, and hands every valid change to `onStore`. */
export default function StoredTextField({
  name,
  text,
  schema,
  onStore,
  onDone,
  ...props
}) {
  // While there is a draft, the box stops following the stored text.
  const [draft, setDraft] = useState(null);
  const startingText = draft?.startingText ?? text;
  const isAllStored = draft?.isStored ?? true;

  function handleChangeText(typed) {
    const isStored = schema.isValidSync(typed) && onStore(typed);
    setDraft({ startingText, isStored });
  }

  function handleBlur() {
    if (isAllStored) setDraft(null);
  }

  return (
    <LiveForm name={name} text={startingText} schema={schema}>
      <TextField
        name={name}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        onSubmitEditing={isAllStored ? onDone : undefined}
        {...props}
      />
    </LiveForm>
  );
}
