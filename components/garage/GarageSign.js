import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";
import { paintFor } from "../../src/theme/colors";
import { radius, space } from "../../src/theme/sizes";
import { filledParts, PARTS } from "../../src/utils/garage/code";
import { fitColumns } from "../../src/utils/garage/signLayout";
import { speakCode } from "../../src/utils/garage/wordCode";
import { capitalize } from "../../src/utils/text";
import AppText from "../AppText";
import SignPart, { PART_INSET } from "./SignPart";

const LEVEL_SIZES = { small: 42, regular: 52, large: 84 };

/**
 * A spot's code as a garage sign. Given `onSelectPart` it is the editor, which
 * shows empty parts too. With nothing to show, it draws nothing.
 */
export default function GarageSign({
  spot,
  size = "regular",
  selectedPart,
  onSelectPart,
}) {
  const { colors } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - 2 * space.xl);

  const isEditor = Boolean(onSelectPart);
  const parts = isEditor ? PARTS : filledParts(spot);
  if (parts.length === 0 && !spot.colorTag) return null;

  const { ink, fill } = paintFor(spot.colorTag, colors);
  const levelSize = LEVEL_SIZES[size];
  const columns = fitColumns(spot, parts, {
    width,
    padding: 2 * PART_INSET,
    levelSize,
    fontScale,
  });
  // The editor keeps its height as values grow, so the keys stay put.
  const tallestSize = isEditor ? levelSize * fontScale : columns?.[0]?.fontSize;
  const colorName = spot.colorTag ?? (isEditor ? "No color" : null);
  const asOneSentence = {
    accessible: true,
    role: "img",
    "aria-label": `${capitalize(speakCode(spot))}.`,
  };

  return (
    <View
      style={[
        styles.sign,
        { backgroundColor: fill, borderColor: colors.outline },
      ]}
      {...(!isEditor && asOneSentence)}
    >
      <View
        style={columns && styles.columns}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {parts.map((part, index) => (
          <SignPart
            key={part}
            part={part}
            value={spot[part]}
            ink={ink}
            column={columns?.[index]}
            tallestSize={tallestSize}
            isSelected={part === selectedPart}
            onSelect={onSelectPart}
          />
        ))}
      </View>
      {colorName && (
        <AppText kind="caption" color={ink} style={styles.colorName}>
          {colorName}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { padding: space.sm, borderRadius: radius.card, borderWidth: 1 },
  columns: { flexDirection: "row" },
  colorName: { paddingHorizontal: PART_INSET, paddingVertical: 2 },
});
