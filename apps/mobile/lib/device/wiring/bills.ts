import type { BillsServices } from "@/lib/wiring/bills";

import { fileSharer } from "../file-sharer";
import { fileStore } from "../file-store";

export function createBillsServices(_apiUrl: string): BillsServices {
  return { fileStore, fileSharer };
}
