import { createErrorResponse } from "@/dev/in-memory-api";

import { TOKENS } from "./factories";

export const SIGN_IN_ROUTES = {
  "POST /auth/email-codes": null,
  "POST /auth/sessions": TOKENS,
};

export function createUnavailableResponse() {
  return createErrorResponse(503, "service_unavailable");
}
