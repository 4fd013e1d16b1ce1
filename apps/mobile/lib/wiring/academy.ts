export type AcademyServices = Record<never, never>;
