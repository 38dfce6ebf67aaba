import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Photo from "../../../components/media/Photo";
import Row from "../../../components/Row";
import Touchable from "../../../components/Touchable";
import { useDevice } from "../../context/DeviceContext";
import { radius } from "../../theme/sizes";

export default function Thumbnails({ spot }) {
  const navigation = useNavigation();
  const { photoFiles } = useDevice();
  const { colors } = useTheme();
  const { id: spotId, photoNames } = spot;
  if (photoNames.length === 0) return null;

  return (
    <Row>
      {photoNames.map((name, index) => (
        <Touchable
          key={name}
          label={`Open photo ${index + 1} of ${photoNames.length}`}
          onPress={() => navigation.navigate("Photo", { spotId, name })}
          style={[styles.thumbnail, { backgroundColor: colors.hairline }]}
        >
          <Photo uri={photoFiles.uriOf(name)} fit="cover" />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 88,
    height: 88,
    borderRadius: radius.button,
    overflow: "hidden",
  },
});
