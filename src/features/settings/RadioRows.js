import SettingsRow from "./SettingsRow";

/** `choices` is a list of `{value, label}`. */
export default function RadioRows({ choices, chosen, onChoose }) {
  return choices.map(({ value, label }) => (
    <SettingsRow
      key={value}
      role="radio"
      aria-checked={value === chosen}
      icon={value === chosen ? "radiobox-marked" : "radiobox-blank"}
      label={label}
      onPress={() => onChoose(value)}
    />
  ));
}
