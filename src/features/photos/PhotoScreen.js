import { useDispatch, useSelector } from "react-redux";
import AskFirst from "../../../components/AskFirst";
import Button from "../../../components/Button";
import Darkroom from "../../../components/media/Darkroom";
import Photo from "../../../components/media/Photo";
import { useDevice } from "../../context/DeviceContext";
import { selectActiveSpot } from "../../redux/activeSpotSlice";
import { removePhoto } from "../../services/photos";

export default function PhotoScreen({ navigation, route }) {
  const { spotId, name } = route.params;
  const dispatch = useDispatch();
  const { photoFiles } = useDevice();
  const activeSpot = useSelector(selectActiveSpot);

  function handleRemove() {
    navigation.goBack();
    dispatch(removePhoto(activeSpot, name));
  }

  return (
    <Darkroom
      hint="Photo of your spot"
      onClose={() => navigation.goBack()}
      buttons={
        activeSpot?.id === spotId && (
          <AskFirst
            title="Remove this photo?"
            message="It is deleted for good."
            confirmLabel="Remove"
            isDestructive
            onConfirm={handleRemove}
          >
            {(ask) => (
              <Button
                icon="trash-can-outline"
                label="Remove photo"
                onPress={ask}
              />
            )}
          </AskFirst>
        )
      }
    >
      <Photo uri={photoFiles.uriOf(name)} label="Photo of your spot" />
    </Darkroom>
  );
}
