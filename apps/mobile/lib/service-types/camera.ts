import type { ComponentType } from "react";

import type { PickedFile } from "@/lib/service-types/files";

export type QrViewfinderProps = {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  onError(): void;
};

export type QrScanner = {
  /** Resolves to whether the app may use the camera. */
  requestPermission(): Promise<boolean>;
  Viewfinder: ComponentType<QrViewfinderProps>;
};

/** Taking and picking resolve to null if the user cancels. */
export type PhotoPicker = {
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedFile | null>;
  pickPhoto(): Promise<PickedFile | null>;
};
