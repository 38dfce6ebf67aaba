import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius } from "../../src/theme/sizes";
import Icon from "../Icon";

/** The car's pin when given an icon, else the driver's dot. */
export default function MapPin({ icon, paint }) {
  const { colors } = useTheme();
  const { ink, fill } = paint ?? {
    ink: colors.onPrimary,
    fill: colors.primary,
  };

  return (
    <View style={styles.frame}>
      <View
        style={[
          styles.disc,
          icon ? styles.pin : styles.dot,
          { backgroundColor: fill, borderColor: colors.heading },
        ]}
      >
        {icon && <Icon name={icon} color={ink} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  pin: { width: 44, height: 44 },
  dot: { width: 20, height: 20 },
});
