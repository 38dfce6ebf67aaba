import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button";

export default function ParkButton(props) {
  const navigation = useNavigation();
  return (
    <Button
      label="Park Here"
      onPress={() => navigation.navigate("Save", { origin: "manual" })}
      {...props}
    />
  );
}
