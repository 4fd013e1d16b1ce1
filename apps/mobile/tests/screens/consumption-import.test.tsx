import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/in-memory-api";
import { pressControl, renderApp } from "@/tests/support/render-app";

async function importFile(response) {
  const filePicker = {
    pickFile: async () => ({
      name: "consumo.csv",
      content: new Blob(["Fecha"]),
    }),
  };
  await renderApp({
    routes: { "POST /consumption/imports": response },
    services: { filePicker },
  });
  await pressControl(/Casa/);
  await pressControl("Importar un archivo");
  await pressControl("Elegir archivo");
}

test("an import reports its hour count", async () => {
  await importFile({
    hour_count: 744,
    first_hour_start: "2026-12-01T00:00:00+01:00",
    last_hour_start: "2026-12-31T23:00:00+01:00",
    import_kwh: 286,
    export_kwh: null,
  });

  expect(await screen.findByText("744 horas importadas")).toBeOnTheScreen();
});

test("a refused file shows the cause and the remedy", async () => {
  await importFile(() =>
    createErrorResponse(400, "value_implausible", {
      params: { line: 3, value: "372" },
    }),
  );

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /«372» de la línea 3.*sube el archivo original/,
  );
});
