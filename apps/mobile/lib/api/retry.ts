import { randomUUID } from "expo-crypto";

import type { Services } from "@/lib/services";
import { addTimeout } from "@/lib/timeout";

import { UnreachableError } from "./errors";

export type SendRequest = (request: Request) => Promise<Response>;

export const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;
const GATEWAY_STATUS_CODES = [502, 504];

/** Adds timeouts and one retry. The server runs a write once per Idempotency-Key. */
export function createRetryingSender(fetch: Services["fetch"]): SendRequest {
  async function sendOnce(request: Request): Promise<Response> {
    const controller = new AbortController();
    const isUpload = request.method === "POST" && !isJson(request.headers);
    try {
      const response = await addTimeout(
        fetch(request.clone(), { signal: controller.signal }),
        isUpload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      );
      if (GATEWAY_STATUS_CODES.includes(response.status)) {
        throw new Error(`The gateway answered with status ${response.status}.`);
      }
      return await bufferResponse(response);
    } catch (cause) {
      controller.abort();
      throw new UnreachableError(`${request.method} ${request.url} failed.`, {
        cause,
      });
    }
  }

  return request => {
    if (request.method !== "GET") {
      request.headers.set("Idempotency-Key", randomUUID());
    }
    return sendOnce(request).catch(() => sendOnce(request));
  };
}

/** On Android, expo/fetch never settles the read of a body whose connection is lost. */
async function bufferResponse(response: Response): Promise<Response> {
  const { status, headers } = response;
  if (status === 204) return response;
  // React Native's Response would decode an ArrayBuffer as Latin-1, so JSON is passed as text.
  const body = isJson(headers)
    ? await addTimeout(response.text(), TIMEOUT_MS)
    : await addTimeout(response.arrayBuffer(), DOWNLOAD_TIMEOUT_MS);
  return new Response(body, { status, headers });
}

function isJson(headers: Headers): boolean {
  return headers.get("Content-Type")?.startsWith("application/json") ?? false;
}
