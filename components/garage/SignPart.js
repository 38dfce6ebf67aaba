import { StyleSheet, View } from "react-native";
import { radius, space } from "../../src/theme/sizes";
import { PART_NAMES } from "../../src/utils/garage/code";
import AppText from "../AppText";
import Touchable from "../Touchable";

const RING_WIDTH = 3;
const LINE_HEIGHT = 1.2;
export const PART_INSET = space.sm + 1;

/** A caption over a value: a column, or with no `column` a row that wraps. */
export default function SignPart({
  part,
  value,
  ink,
  column,
  tallestSize,
  isSelected,
  onSelect,
}) {
  const style = [
    styles.part,
    column ? { flexGrow: 1, width: column.width } : styles.row,
    isSelected && { borderColor: ink },
  ];
  const content = (
    <>
      <AppText kind="caption" color={ink}>
        {PART_NAMES[part]}
      </AppText>
      <AppText
        kind={part === "level" ? "title" : "heading"}
        color={ink}
        // A column's size already includes the phone's text scale.
        allowFontScaling={!column}
        style={[
          styles.value,
          column && {
            fontSize: column.fontSize,
            lineHeight: tallestSize * LINE_HEIGHT,
          },
        ]}
      >
        {value || "–"}
      </AppText>
    </>
  );

  if (!onSelect) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={`${PART_NAMES[part]}, ${value || "empty"}`}
      aria-selected={isSelected}
      onPress={() => onSelect(part)}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  part: {
    paddingHorizontal: PART_INSET - RING_WIDTH,
    paddingTop: 2,
    borderRadius: radius.button,
    borderWidth: RING_WIDTH,
    borderColor: "transparent",
  },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  value: { maxWidth: "100%", textAlign: "left" },
});
