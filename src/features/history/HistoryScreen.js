import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";
import AskFirst from "../../../components/AskFirst";
import Button from "../../../components/Button";
import Explanation from "../../../components/Explanation";
import Header from "../../../components/Header";
import { useDevice } from "../../context/DeviceContext";
import { useNow } from "../../hooks/useNow";
import { selectHistory, selectIsHistoryLoaded } from "../../redux/historySlice";
import { selectSettings } from "../../redux/settingsSlice";
import { deleteSpots } from "../../services/deleteSpots";
import { space } from "../../theme/sizes";
import { MINUTE } from "../../utils/time";
import HistoryRow from "./HistoryRow";

export default function HistoryScreen() {
  const dispatch = useDispatch();
  const { AdSlot } = useDevice();
  const spots = useSelector(selectHistory);
  const isLoaded = useSelector(selectIsHistoryLoaded);
  const { adConsent } = useSelector(selectSettings);

  return (
    <>
      <Header title="History">
        {isLoaded && spots.length > 0 && (
          <AskFirst
            title="Clear all history?"
            message="Every past spot and its photos are deleted for good. A spot where you are still parked stays."
            confirmLabel="Clear history"
            isDestructive
            onConfirm={() => dispatch(deleteSpots(spots))}
          >
            {(ask) => <Button kind="link" label="Clear all" onPress={ask} />}
          </AskFirst>
        )}
      </Header>
      {isLoaded ? (
        <SpotList spots={spots} />
      ) : (
        <ActivityIndicator
          aria-label="Loading history"
          style={styles.loading}
        />
      )}
      {adConsent && <AdSlot />}
    </>
  );
}

function SpotList({ spots }) {
  const now = useNow(MINUTE);

  if (spots.length === 0) {
    return (
      <Explanation
        icon="history"
        title="No past spots"
        message="A spot moves here when you find your car or park again."
      />
    );
  }
  return (
    <FlashList
      data={spots}
      keyExtractor={(spot) => spot.id}
      renderItem={({ item }) => <HistoryRow spot={item} now={now} />}
      // FlashList would otherwise keep a newly ended spot scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1 },
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
