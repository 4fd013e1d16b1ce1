import type { Services } from "@/lib/services";

import { browserConnectivity } from "./fakes/connectivity";
import { browserFilePicker } from "./fakes/file-picker";
import { fakeSecureStorage } from "./fakes/secure-storage";

/** The services of the browser preview: the real API, and fakes for the phone's modules. */
export function createPreviewServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    secureStorage: fakeSecureStorage,
    connectivity: browserConnectivity,
    filePicker: browserFilePicker,
  };
}
