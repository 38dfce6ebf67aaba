import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius } from "../../src/theme/sizes";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";

// The gaps belong to the keys, so six across are still 48 wide at 320 dp.
const HALF_GAP = 3;

// A key cannot widen, so its label grows with the text size only while it fits.
const LARGEST_SCALE_BY_LENGTH = { 1: 2, 2: 1.5 };

export default function Keypad({ rows, onPress }) {
  return (
    <View style={styles.keypad}>
      {rows.map((keys, row) => (
        <View key={row} style={styles.row}>
          {keys.map((key, column) => (
            <Key key={column} {...key} onPress={() => onPress(key)} />
          ))}
        </View>
      ))}
    </View>
  );
}

function Key({
  value,
  label,
  name = label,
  icon,
  span = 1,
  isDisabled,
  onPress,
}) {
  const { colors } = useTheme();
  const paint = {
    backgroundColor: value ? colors.surface : colors.hairline,
    borderColor: colors.outline,
  };

  return (
    <Touchable
      label={name}
      isDisabled={isDisabled}
      onPress={onPress}
      style={{ flex: span }}
    >
      <View style={[styles.face, paint]}>
        {icon ? (
          <Icon name={icon} size={22} />
        ) : (
          <AppText
            kind={label.length > 2 ? "smallLabel" : "heading"}
            numberOfLines={1}
            maxFontSizeMultiplier={LARGEST_SCALE_BY_LENGTH[label.length] ?? 1}
          >
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  keypad: { margin: -HALF_GAP },
  row: { flexDirection: "row" },
  face: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 46,
    margin: HALF_GAP,
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
