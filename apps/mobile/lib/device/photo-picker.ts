import { File } from "expo-file-system";
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { PhotoPicker } from "@/lib/service-types/camera";
import type { PickedFile } from "@/lib/service-types/files";

// Keeps the full resolution, which the QR code needs, well under the upload limit.
const OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], quality: 0.8 };

function getPickedFile(result: ImagePickerResult): PickedFile | null {
  const asset = result.assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: file.name, content: file };
}

export const photoPicker: PhotoPicker = {
  requestCameraPermission: async () =>
    (await requestCameraPermissionsAsync()).granted,
  takePhoto: async () => getPickedFile(await launchCameraAsync(OPTIONS)),
  pickPhoto: async () => getPickedFile(await launchImageLibraryAsync(OPTIONS)),
};
