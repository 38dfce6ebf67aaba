import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button";

export default function ParkButton(props) {
  const navigation = useNavigation();

  function handlePress() {
    // The second half of a double tap can arrive after the spot is saved.
    if (navigation.isFocused()) {
      navigation.navigate("Save", { origin: "manual" });
    }
  }

  return <Button label="Park Here" onPress={handlePress} {...props} />;
}
