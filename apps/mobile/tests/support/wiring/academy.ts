import { buildCourse, GUIDE } from "@/tests/support/academy-factories";

/** Routes that every renderApp call answers. */
export const academyRoutes = {
  "GET /guides": [GUIDE],
  "GET /courses": [buildCourse()],
  "GET /assistant": { url: null },
};

/** Services that every renderApp call gets. */
export function createAcademyServices() {
  return {};
}
