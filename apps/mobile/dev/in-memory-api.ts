import type { paths } from "@/lib/api/schema";
import type { Schemas } from "@/lib/api/types";

type Route = `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} ${keyof paths}`;
type RecordedRequest = {
  route: string;
  url: URL;
  headers: Headers;
  body: unknown;
};

/** Maps a route to its JSON body, or to a function of the request that returns one or a Response. */
type Routes = Partial<Record<Route, unknown>>;

/** A `fetch` that answers from a route table and records each request. */
export class InMemoryApi {
  private readonly requests: RecordedRequest[] = [];

  constructor(readonly routes: Routes) {}

  listRequests(route: Route): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  fetch = async (request: Request): Promise<Response> => {
    const url = new URL(request.url);
    const match = Object.entries(this.routes).find(([route]) =>
      matchesRoute(route, `${request.method} ${url.pathname}`),
    );
    if (!match) return createErrorResponse(404, "not_found");

    const [route, handler] = match;
    const isJson = request.headers.get("Content-Type") === "application/json";
    const recorded = {
      route,
      url,
      headers: request.headers,
      body: isJson ? await request.json() : null,
    };
    this.requests.push(recorded);
    const result =
      typeof handler === "function" ? await handler(recorded) : handler;
    if (result instanceof Response) return result;
    return result === null
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(result));
  };
}

function matchesRoute(route: string, requestLine: string): boolean {
  return new RegExp(`^${route.replace(/\{\w+\}/g, "[^/]+")}$`).test(
    requestLine,
  );
}

export function createErrorResponse(
  status: number,
  code: string,
  fields: Partial<Schemas["ErrorResponse"]["errors"][number]> = {},
): Response {
  const body: Schemas["ErrorResponse"] = {
    type: status >= 500 ? "server_error" : "client_error",
    errors: [{ code, detail: code, attr: null, ...fields }],
  };
  return new Response(JSON.stringify(body), { status });
}
