import type { BillsServices } from "@/lib/wiring/bills";

import { browserFileSharer } from "../fakes/file-sharer";
import { createBlobUri, FakeFileStore } from "../fakes/file-store";

export function createBillsServices(_apiUrl: string): BillsServices {
  return {
    fileStore: new FakeFileStore(createBlobUri),
    fileSharer: browserFileSharer,
  };
}
