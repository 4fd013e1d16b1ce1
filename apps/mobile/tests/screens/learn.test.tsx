import { screen } from "@testing-library/react-native";

import { buildCourse, buildLesson } from "@/tests/support/academy-factories";
import { buildSupplySummary } from "@/tests/support/factories";
import { pressControl, renderApp } from "@/tests/support/render-app";
import { createUnavailableResponse } from "@/tests/support/response-factories";

const COMPLETION_ROUTE = "PUT /lessons/{lesson_id}/completion";

async function openFirstLesson(routes = {}) {
  const app = await renderApp({
    routes: { [COMPLETION_ROUTE]: null, ...routes },
  });
  await pressControl("Aprende", "tab");
  await pressControl("Empezar el curso");
  return app;
}

test("a guide links to the screen where it applies", async () => {
  await renderApp();
  await pressControl("Aprende", "tab");
  await pressControl(/Cuándo poner la lavadora/);

  await pressControl("Ver el precio de hoy");

  expect(await screen.findByText("Precio de la luz")).toBeOnTheScreen();
});

test("a course's progress counts its lessons and its quiz", async () => {
  const course = buildCourse({
    lessons: [buildLesson({ is_completed: true })],
  });
  await renderApp({ routes: { "GET /courses": [course] } });
  await pressControl("Aprende", "tab");

  await pressControl(/Línea a línea/);

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({
    now: 1,
    max: 2,
  });
});

test("continuing marks the lesson as read and opens the next", async () => {
  const { api } = await openFirstLesson();

  await pressControl("Siguiente lección");

  expect(await screen.findByText("La energía")).toBeOnTheScreen();
  expect(api.listRequests(COMPLETION_ROUTE)[0].url.pathname).toBe(
    "/lessons/lesson-1/completion",
  );
});

test("a failed completion is shown", async () => {
  await openFirstLesson({
    [COMPLETION_ROUTE]: createUnavailableResponse,
  });

  await pressControl("Siguiente lección");

  expect(await screen.findByText(/no está disponible/)).toBeOnTheScreen();
});

test("the next lesson opens offline", async () => {
  const { setOnline } = await openFirstLesson({
    [COMPLETION_ROUTE]: () => Promise.reject(new TypeError("offline")),
  });
  setOnline(false);

  await pressControl("Siguiente lección");

  expect(await screen.findByText("La energía")).toBeOnTheScreen();
});

test("a lesson opens Compare for the chosen supply", async () => {
  const supplies = [
    buildSupplySummary(),
    buildSupplySummary({ supply_id: "supply-2", alias: "Playa" }),
  ];
  const { api } = await openFirstLesson({ "GET /summary": { supplies } });

  await pressControl("Comparar tarifas · Playa");

  expect(await screen.findByText("Tres Periodos")).toBeOnTheScreen();
  expect(api.listRequests("GET /supplies/{supply_id}")[0].url.pathname).toBe(
    "/supplies/supply-2",
  );
});

test.each([
  ["no supply", []],
  ["only gas", [buildSupplySummary({ kind: "gas" })]],
])(
  "with %s, an electricity lesson leads to Add supply",
  async (_name, supplies) => {
    await openFirstLesson({ "GET /summary": { supplies } });

    await pressControl("Añadir un suministro");

    expect(await screen.findByText("Nuevo suministro")).toBeOnTheScreen();
  },
);
