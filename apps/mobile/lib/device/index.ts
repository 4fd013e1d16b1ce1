import type { Services } from "@/lib/services";

import { createConnectivity } from "./connectivity";
import { filePicker } from "./file-picker";
import { secureStorage } from "./secure-storage";
import { createAcademyServices } from "./wiring/academy";
import { createAlertsServices } from "./wiring/alerts";
import { createBillsServices } from "./wiring/bills";
import { createMetersServices } from "./wiring/meters";
import { createSolarServices } from "./wiring/solar";
import { createStationsServices } from "./wiring/stations";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    secureStorage,
    connectivity: createConnectivity(apiUrl),
    filePicker,
    ...createBillsServices(apiUrl),
    ...createMetersServices(apiUrl),
    ...createAlertsServices(apiUrl),
    ...createSolarServices(apiUrl),
    ...createStationsServices(apiUrl),
    ...createAcademyServices(apiUrl),
  };
}
