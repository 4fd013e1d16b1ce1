import type { AcademyServices } from "./wiring/academy";
import type { AlertsServices } from "./wiring/alerts";
import type { BillsServices } from "./wiring/bills";
import type { MetersServices } from "./wiring/meters";
import type { SolarServices } from "./wiring/solar";
import type { StationsServices } from "./wiring/stations";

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
export type Services = BillsServices &
  MetersServices &
  AlertsServices &
  SolarServices &
  StationsServices &
  AcademyServices & {
    apiUrl: string;
    fetch(request: Request, init?: RequestInit): Promise<Response>;
    secureStorage: SecureStorage;
    connectivity: Connectivity;
    filePicker: FilePicker;
  };
