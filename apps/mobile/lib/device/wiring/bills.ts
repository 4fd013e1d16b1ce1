import type { BillsServices } from "@/lib/wiring/bills";

import { fileSharer } from "../file-sharer";
import { fileStore } from "../file-store";
import { photoPicker } from "../photo-picker";
import { qrScanner } from "../qr-scanner";

export function createBillsServices(_apiUrl: string): BillsServices {
  return { fileStore, fileSharer, qrScanner, photoPicker };
}
