import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import Header from "../../../components/Header";
import IconButton from "../../../components/IconButton";
import { selectActiveSpot } from "../../redux/activeSpotSlice";
import { space } from "../../theme/sizes";
import HomeMap from "./HomeMap";
import NoSpotCard from "./NoSpotCard";
import ParkedCard from "./ParkedCard";

export default function HomeScreen({ navigation }) {
  const spot = useSelector(selectActiveSpot);
  const [cardHeight, setCardHeight] = useState(0);

  return (
    <>
      <Header title="Pillarmark">
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      </Header>
      <View style={styles.body}>
        <View style={StyleSheet.absoluteFill}>
          <HomeMap spot={spot} bottomInset={cardHeight} />
        </View>
        <View
          style={styles.card}
          onLayout={({ nativeEvent }) =>
            setCardHeight(nativeEvent.layout.height)
          }
        >
          {spot ? <ParkedCard spot={spot} /> : <NoSpotCard />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: "flex-end" },
  // Google's map throws if it has to fit a region into no room at all.
  card: { maxHeight: "92%", padding: space.md },
});
