import { SocketPushGateway } from "@/lib/alerts/socket-push-gateway";
import type { Services } from "@/lib/services";

import { alertTask } from "./alert-task";
import { createConnectivity } from "./connectivity";
import { filePicker } from "./file-picker";
import { fileSharer } from "./file-sharer";
import { fileStore } from "./file-store";
import { locator } from "./locator";
import { DeviceMapView } from "./map-view";
import { createNotifier } from "./notifier";
import { pdfPrinter } from "./pdf-printer";
import { photoPicker } from "./photo-picker";
import { qrScanner } from "./qr-scanner";
import { secureStorage } from "./secure-storage";
import { socialSignIn } from "./social-sign-in";
import { openSocket } from "./socket";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    secureStorage,
    connectivity: createConnectivity(apiUrl),
    filePicker,
    fileStore,
    fileSharer,
    qrScanner,
    photoPicker,
    openSocket,
    createPushGateway: connection =>
      new SocketPushGateway(connection, alertTask),
    notifier: createNotifier(),
    socialSignIn,
    MapView: DeviceMapView,
    locator,
    pdfPrinter,
  };
}
