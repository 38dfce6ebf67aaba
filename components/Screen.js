import { useNavigation } from "@react-navigation/native";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
} from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../src/theme/sizes";
import Header from "./Header";
import Row from "./Row";

/** A stack screen: a header, a scrolling body, and buttons under the thumb. */
export default function Screen({ title, actions, buttons, children }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const clearOfHomeBar = { paddingBottom: bottom + space.md };
  const paint = {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
  };

  return (
    // Edge-to-edge Android does not resize for the keyboard. On iOS the scroll
    // view makes room itself, and also brings the focused field into sight.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === "android"}
      style={styles.screen}
    >
      <Header title={title} onBack={() => navigation.goBack()}>
        {actions}
      </Header>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.body, !buttons && clearOfHomeBar]}
      >
        {children}
      </ScrollView>
      {buttons && (
        <Row style={[styles.buttons, paint, clearOfHomeBar]}>{buttons}</Row>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  buttons: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
  },
});
