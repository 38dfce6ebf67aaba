import { useEffect } from "react";
import { useTheme } from "react-native-paper";
import { useDevice } from "../../src/context/DeviceContext";
import AppText from "../AppText";

export default function FieldError({ message }) {
  const { colors } = useTheme();
  const { system } = useDevice();

  useEffect(() => {
    if (message) system.announce(message);
  }, [message, system]);

  if (!message) return null;
  return (
    <AppText kind="smallLabel" role="alert" color={colors.error}>
      {message}
    </AppText>
  );
}
