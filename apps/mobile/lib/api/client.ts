import createClient, { type Client } from "openapi-fetch";

import type { Services } from "@/lib/services";
import type { Session } from "@/lib/session";

import { createAuthorizedSender } from "./authorization";
import { createRetryingSender } from "./retry";
import type { paths } from "./schema";

export type ApiClient = Client<paths>;

export function createApiClient(
  services: Services,
  session: Session,
): ApiClient {
  const baseUrl = services.apiUrl;
  const sendRequest = createRetryingSender(services.fetch);
  const publicClient = createClient<paths>({ baseUrl, fetch: sendRequest });
  return createClient<paths>({
    baseUrl,
    fetch: createAuthorizedSender(sendRequest, publicClient, session),
  });
}
