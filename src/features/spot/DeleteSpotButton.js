import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";
import AskFirst from "../../../components/AskFirst";
import IconButton from "../../../components/IconButton";
import { deleteSpots } from "../../services/deleteSpots";

export default function DeleteSpotButton({ spot }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function handleDelete() {
    navigation.popToTop();
    dispatch(deleteSpots([spot]));
  }

  return (
    <AskFirst
      title="Delete this spot?"
      message="Its position, code and photos are deleted for good."
      confirmLabel="Delete"
      isDestructive
      onConfirm={handleDelete}
    >
      {(ask) => (
        <IconButton
          icon="trash-can-outline"
          label="Delete spot"
          onPress={ask}
        />
      )}
    </AskFirst>
  );
}
