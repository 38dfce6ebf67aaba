import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { cameraColors } from "../../src/theme/colors";
import { radius, space, TOUCH_TARGET } from "../../src/theme/sizes";
import { darkTheme } from "../../src/theme/themes";
import AppText from "../AppText";
import IconButton from "../IconButton";
import Row from "../Row";

/** The black, full-screen frame around the camera or a photo. */
export default function Darkroom({ hint, action, buttons, onClose, children }) {
  return (
    <ThemeProvider theme={darkTheme}>
      <SafeAreaView style={styles.room}>
        <StatusBar style="light" />
        <View style={styles.top}>
          <IconButton icon="close" label="Close" onPress={onClose} />
          <View style={styles.hint}>
            <AppText kind="smallLabel">{hint}</AppText>
          </View>
          <View style={styles.action}>{action}</View>
        </View>
        <View style={styles.picture}>{children}</View>
        <Row style={styles.buttons}>{buttons}</Row>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: cameraColors.fill },
  top: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: space.sm,
  },
  hint: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.dialog,
    backgroundColor: darkTheme.colors.surface,
  },
  action: { width: TOUCH_TARGET },
  picture: { flex: 1 },
  buttons: { justifyContent: "center", padding: space.lg },
});
