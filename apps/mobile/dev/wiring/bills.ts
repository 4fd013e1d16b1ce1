import type { BillsServices } from "@/lib/wiring/bills";

export function createBillsServices(_apiUrl: string): BillsServices {
  return {};
}
