import { useField } from "formik";
import { StyleSheet, View } from "react-native";
import { TextInput, useTheme } from "react-native-paper";
import { radius, space, TOUCH_TARGET } from "../../src/theme/sizes";
import AppText from "../AppText";
import { useReportedError } from "./AskBeforeLeaving";
import FieldError from "./FieldError";

/** A captioned box whose text and error come from Formik. */
export default function TextField({
  name,
  label,
  caption = label,
  problem,
  onChangeText,
  ...props
}) {
  const { colors } = useTheme();
  const [field, meta, helpers] = useField(name);
  const error = meta.error ?? problem;
  useReportedError(error);

  function handleChangeText(text) {
    helpers.setValue(text);
    onChangeText(text);
  }

  return (
    <View style={styles.field}>
      <AppText kind="caption" numberOfLines={1} aria-hidden>
        {caption}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        value={field.value}
        error={Boolean(error)}
        onChangeText={handleChangeText}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        maxFontSizeMultiplier={2}
        style={[styles.input, { backgroundColor: colors.surface }]}
        outlineStyle={[styles.outline, error && { borderLeftWidth: 5 }]}
        {...props}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: { minHeight: TOUCH_TARGET },
  outline: { borderRadius: radius.field },
});
