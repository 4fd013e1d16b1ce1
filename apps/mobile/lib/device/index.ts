import type { Services } from "@/lib/services";

import { createConnectivity } from "./connectivity";
import { filePicker } from "./file-picker";
import { secureStorage } from "./secure-storage";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    secureStorage,
    connectivity: createConnectivity(apiUrl),
    filePicker,
  };
}
