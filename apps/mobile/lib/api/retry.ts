import { randomUUID } from "expo-crypto";

import type { Services } from "@/lib/services";

import { UnreachableError } from "./errors";

export type SendRequest = (request: Request) => Promise<Response>;

export const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;
const GATEWAY_STATUS_CODES = [502, 504];

/** Adds a timeout and one retry. The server runs a write once per Idempotency-Key. */
export function createRetryingSender(fetch: Services["fetch"]): SendRequest {
  async function sendOnce(request: Request): Promise<Response> {
    const controller = new AbortController();
    const timer = setTimeout(
      () => controller.abort(),
      isUpload(request) ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
    );
    try {
      const response = await fetch(request.clone(), {
        signal: controller.signal,
      });
      if (GATEWAY_STATUS_CODES.includes(response.status)) {
        throw new Error(`The gateway answered with status ${response.status}.`);
      }
      return response;
    } catch (cause) {
      throw new UnreachableError(`${request.method} ${request.url} failed.`, {
        cause,
      });
    } finally {
      clearTimeout(timer);
    }
  }

  return request => {
    if (request.method !== "GET") {
      request.headers.set("Idempotency-Key", randomUUID());
    }
    return sendOnce(request).catch(() => sendOnce(request));
  };
}

function isUpload(request: Request): boolean {
  return (
    request.method === "POST" &&
    request.headers.get("Content-Type") !== "application/json"
  );
}
