import { screen, waitFor } from "@testing-library/react-native";

import { FakeFileStore } from "@/dev/fakes/file-store";
import { buildBill } from "@/tests/support/bill-factories";
import { fillField, pressControl, renderApp } from "@/tests/support/render-app";

async function openBill(overrides = {}) {
  const services = {
    fileStore: new FakeFileStore(),
    fileSharer: { shareFile: jest.fn() },
  };
  const app = await renderApp({
    routes: {
      "GET /bills": [buildBill(overrides)],
      "GET /bills/{bill_id}/file": () => new Response("%PDF"),
      "GET /bills/{bill_id}/pages/{page_index}": () => new Response("JPEG"),
      "PATCH /bills/{bill_id}": buildBill(),
      "DELETE /bills/{bill_id}": null,
    },
    services,
  });
  await pressControl(/Casa/);
  await pressControl("Facturas", "tab");
  await pressControl(/Hasta el 30 nov 2026/);
  return { ...app, ...services };
}

async function downloadBill() {
  await pressControl("Descargar");
  await screen.findByText(/Está en tu móvil/);
}

test("a difference from the meter is shown with its worth", async () => {
  await openBill({
    meter_check: {
      matches: false,
      meter_kwh: 260,
      difference_kwh: 40,
      difference_eur: 6.46,
    },
  });

  expect(
    await screen.findByText(/Te facturan 40\skWh de más. Son unos 6,46\s€/),
  ).toBeOnTheScreen();
});

test("a downloaded bill opens offline without another request", async () => {
  const { api, setOnline } = await openBill();
  await downloadBill();
  setOnline(false);

  await pressControl("Ver la factura");

  await screen.findByLabelText("Página 1 de 1");
  expect(
    api.listRequests("GET /bills/{bill_id}/pages/{page_index}"),
  ).toHaveLength(1);
});

test("sharing hands the original file to the share sheet", async () => {
  const { fileSharer } = await openBill();

  await pressControl("Compartir");

  await waitFor(() =>
    expect(fileSharer.shareFile).toHaveBeenCalledWith(
      "file:///bills/supply-1/bill-1/factura-2026-11-30.pdf",
      "application/pdf",
    ),
  );
});

test("an edit reads a dot as a thousands separator", async () => {
  const { api } = await openBill();
  await pressControl("Editar factura");
  await fillField("Consumo (kWh)", "2.046");

  await pressControl("Guardar");

  await screen.findByRole("button", { name: "Editar factura" });
  expect(api.listRequests("PATCH /bills/{bill_id}")[0].body.energy_kwh).toBe(
    2046,
  );
});

test("deleting a bill removes its downloaded files", async () => {
  const { fileStore } = await openBill();
  await downloadBill();

  await pressControl("Eliminar factura");
  await pressControl("Eliminar");

  await screen.findByText("Factura eliminada.");
  expect(fileStore.urisByPath.size).toBe(0);
});
