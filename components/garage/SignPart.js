import { StyleSheet, View } from "react-native";
import { radius, space } from "../../src/theme/sizes";
import { PART_NAMES } from "../../src/utils/garage/code";
import { COLUMN_SHARES } from "../../src/utils/garage/signLayout";
import AppText from "../AppText";
import Touchable from "../Touchable";

const RING_WIDTH = 3;
const LINE_HEIGHT = 1.2;
export const PART_INSET = space.sm + 1;

/** A caption over a value: a column, or with no `fontSize` a row that wraps. */
export default function SignPart({
  part,
  value,
  ink,
  fontSize,
  tallestSize,
  isSelected,
  onSelect,
}) {
  const isColumn = fontSize !== undefined;
  const style = [
    styles.part,
    isColumn && { flex: COLUMN_SHARES[part] },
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
        allowFontScaling={!isColumn}
        style={[
          styles.value,
          isColumn && { fontSize, lineHeight: tallestSize * LINE_HEIGHT },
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
  value: { textAlign: "left" },
});
