export type BillsServices = Record<never, never>;
