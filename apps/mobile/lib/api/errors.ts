import { i18n } from "@/lib/i18n";
import { type ErrorCode, isErrorCode } from "@/locales";

import type { Schemas } from "./types";

type ApiError = Schemas["ErrorResponse"]["errors"][number];

export class UnreachableError extends Error {}

/** Returns the entries of an API error response, or none for any other failure. */
export function listApiErrors(error: unknown): ApiError[] {
  return (error as Partial<Schemas["ErrorResponse"]> | null)?.errors ?? [];
}

export function translateApiError({ code, params, attr }: ApiError): string {
  const fallbackCode: ErrorCode = attr ? "invalid" : "unknown";
  const knownCode = isErrorCode(code) ? code : fallbackCode;
  return i18n.t(`errors.${knownCode}`, { replace: params ?? {} });
}

/** Describes a failed request in the user's language. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UnreachableError) return i18n.t("errors.unreachable");
  const [apiError] = listApiErrors(error);
  return apiError ? translateApiError(apiError) : i18n.t("errors.unknown");
}
