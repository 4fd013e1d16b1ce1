import type { PhotoPicker, QrScanner } from "@/lib/service-types/camera";
import type { FileSharer, FileStore } from "@/lib/service-types/files";

export type BillsServices = {
  fileStore: FileStore;
  fileSharer: FileSharer;
  qrScanner: QrScanner;
  photoPicker: PhotoPicker;
};
