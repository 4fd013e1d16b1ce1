import { openSocket } from "@/lib/device/socket";
import type { AlertsServices } from "@/lib/wiring/alerts";

export function createAlertsServices(_apiUrl: string): AlertsServices {
  return { openSocket };
}
