import { render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import CameraView from "../../src/device/CameraView";

const mockTakePicture = jest.fn();

jest.mock("expo-camera", () => {
  const { Component, createElement } = jest.requireActual("react");
  return {
    CameraView: class NativeCamera extends Component {
      takePictureAsync = mockTakePicture;
      render() {
        return createElement("ExpoCamera", this.props);
      }
    },
  };
});

async function shoot() {
  const ref = createRef();
  await render(<CameraView ref={ref} />);
  return ref.current.shoot();
}

test("a shot resolves to its uri", async () => {
  mockTakePicture.mockResolvedValue({ uri: "file:///shot.jpg", width: 3024 });
  expect(await shoot()).toBe("file:///shot.jpg");
});

test("a shot that could not be written rejects", async () => {
  mockTakePicture.mockResolvedValue({ width: 3024, height: 4032 });
  await expect(shoot()).rejects.toThrow("could not be written");
});

test("a failed capture rejects", async () => {
  mockTakePicture.mockRejectedValue(new Error("Camera is not ready yet"));
  await expect(shoot()).rejects.toThrow("not ready");
});

test("the torch can be switched on", async () => {
  await render(<CameraView isTorchOn />);
  expect(screen.root.props.enableTorch).toBe(true);
});

test.each([
  ["onCameraReady", "onReady"],
  ["onMountError", "onError"],
])("the camera's %s reaches %s", async (nativeEvent, prop) => {
  const handlers = { onReady: jest.fn(), onError: jest.fn() };
  await render(<CameraView {...handlers} />);
  screen.root.props[nativeEvent]();
  expect(handlers[prop]).toHaveBeenCalledTimes(1);
});
