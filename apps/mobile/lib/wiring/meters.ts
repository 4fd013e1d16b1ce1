export type MetersServices = Record<never, never>;
