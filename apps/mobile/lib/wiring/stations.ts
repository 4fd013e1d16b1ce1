export type StationsServices = Record<never, never>;
