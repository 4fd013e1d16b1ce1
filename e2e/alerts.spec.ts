import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { type APIRequestContext, expect, test } from "@playwright/test";

import { pressButton, signIn } from "./actions";
import { API_URL, SERVER_ENV } from "./environment";

const CHEAPER_OFFER_CSV = `supplier,name,kind,type,energy_price_p1,energy_price_p2,energy_price_p3,fixed_monthly_eur,gas_toll_band,valid_from,checked_on,url
Ejemplo Energía,Gas Recién Llegado,gas,fixed,0.02,0.02,0.02,2,rl1,2026-12-01,2026-12-01,https://example.com/
`;

function runServerModule(...args: string[]) {
  execFileSync("poetry", ["run", "python", "-m", ...args], {
    cwd: join(__dirname, "../apps/api"),
    env: { ...process.env, ...SERVER_ENV },
  });
}

async function createAccountWithGasSupply(
  request: APIRequestContext,
  email: string,
) {
  await request.post(`${API_URL}/auth/email-codes`, { data: { email } });
  const session = await request.post(`${API_URL}/auth/sessions`, {
    data: { email, code: "123456" },
  });
  const headers = {
    Authorization: `Bearer ${(await session.json()).access_token}`,
  };
  const tariffs = await request.get(`${API_URL}/tariffs?kind=gas`, { headers });
  await request.post(`${API_URL}/supplies`, {
    headers,
    failOnStatusCode: true,
    data: {
      kind: "gas",
      alias: "Gas de casa",
      cups: "ES0230901000012345JM",
      postcode: "28012",
      annual_gas_kwh: 4000,
      current_tariff_id: (await tariffs.json())[0].id,
    },
  });
}

test("a new cheaper offer reaches the open app as an alert", async ({
  page,
  request,
}, testInfo) => {
  await createAccountWithGasSupply(request, "alerts@tarifaro.test");
  const isSubscribed = page
    .waitForEvent("websocket", {
      predicate: socket => socket.url().endsWith("/alerts/live"),
      timeout: 0,
    })
    .then(socket => socket.waitForEvent("framereceived"));
  await signIn(page, "alerts@tarifaro.test");
  await isSubscribed;
  const offerPath = testInfo.outputPath("offer.csv");
  writeFileSync(offerPath, CHEAPER_OFFER_CSV);

  runServerModule("dev.manage", "import_tariffs", offerPath);
  runServerModule(
    "celery",
    "--app=dev.celery",
    "call",
    "tarifaro.alerts.tasks.start_nightly_comparison",
  );

  await pressButton(page, "Avisos, 1 sin leer");
  await pressButton(page, /Gas Recién Llegado/);
  await expect(
    page.getByRole("heading", { name: "Gas Recién Llegado" }),
  ).toBeVisible();
});

test("deleting the account and signing in again gives an empty app", async ({
  page,
  request,
}) => {
  await createAccountWithGasSupply(request, "deletion@tarifaro.test");
  await signIn(page, "deletion@tarifaro.test");
  await expect(page.getByText("Gas de casa")).toBeVisible();

  await page.getByRole("tab", { name: "Cuenta" }).click();
  await pressButton(page, "Eliminar mi cuenta");
  await pressButton(page, "Sí, eliminarlo todo");
  await expect(page.getByText("Entra o crea tu cuenta")).toBeVisible();
  await signIn(page, "deletion@tarifaro.test");

  await expect(
    page.getByRole("button", { name: "Añade tu primer suministro" }),
  ).toBeVisible();
});
