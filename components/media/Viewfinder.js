import { useRef, useState } from "react";
import { useDevice } from "../../src/context/DeviceContext";
import Explanation from "../Explanation";
import IconButton from "../IconButton";
import Darkroom from "./Darkroom";
import Shutter from "./Shutter";

export default function Viewfinder({
  isTorchOn,
  onToggleTorch,
  onShot,
  onShotFailed,
  onClose,
}) {
  const { CameraView } = useDevice();
  const cameraRef = useRef(null);
  const [status, setStatus] = useState("starting");

  async function handleShoot() {
    // iOS throws on a capture that overlaps another, so the shutter locks.
    setStatus("shooting");
    await cameraRef.current.shoot().then(onShot, onShotFailed);
    setStatus("ready");
  }

  return (
    <Darkroom
      hint="Frame the pillar sign"
      onClose={onClose}
      action={
        <IconButton
          role="switch"
          label="Flashlight"
          aria-checked={isTorchOn}
          icon={isTorchOn ? "flashlight" : "flashlight-off"}
          onPress={onToggleTorch}
        />
      }
      buttons={
        <Shutter isDisabled={status !== "ready"} onPress={handleShoot} />
      }
    >
      {status === "broken" ? (
        <Explanation
          tone="error"
          icon="camera-off-outline"
          title="The camera didn't start"
          message="Close any other app that is using it, then try again."
        />
      ) : (
        <CameraView
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setStatus("ready")}
          onError={() => setStatus("broken")}
        />
      )}
    </Darkroom>
  );
}
