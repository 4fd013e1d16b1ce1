import { SocketPushGateway } from "@/lib/alerts/socket-push-gateway";
import { openSocket } from "@/lib/device/socket";
import type { Services } from "@/lib/services";

import { stubBackgroundTask } from "./fakes/background-task";
import { browserConnectivity } from "./fakes/connectivity";
import { browserFilePicker } from "./fakes/file-picker";
import { browserFileSharer } from "./fakes/file-sharer";
import { createBlobUri, FakeFileStore } from "./fakes/file-store";
import { browserLocator } from "./fakes/locator";
import { BrowserMapView } from "./fakes/map-view";
import { FakeNotifier } from "./fakes/notifier";
import { browserPdfPrinter } from "./fakes/pdf-printer";
import { browserPhotoPicker } from "./fakes/photo-picker";
import { fakeQrScanner } from "./fakes/qr-scanner";
import { fakeSecureStorage } from "./fakes/secure-storage";
import { createFakeSocialSignIn } from "./fakes/social-sign-in";

/** The services of the browser preview: the real API, and fakes for the phone's modules. */
export function createPreviewServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    secureStorage: fakeSecureStorage,
    connectivity: browserConnectivity,
    filePicker: browserFilePicker,
    fileStore: new FakeFileStore(createBlobUri),
    fileSharer: browserFileSharer,
    qrScanner: fakeQrScanner,
    photoPicker: browserPhotoPicker,
    openSocket,
    createPushGateway: connection =>
      new SocketPushGateway(connection, stubBackgroundTask),
    notifier: new FakeNotifier(({ title, body }) =>
      console.info(`Notification: ${title}. ${body}`),
    ),
    socialSignIn: createFakeSocialSignIn(apiUrl),
    MapView: BrowserMapView,
    locator: browserLocator,
    pdfPrinter: browserPdfPrinter,
  };
}
