import { useState } from "react";
import { useDispatch } from "react-redux";
import Button from "../../../components/Button";
import Darkroom from "../../../components/media/Darkroom";
import Photo from "../../../components/media/Photo";
import Viewfinder from "../../../components/media/Viewfinder";
import { keepPhoto, photoFailed } from "../../services/photos";
import { useShot } from "./useShot";

export default function CameraScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const [shotUri, setShot] = useShot();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isKeeping, setIsKeeping] = useState(false);

  function handleClose() {
    if (navigation.isFocused()) navigation.goBack();
  }

  async function handleKeep() {
    setIsKeeping(true);
    await dispatch(keepPhoto(route.params.spotId, shotUri));
    handleClose();
  }

  if (!shotUri) {
    return (
      <Viewfinder
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onShot={setShot}
        onShotFailed={() => dispatch(photoFailed())}
        onClose={handleClose}
      />
    );
  }

  return (
    <Darkroom
      hint="Can you read it?"
      onClose={handleClose}
      buttons={
        <>
          <Button
            label="Retake"
            isDisabled={isKeeping}
            onPress={() => setShot(null)}
          />
          <Button
            kind="main"
            label="Keep"
            isDisabled={isKeeping}
            onPress={handleKeep}
          />
        </>
      }
    >
      <Photo uri={shotUri} label="The photo that you just took" />
    </Darkroom>
  );
}
