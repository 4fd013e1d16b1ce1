import type { ComponentType } from "react";

import type { PhotoPicker, QrScanner } from "@/lib/service-types/camera";
import type { Connectivity } from "@/lib/service-types/connectivity";
import type {
  FilePicker,
  FileSharer,
  FileStore,
} from "@/lib/service-types/files";
import type { Locator, MapViewProps } from "@/lib/service-types/map";
import type { Notifier } from "@/lib/service-types/notifier";
import type { PdfPrinter } from "@/lib/service-types/pdf-printer";
import type { CreatePushGateway } from "@/lib/service-types/push";
import type { SecureStorage } from "@/lib/service-types/secure-storage";
import type { SocialSignIn } from "@/lib/service-types/social-sign-in";
import type { OpenSocket } from "@/lib/service-types/socket";

/** What touches the device or the network. An entry point passes it to the app. */
export type Services = {
  apiUrl: string;
  fetch(request: Request, init?: RequestInit): Promise<Response>;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  filePicker: FilePicker;
  fileStore: FileStore;
  fileSharer: FileSharer;
  qrScanner: QrScanner;
  photoPicker: PhotoPicker;
  openSocket: OpenSocket;
  createPushGateway: CreatePushGateway;
  notifier: Notifier;
  socialSignIn: SocialSignIn;
  MapView: ComponentType<MapViewProps>;
  locator: Locator;
  pdfPrinter: PdfPrinter;
};
