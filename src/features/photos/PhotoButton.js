import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button";
import { MOST_PHOTOS } from "../../utils/spot";

export default function PhotoButton({ spot, access, onRequestAccess }) {
  const navigation = useNavigation();

  async function handlePress() {
    if ((await onRequestAccess()) === "granted") {
      navigation.navigate("Camera", { spotId: spot.id });
    }
  }

  if (access === "refused") {
    return (
      <Button icon="camera-off-outline" label="Camera is off" isDisabled />
    );
  }
  if (spot.photoNames.length >= MOST_PHOTOS) {
    return (
      <Button
        icon="camera-outline"
        label={`${MOST_PHOTOS} of ${MOST_PHOTOS} photos`}
        isDisabled
      />
    );
  }
  return (
    <Button
      icon="camera-plus-outline"
      label="Add photo"
      onPress={handlePress}
    />
  );
}
