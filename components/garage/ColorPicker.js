import { StyleSheet, useWindowDimensions } from "react-native";
import { useTheme } from "react-native-paper";
import { tagColors } from "../../src/theme/colors";
import { radius } from "../../src/theme/sizes";
import { COLOR_TAGS } from "../../src/utils/garage/code";
import { capitalize } from "../../src/utils/text";
import AppText from "../AppText";
import Button from "../Button";
import Icon from "../Icon";
import Row from "../Row";
import Section from "../Section";
import Touchable from "../Touchable";

export default function ColorPicker({ colorTag, onChange }) {
  return (
    <Section caption="Color">
      <Row role="radiogroup" aria-label="Color">
        {COLOR_TAGS.map((tag) => (
          <Swatch
            key={tag}
            tag={tag}
            isChosen={tag === colorTag}
            onPress={() => onChange(tag)}
          />
        ))}
      </Row>
      {colorTag && (
        <Button
          kind="link"
          label="Remove color"
          onPress={() => onChange(null)}
        />
      )}
    </Section>
  );
}

function Swatch({ tag, isChosen, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { ink, fill } = tagColors[tag];
  const flexBasis = fontScale > 1.2 ? "40%" : "20%";

  return (
    <Touchable
      role="radio"
      label={capitalize(tag)}
      aria-checked={isChosen}
      onPress={onPress}
      style={[
        styles.swatch,
        { flexBasis, backgroundColor: fill, borderColor: colors.heading },
      ]}
    >
      {isChosen && <Icon name="check-bold" size={16} color={ink} />}
      <AppText kind="smallLabel" color={ink}>
        {capitalize(tag)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.button,
    borderWidth: 2,
  },
});
