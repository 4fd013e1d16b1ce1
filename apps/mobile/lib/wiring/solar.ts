export type SolarServices = Record<never, never>;
