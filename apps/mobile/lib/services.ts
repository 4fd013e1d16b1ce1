import type { ComponentType } from "react";

import type { PhotoPicker, QrScanner } from "@/lib/service-types/camera";
import type { FileSharer, FileStore } from "@/lib/service-types/files";
import type { Locator, MapViewProps } from "@/lib/service-types/map";
import type { Notifier } from "@/lib/service-types/notifier";
import type { PdfPrinter } from "@/lib/service-types/pdf-printer";
import type { CreatePushGateway } from "@/lib/service-types/push";
import type { SocialSignIn } from "@/lib/service-types/social-sign-in";
import type { OpenSocket } from "@/lib/service-types/socket";

export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type Connectivity = {
  /** Returns the function that unsubscribes `listener`. */
  addListener(listener: (isOnline: boolean) => void): () => void;
};

export type PickedFile = { name: string; content: Blob };

export type FilePicker = {
  /** Resolves to null if the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
};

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
