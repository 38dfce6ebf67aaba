import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import SwipeToDelete from "../../../components/SwipeToDelete";
import Touchable from "../../../components/Touchable";
import { deleteSpots } from "../../services/deleteSpots";
import { space } from "../../theme/sizes";
import { formatDayAndClock } from "../../utils/formatTime";
import { wordCode } from "../../utils/garage/wordCode";
import { wordPlace } from "../../utils/spotText";
import { capitalize, joinFilled } from "../../utils/text";
import LevelBadge from "./LevelBadge";

const ACTIONS = [{ name: "delete", label: "Delete" }];

export default function HistoryRow({ spot, now }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const handleDelete = () => dispatch(deleteSpots([spot]));

  const code = wordCode(spot);
  const title = code || wordPlace(spot);
  const detail = joinFilled([
    spot.colorTag && capitalize(spot.colorTag),
    code ? wordPlace(spot) : spot.note,
  ]);
  const time = capitalize(formatDayAndClock(spot.savedAt, now));

  return (
    // Keyed, or FlashList would recycle an open row for another spot.
    <SwipeToDelete key={spot.id} onDelete={handleDelete}>
      <Card style={styles.card}>
        <Touchable
          label={joinFilled([title, detail, time], ". ")}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={handleDelete}
          onPress={() => navigation.navigate("PastSpot", { id: spot.id })}
          style={styles.row}
        >
          <LevelBadge spot={spot} />
          <View style={styles.text}>
            <AppText kind="label">{title}</AppText>
            {detail !== "" && (
              <AppText kind="detail" numberOfLines={2}>
                {detail}
              </AppText>
            )}
            <AppText kind="detail">{time}</AppText>
          </View>
          <Icon name="chevron-right" size={20} />
        </Touchable>
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
  },
  text: { flex: 1 },
});
