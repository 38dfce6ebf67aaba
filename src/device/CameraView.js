import { CameraView as NativeCamera } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

const JPEG_QUALITY = 0.6;

export default function CameraView({ ref, isTorchOn, onReady, onError }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async shoot() {
      const { uri } = await cameraRef.current.takePictureAsync({
        quality: JPEG_QUALITY,
      });
      // When iOS cannot write the file, the shot resolves without a uri.
      if (!uri) throw new Error("The shot could not be written.");
      return uri;
    },
  }));

  return (
    <NativeCamera
      ref={cameraRef}
      style={styles.camera}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

const styles = StyleSheet.create({
  camera: { position: "absolute", inset: 0 },
});
