export type AlertsServices = Record<never, never>;
