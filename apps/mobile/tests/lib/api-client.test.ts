import { createErrorResponse, InMemoryApi } from "@/dev/in-memory-api";
import { UnreachableError } from "@/lib/api/errors";
import { TIMEOUT_MS } from "@/lib/api/retry";
import { buildAccount } from "@/tests/support/account-factories";
import { createConnection } from "@/tests/support/connection";
import { TOKENS } from "@/tests/support/factories";

const ACCOUNT = buildAccount();

const NEW_TOKENS = { access_token: "access-2", refresh_token: "refresh-2" };

function createApiWithExpiredToken(refreshResponse) {
  return new InMemoryApi({
    "GET /account": ({ headers }) =>
      headers.get("Authorization") === "Bearer access-2"
        ? ACCOUNT
        : createErrorResponse(401, "authentication_failed"),
    "POST /auth/refresh": refreshResponse,
  });
}

test("concurrent 401 responses share one token refresh", async () => {
  const api = createApiWithExpiredToken(NEW_TOKENS);
  const { client } = await createConnection(api.fetch);

  const results = await Promise.all([
    client.GET("/account"),
    client.GET("/account"),
  ]);

  expect(results.map(result => result.data)).toEqual([ACCOUNT, ACCOUNT]);
  expect(api.listRequests("POST /auth/refresh")).toHaveLength(1);
});

test.each([
  [
    "a network failure",
    () => Promise.reject(new TypeError("Network request failed")),
  ],
  ["a server error", () => createErrorResponse(503, "service_unavailable")],
])(
  "%s during the refresh keeps the session",
  async (_name, refreshResponse) => {
    const { client, session } = await createConnection(
      createApiWithExpiredToken(refreshResponse).fetch,
    );

    await expect(client.GET("/account")).rejects.toBeDefined();

    expect(session.getTokens()).toEqual(TOKENS);
  },
);

test("a retried write repeats its idempotency key", async () => {
  const sendResponse = jest
    .fn()
    .mockRejectedValueOnce(new TypeError("Network request failed"))
    .mockResolvedValue(null);
  const api = new InMemoryApi({ "POST /auth/email-codes": sendResponse });
  const { client } = await createConnection(api.fetch);

  await client.POST("/auth/email-codes", {
    body: { email: "casa@example.com" },
  });

  const keys = api
    .listRequests("POST /auth/email-codes")
    .map(request => request.headers.get("Idempotency-Key"));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("a request that times out is retried exactly once", async () => {
  const fetch = jest.fn(
    (_request, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener("abort", reject),
      ),
  );
  const { client } = await createConnection(fetch);

  const failure = client.GET("/account").catch(error => error);
  await jest.advanceTimersByTimeAsync(3 * TIMEOUT_MS);

  expect(await failure).toBeInstanceOf(UnreachableError);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test("a response whose body never arrives is requested again", async () => {
  const headers = { "Content-Type": "application/json" };
  const fetch = jest
    .fn()
    .mockResolvedValueOnce({
      status: 200,
      headers: new Headers(headers),
      text: () => new Promise(() => {}),
    })
    .mockResolvedValueOnce(new Response(JSON.stringify(ACCOUNT), { headers }));
  const { client } = await createConnection(fetch);

  const result = client.GET("/account");
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect((await result).data).toEqual(ACCOUNT);
});

test("a response that arrives after sign-out is discarded", async () => {
  const { client, session } = await createConnection(async () => {
    await session.clearTokens();
    return new Response(JSON.stringify(ACCOUNT));
  });

  await expect(client.GET("/account")).rejects.toThrow("The session ended");
});
