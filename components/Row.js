import { StyleSheet, View } from "react-native";
import { space } from "../src/theme/sizes";

/** Buttons or chips side by side, wrapping when they do not fit. */
export default function Row({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
