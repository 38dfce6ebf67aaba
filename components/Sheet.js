import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet } from "react-native";
import { Modal, Portal, useTheme } from "react-native-paper";
import { radius, space } from "../src/theme/sizes";
import AppText from "./AppText";
import Row from "./Row";

/** A dialog at the foot of the screen. Back or a tap outside dismisses it. */
export default function Sheet({ title, buttons, onDismiss, children }) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();

  // An open keyboard would cover the sheet.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A portal would stay on top of a screen that a shortcut opens over this one.
  if (!isFocused) return null;

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.backdrop}
        contentContainerStyle={[
          styles.sheet,
          { backgroundColor: colors.surface },
        ]}
      >
        <ScrollView contentContainerStyle={styles.body}>
          <AppText kind="heading" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
        <Row>{buttons}</Row>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: "flex-end", padding: space.md },
  sheet: {
    maxHeight: "100%",
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.dialog,
  },
  body: { gap: space.md },
});
