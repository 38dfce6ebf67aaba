import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import Touchable from "../../../components/Touchable";
import { space } from "../../theme/sizes";
import { joinFilled } from "../../utils/text";

export default function SettingsRow({
  icon,
  label,
  value,
  color,
  children,
  ...props
}) {
  return (
    <Touchable
      label={joinFilled([label, value], ", ")}
      style={styles.row}
      {...props}
    >
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText kind="label" color={color} style={styles.wrapping}>
          {label}
        </AppText>
        {value && <AppText style={styles.wrapping}>{value}</AppText>}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  wrapping: { maxWidth: "100%" },
});
