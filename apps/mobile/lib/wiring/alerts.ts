import type { OpenSocket } from "@/lib/service-types/socket";

export type AlertsServices = { openSocket: OpenSocket };
