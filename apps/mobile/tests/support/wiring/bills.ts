import { FakeFileStore } from "@/dev/fakes/file-store";
import { fakeQrScanner } from "@/dev/fakes/qr-scanner";

/** Routes that every renderApp call answers. */
export const billsRoutes = { "GET /bills": [] };

/** Services that every renderApp call gets. */
export function createBillsServices() {
  return {
    fileStore: new FakeFileStore(),
    fileSharer: { shareFile: jest.fn() },
    qrScanner: fakeQrScanner,
    photoPicker: { pickPhoto: jest.fn() },
  };
}
