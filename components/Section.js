import { StyleSheet, View } from "react-native";
import { space } from "../src/theme/sizes";
import AppText from "./AppText";

export default function Section({ caption, children }) {
  return (
    <View style={styles.section}>
      <AppText kind="caption" role="heading">
        {caption}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
