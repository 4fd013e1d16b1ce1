import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { API_PORT, API_URL, PREVIEW_PORT, SERVER_ENV } from "./environment";

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync("command -v chromium || command -v chromium-browser")
      .toString()
      .trim()
  );
}

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "es-ES",
    timezoneId: "Europe/Madrid",
    actionTimeout: 60_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      name: "API",
      cwd: "../apps/api",
      command: `npm run dev:prepare -- --reset && poetry run uvicorn dev.asgi:application --port ${API_PORT} --log-level warning`,
      url: `${API_URL}/ping`,
      env: SERVER_ENV,
      timeout: 240_000,
    },
    {
      name: "Worker",
      cwd: "../apps/api",
      command:
        "poetry run celery --app dev.celery worker --concurrency 1 --loglevel warning",
      wait: { stdout: /\[queues\]/ },
      env: SERVER_ENV,
      timeout: 240_000,
    },
    {
      name: "Preview",
      cwd: "../apps/mobile",
      command: `npx expo start dev --localhost --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      env: { CI: "1", EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: API_URL },
      timeout: 240_000,
    },
  ],
});
