import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, space } from "../src/theme/sizes";

export default function Card({ style, ...props }) {
  const { colors } = useTheme();
  const paint = {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
  };
  return <View style={[styles.card, paint, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
