import type { Services } from "@/lib/services";

import { browserConnectivity } from "./fakes/connectivity";
import { browserFilePicker } from "./fakes/file-picker";
import { fakeSecureStorage } from "./fakes/secure-storage";
import { createAcademyServices } from "./wiring/academy";
import { createAlertsServices } from "./wiring/alerts";
import { createBillsServices } from "./wiring/bills";
import { createMetersServices } from "./wiring/meters";
import { createSolarServices } from "./wiring/solar";
import { createStationsServices } from "./wiring/stations";

/** The services of the browser preview: the real API, and fakes for the phone's modules. */
export function createPreviewServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    secureStorage: fakeSecureStorage,
    connectivity: browserConnectivity,
    filePicker: browserFilePicker,
    ...createBillsServices(apiUrl),
    ...createMetersServices(apiUrl),
    ...createAlertsServices(apiUrl),
    ...createSolarServices(apiUrl),
    ...createStationsServices(apiUrl),
    ...createAcademyServices(apiUrl),
  };
}
