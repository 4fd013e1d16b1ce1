export type AcademyParams = Record<never, never>;

/** Route name to screen component. */
export const academyScreens = {};
