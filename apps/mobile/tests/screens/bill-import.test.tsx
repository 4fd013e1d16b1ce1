import { screen } from "@testing-library/react-native";

import { fakeQrScanner } from "@/dev/fakes/qr-scanner";
import { createErrorResponse } from "@/dev/in-memory-api";
import { buildBill, buildDraft } from "@/tests/support/bill-factories";
import { fillField, pressControl, renderApp } from "@/tests/support/render-app";

const filePicker = {
  pickFile: async () => ({ name: "factura.pdf", content: new Blob(["%PDF"]) }),
};

async function openImport(routes = {}, services = {}) {
  const { api } = await renderApp({
    routes: { "POST /bills": buildBill(), ...routes },
    services: { filePicker, ...services },
  });
  await pressControl(/Casa/);
  await pressControl("Facturas", "tab");
  await pressControl("Añadir factura");
  return api;
}

async function scanBill(draftOverrides = {}) {
  const api = await openImport({
    "POST /bills/drafts": buildDraft(draftOverrides),
  });
  await pressControl("Escanear el código QR");
  await pressControl("Fake scan");
  return api;
}

async function saveBill(api, buttonName = "Guardar factura") {
  await pressControl(buttonName);
  await screen.findByRole("tab", { name: "Facturas" });
  return api.listRequests("POST /bills")[0].body;
}

test("confirming a scanned bill saves the prefilled fields with the edits", async () => {
  const api = await scanBill();

  await fillField("Total factura (€)", "70,5");

  expect(await saveBill(api)).toMatchObject({
    supply_id: "supply-1",
    draft_id: "draft-1",
    period_start: "2026-10-31",
    period_end: "2026-11-30",
    energy_kwh: 300,
    total_eur: 70.5,
  });
});

test("a QR code creates the first supply with only an alias typed", async () => {
  const { api } = await renderApp({
    routes: {
      "GET /summary": { supplies: [] },
      "POST /bills/drafts": buildDraft({ supply_id: null }),
      "POST /bills": buildBill(),
    },
  });
  await pressControl(/Escanea tu factura/);
  await pressControl("Fake scan");
  await pressControl("Continuar");

  await fillField("Nombre", "Casa");

  expect(
    (await saveBill(api, "Guardar y ver ofertas")).new_supply,
  ).toMatchObject({
    cups: "ES0021000000000001RK",
    postcode: "28001",
    power_p1_kw: 3.45,
    current_prices: { energy_price_p3: 0.1, power_price_p2: 0.02 },
  });
});

test("a declined supply update is not applied", async () => {
  const api = await scanBill({ supply_updates: ["power", "tariff"] });

  await pressControl("Potencia contratada", "switch");

  expect((await saveBill(api)).supply_updates).toEqual(["tariff"]);
});

test("an older bill updates nothing by default", async () => {
  const api = await scanBill({
    supply_updates: ["tariff"],
    has_newer_bill: true,
  });

  expect((await saveBill(api)).supply_updates).toEqual([]);
});

test("a duplicate can replace the saved bill", async () => {
  const api = await scanBill({ is_duplicate: true });

  const body = await saveBill(api, "Sustituir la factura guardada");

  expect(body.replaces_duplicate).toBe(true);
});

test("a bill of another supply is pointed out", async () => {
  await scanBill({ supply_id: null });

  expect(await screen.findByText(/es de otro suministro/)).toBeOnTheScreen();
});

test("an unrelated QR code is not sent", async () => {
  const api = await openImport({ "POST /bills/drafts": buildDraft() });
  await pressControl("Escanear el código QR");
  await fillField("QR text", "https://example.com/pagar");

  await pressControl("Fake scan");

  await screen.findByText(/Ese código es de otra cosa/);
  expect(api.listRequests("POST /bills/drafts")).toEqual([]);
});

test("a denied camera offers upload", async () => {
  await openImport(
    {},
    { qrScanner: { ...fakeQrScanner, requestPermission: async () => false } },
  );

  await pressControl("Escanear el código QR");

  await screen.findByText("No podemos usar la cámara");
  expect(screen.getByRole("button", { name: "Subir un PDF" })).toBeEnabled();
});

test("text recognition shows its progress until the fields arrive", async () => {
  const pending = buildDraft({
    is_recognizing: true,
    recognized_page_count: 1,
    scanned_page_count: 3,
    total_eur: null,
  });
  const api = await openImport({
    "POST /bills/drafts": pending,
    "GET /bills/drafts/{draft_id}": pending,
  });
  await pressControl("Subir un PDF");
  await screen.findByText(/página 2 de 3/);

  api.routes["GET /bills/drafts/{draft_id}"] = buildDraft();

  expect(await screen.findByDisplayValue("74,87")).toBeOnTheScreen();
});

test("a refused file shows the cause", async () => {
  await openImport({
    "POST /bills/drafts": () => createErrorResponse(400, "bill_file_locked"),
  });

  await pressControl("Subir un PDF");

  expect(await screen.findByRole("alert")).toHaveTextContent(/contraseña/);
});
