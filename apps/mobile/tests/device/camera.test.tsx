import { render } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

import { photoPicker } from "@/lib/device/photo-picker";
import { qrScanner } from "@/lib/device/qr-scanner";

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));
jest.mock("expo-image-picker");

test.each([
  ["iOS", { data: "whole text" }],
  ["Android", { data: "display text", raw: "whole text" }],
])(
  "the viewfinder reports the whole text of a result from %s",
  (_platform, result) => {
    const onScan = jest.fn();
    render(<qrScanner.Viewfinder onScan={onScan} />);

    CameraView.mock.lastCall[0].onBarcodeScanned(result);

    expect(onScan).toHaveBeenCalledWith("whole text");
  },
);

test("a denied camera permission is reported", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await qrScanner.requestPermission()).toBe(false);
});

test("a taken photo is returned as an uploadable File", async () => {
  launchCameraAsync.mockResolvedValue({
    assets: [{ uri: "file:///cache/photo.jpg" }],
  });

  expect(await photoPicker.takePhoto()).toEqual({
    name: "photo.jpg",
    content: expect.any(File),
  });
});

test("cancelling the photo library returns null", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto()).toBeNull();
});
