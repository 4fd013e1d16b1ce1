import type { BillsServices } from "@/lib/wiring/bills";

import { browserFileSharer } from "../fakes/file-sharer";
import { createBlobUri, FakeFileStore } from "../fakes/file-store";
import { browserPhotoPicker } from "../fakes/photo-picker";
import { fakeQrScanner } from "../fakes/qr-scanner";

export function createBillsServices(_apiUrl: string): BillsServices {
  return {
    fileStore: new FakeFileStore(createBlobUri),
    fileSharer: browserFileSharer,
    qrScanner: fakeQrScanner,
    photoPicker: browserPhotoPicker,
  };
}
