import { Camera, CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

import type { QrScanner, QrViewfinderProps } from "@/lib/service-types/camera";

function Viewfinder({ isTorchOn, onScan, onError }: QrViewfinderProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      // On Android, `data` is a display form that can omit parts of the content.
      onBarcodeScanned={result => onScan(result.raw ?? result.data)}
      onMountError={onError}
    />
  );
}

export const qrScanner: QrScanner = {
  async requestPermission() {
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },
  Viewfinder,
};
