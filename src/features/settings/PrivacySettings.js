import { useNavigation } from "@react-navigation/native";
import { Platform } from "react-native";
import { useTheme } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";
import AppText from "../../../components/AppText";
import AskFirst from "../../../components/AskFirst";
import Icon from "../../../components/Icon";
import { selectSettings } from "../../redux/settingsSlice";
import { deleteAllData } from "../../services/deleteAllData";
import { changeSettings, deleteAdIdentifiers } from "../../services/settings";
import SettingsGroup from "./SettingsGroup";
import SettingsRow from "./SettingsRow";

const WHAT_THE_PHONE_SENDS =
  Platform.OS === "ios"
    ? "Your phone's own map and address lookup send coordinates to Apple, and its backups include your spots."
    : "Your phone's own map and address lookup send coordinates to Google.";

export default function PrivacySettings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { adConsent } = useSelector(selectSettings);

  function handleDeleteAll() {
    if (dispatch(deleteAllData())) navigation.popToTop();
  }

  return (
    <>
      <SettingsGroup caption="Privacy">
        <SettingsRow
          role="checkbox"
          aria-checked={adConsent}
          icon="bullhorn-outline"
          label="Allow ads"
          onPress={() => dispatch(changeSettings({ adConsent: !adConsent }))}
        >
          <Icon
            name={adConsent ? "checkbox-marked" : "checkbox-blank-outline"}
            color={colors.link}
          />
        </SettingsRow>
        <SettingsRow
          icon="incognito"
          label="Request deletion of ad identifiers"
          onPress={() => dispatch(deleteAdIdentifiers())}
        />
        <AskFirst
          title="Delete all data?"
          message="Your current spot, history, photos, reminders and settings are deleted for good."
          confirmLabel="Delete everything"
          isDestructive
          onConfirm={handleDeleteAll}
        >
          {(ask) => (
            <SettingsRow
              icon="trash-can-outline"
              label="Delete all data"
              color={colors.error}
              onPress={ask}
            />
          )}
        </AskFirst>
      </SettingsGroup>
      <AppText kind="detail">
        Pillarmark has no account and no server, and itself sends nothing.{" "}
        {WHAT_THE_PHONE_SENDS}
      </AppText>
    </>
  );
}
