import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import AppText from "../../../components/AppText";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import SignOrAddLevel from "../../../components/garage/SignOrAddLevel";
import Icon from "../../../components/Icon";
import Touchable from "../../../components/Touchable";
import { useNow } from "../../hooks/useNow";
import { selectLocating } from "../../redux/activeSpotSlice";
import { selectUnits } from "../../redux/settingsSlice";
import { formatAccuracy } from "../../utils/formatDistance";
import { formatAgo, formatDayAndClock } from "../../utils/formatTime";
import { hasPosition, isWeak } from "../../utils/geo/position";
import { wordPlace } from "../../utils/spotText";
import { SECOND } from "../../utils/time";
import { locatingBanner } from "../spot/positionBanners";
import MeterChip from "../timer/MeterChip";
import ActionCard from "./ActionCard";
import ParkButton from "./ParkButton";

export default function ParkedCard({ spot }) {
  const navigation = useNavigation();
  const handleOpenDetail = () => navigation.navigate("SpotDetail");

  return (
    <ActionCard
      buttons={
        <>
          <ParkButton />
          <Button
            kind="main"
            icon="near-me"
            label="Find My Car"
            onPress={() => navigation.navigate("Find")}
          />
        </>
      }
    >
      <SignOrAddLevel spot={spot} onAddLevel={handleOpenDetail} />
      <DetailLink spot={spot} onPress={handleOpenDetail} />
      <PositionWarning spot={spot} />
      <MeterChip spot={spot} />
    </ActionCard>
  );
}

function DetailLink({ spot, onPress }) {
  const now = useNow(15 * SECOND);
  const place = wordPlace(spot);
  const time = `Parked ${formatDayAndClock(spot.savedAt, now)} • ${formatAgo(spot.savedAt, now)}`;

  return (
    <Touchable
      label={`Spot details. ${place}. ${time}`}
      onPress={onPress}
      style={styles.link}
    >
      <View style={styles.linkText}>
        <AppText kind="label">{place}</AppText>
        <AppText kind="detail">{time}</AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

function PositionWarning({ spot }) {
  const locating = useSelector(selectLocating);
  const units = useSelector(selectUnits);

  if (locating) return <Banner {...locatingBanner(spot, units)} />;
  if (!hasPosition(spot) || !isWeak(spot)) return null;
  return (
    <Banner
      tone="warning"
      icon="signal-off"
      message={`Weak GPS, ${formatAccuracy(spot, units)}`}
    />
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center" },
  linkText: { flex: 1 },
});
