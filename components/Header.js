import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../src/theme/sizes";
import AppText from "./AppText";
import IconButton from "./IconButton";

export default function Header({ title, onBack, children }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const paint = {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
  };

  return (
    <View style={[styles.header, paint, { paddingTop: top + space.xs }]}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <AppText
        kind="heading"
        role="heading"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.xs,
    borderBottomWidth: 1,
  },
  title: { flex: 1, padding: space.md },
});
