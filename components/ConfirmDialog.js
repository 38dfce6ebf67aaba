import AppText from "./AppText";
import Button from "./Button";
import Sheet from "./Sheet";

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Sheet
      title={title}
      onDismiss={onCancel}
      buttons={
        <>
          <Button label={cancelLabel} onPress={onCancel} />
          <Button
            kind={isDestructive ? "danger" : "main"}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </>
      }
    >
      {children}
      <AppText>{message}</AppText>
    </Sheet>
  );
}
