import type { PhotoPicker } from "@/lib/service-types/camera";

import { browserFilePicker } from "./file-picker";

export const browserPhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => true,
  takePhoto: () => browserFilePicker.pickFile(["image/*"]),
  pickPhoto: () => browserFilePicker.pickFile(["image/*"]),
};
