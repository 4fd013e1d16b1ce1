import { screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { createErrorResponse } from "@/dev/in-memory-api";
import { fillField, pressControl, renderApp } from "@/tests/support/render-app";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

const APP_ENTRY = {
  id: "faq-1",
  category: "app",
  question: "¿Es gratis?",
  answer: "Sí, del todo.",
  screen: null,
};
const GAS_ENTRY = {
  id: "faq-2",
  category: "gas",
  question: "¿Qué es la TUR?",
  answer: "La tarifa regulada.",
  screen: null,
};
const TICKET = {
  id: "ticket-1",
  subject: "Falta mi tarifa",
  body: "No la encuentro.",
  status: "open",
  answer: "",
  created_at: "2027-01-08T11:00:00+01:00",
  answered_at: null,
};

async function openHelp(name, routes = {}) {
  const app = await renderApp({ routes });
  await pressControl("Aprende", "tab");
  await pressControl(name);
  return app;
}

function openFaq(resultsBySearch = {}) {
  return openHelp(/Preguntas frecuentes/, {
    "GET /faq": ({ url }) =>
      resultsBySearch[url.searchParams.get("q")] ?? [APP_ENTRY, GAS_ENTRY],
  });
}

async function sendTicket(routes) {
  const { api } = await openHelp(/Escríbenos/, routes);
  await fillField("Asunto", TICKET.subject);
  await fillField("Mensaje", TICKET.body);
  await pressControl("Enviar");
  return api;
}

test("a question in a category expands to its answer", async () => {
  await openFaq();
  await pressControl("Gas", "radio");

  await pressControl("¿Qué es la TUR?");

  expect(screen.getByText("La tarifa regulada.")).toBeOnTheScreen();
});

test("a search expands the server's best match", async () => {
  await openFaq({ "gas regulao": [GAS_ENTRY] });

  await fillField("Escribe tu duda", "gas regulao");

  expect(await screen.findByText("La tarifa regulada.")).toBeOnTheScreen();
});

test("offline, a search uses the saved entries", async () => {
  const { setOnline } = await openFaq();
  await screen.findByText("¿Es gratis?");
  setOnline(false);

  await fillField("Escribe tu duda", "regulada");

  expect(await screen.findByText("La tarifa regulada.")).toBeOnTheScreen();
});

test("a search without results becomes the contact form's subject", async () => {
  await openFaq({ paella: [] });
  await fillField("Escribe tu duda", "paella");
  await screen.findByText("No tenemos esa respuesta");

  await pressControl("Escríbenos");

  expect(await screen.findByLabelText("Asunto")).toHaveDisplayValue("paella");
});

test("a sent ticket is listed as open", async () => {
  const api = await sendTicket({
    "POST /tickets": TICKET,
    "GET /tickets": [TICKET],
  });

  expect(await screen.findByText("Pendiente")).toBeOnTheScreen();
  expect(api.listRequests("POST /tickets")[0].body).toEqual({
    subject: "Falta mi tarifa",
    body: "No la encuentro.",
  });
});

test("a refused ticket keeps what was typed", async () => {
  await sendTicket({
    "POST /tickets": () => createErrorResponse(429, "throttled"),
  });

  await screen.findByText(/Demasiados intentos/);
  expect(screen.getByLabelText("Mensaje")).toHaveDisplayValue(
    "No la encuentro.",
  );
});

test("an answered ticket shows the administrator's answer", async () => {
  await openHelp(/Tus consultas/, {
    "GET /tickets": [
      { ...TICKET, status: "answered", answer: "Ya está añadida." },
    ],
  });

  expect(await screen.findByText("Ya está añadida.")).toBeOnTheScreen();
  expect(screen.getByText("Respondida")).toBeOnTheScreen();
});

test("the assistant opens at the configured link", async () => {
  await openHelp(/Asistente/, {
    "GET /assistant": { url: "https://t.me/example_bot" },
  });

  await waitFor(() =>
    expect(openURL).toHaveBeenCalledWith("https://t.me/example_bot"),
  );
});
