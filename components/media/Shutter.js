import { StyleSheet, View } from "react-native";
import { cameraColors } from "../../src/theme/colors";
import { radius, space } from "../../src/theme/sizes";
import Touchable from "../Touchable";

export default function Shutter(props) {
  return (
    <Touchable label="Take photo" style={styles.ring} {...props}>
      <View style={styles.disc} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: cameraColors.ink,
  },
  disc: {
    width: 64,
    height: 64,
    borderRadius: radius.pill,
    backgroundColor: cameraColors.ink,
  },
});
