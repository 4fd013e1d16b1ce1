// The end-to-end tests use their own ports and databases, so they can run beside `npm run dev`.
export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? "postgres://127.0.0.1:5432/tarifaro",
);
databaseUrl.pathname += "_e2e";
const redisUrl = new URL(process.env.REDIS_URL ?? "redis://127.0.0.1:6379/0");
redisUrl.pathname = `/${Number(redisUrl.pathname.slice(1)) + 1}`;

export const SERVER_ENV = {
  DATABASE_URL: databaseUrl.href,
  REDIS_URL: redisUrl.href,
  DEV_API_URL: API_URL,
};
