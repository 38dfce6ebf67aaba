import { useState } from "react";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../../components/Button";
import Icon from "../../../components/Icon";
import Sheet from "../../../components/Sheet";
import { selectSettings } from "../../redux/settingsSlice";
import { changeSettings } from "../../services/settings";
import RadioRows from "./RadioRows";
import SettingsRow from "./SettingsRow";

/** A row that shows one setting, and opens its choices. */
export default function ChoiceSetting({ name, icon, label, choices }) {
  const dispatch = useDispatch();
  const chosen = useSelector(selectSettings)[name];
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = () => setIsOpen(false);

  function handleChoose(value) {
    dispatch(changeSettings({ [name]: value }));
    handleClose();
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={choices.find(({ value }) => value === chosen).label}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="chevron-right" size={20} />
      </SettingsRow>
      {isOpen && (
        <Sheet
          title={label}
          onDismiss={handleClose}
          buttons={<Button label="Cancel" onPress={handleClose} />}
        >
          <View role="radiogroup" aria-label={label}>
            <RadioRows
              choices={choices}
              chosen={chosen}
              onChoose={handleChoose}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
