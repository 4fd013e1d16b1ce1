import { screen, waitFor } from "@testing-library/react-native";

import {
  buildCourse,
  buildQuestions,
  buildQuizResult,
  PASSED_RESULT,
} from "@/tests/support/academy-factories";
import { unmountOncePersisted } from "@/tests/support/persisted-cache";
import { fillField, pressControl, renderApp } from "@/tests/support/render-app";
import { createUnavailableResponse } from "@/tests/support/response-factories";

const ATTEMPT_ROUTE = "POST /courses/{course_id}/attempts";
const CERTIFICATE = { id: "certificate-1", holder_name: "Ana Peña", score: 80 };
const CERTIFICATE_URI =
  "file:///certificates/certificate-1/certificado-tarifaro.pdf";
const FAILED_RESULT = buildQuizResult({
  score: 60,
  is_passed: false,
  correct_count: 3,
});

async function openCourse(routes = {}) {
  const printHtml = jest.fn(async () => new Blob(["%PDF-"]));
  const shareFile = jest.fn();
  const { api } = await renderApp({
    routes: {
      "GET /courses/{course_id}/questions": buildQuestions(2),
      "POST /courses/{course_id}/certificate": CERTIFICATE,
      "GET /certificates/{certificate_id}/file": () => new Response("%PDF-"),
      [ATTEMPT_ROUTE]: buildQuizResult(),
      ...routes,
    },
    services: { pdfPrinter: { printHtml }, fileSharer: { shareFile } },
  });
  await pressControl("Aprende", "tab");
  await pressControl(/Línea a línea/);
  return { api, printHtml, shareFile };
}

async function submitQuiz() {
  await pressControl(/Test final/);
  await pressControl("Punta", "radio");
  await pressControl("Siguiente");
  await pressControl("Valle", "radio");
  await pressControl("Corregir el test");
}

test("the chosen options are sent for grading", async () => {
  const { api } = await openCourse();

  await submitQuiz();

  await screen.findByText("Para repasar");
  expect(api.listRequests(ATTEMPT_ROUTE)[0].body.answers).toEqual([
    { question_id: "question-1", option_index: 0 },
    { question_id: "question-2", option_index: 1 },
  ]);
});

test("a failed quiz explains its mistakes and offers no certificate", async () => {
  await openCourse({ [ATTEMPT_ROUTE]: FAILED_RESULT });

  await submitQuiz();

  expect(
    await screen.findByText("El fin de semana es valle."),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Ver mi certificado")).toBeNull();
});

test("a retry starts with no answer", async () => {
  await openCourse({ [ATTEMPT_ROUTE]: FAILED_RESULT });
  await submitQuiz();

  await pressControl("Repetir el test");

  expect(await screen.findByText("Enunciado 1")).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { checked: true })).toBeNull();
});

test("a failed request keeps the answers", async () => {
  await openCourse({
    [ATTEMPT_ROUTE]: createUnavailableResponse,
  });

  await submitQuiz();

  await screen.findByText(/no está disponible/);
  expect(screen.getByRole("radio", { name: "Valle" })).toBeChecked();
});

test("an unfinished quiz resumes after a restart", async () => {
  await openCourse();
  await pressControl(/Test final/);
  await pressControl("Valle", "radio");
  await unmountOncePersisted("quiz-draft");

  await openCourse();
  await pressControl(/Test final/);

  expect(await screen.findByText("Pregunta 2 de 2")).toBeOnTheScreen();
});

test("finishing the quiz at 80% downloads a certificate PDF", async () => {
  const { api, printHtml, shareFile } = await openCourse();
  api.routes["GET /courses"] = [buildCourse({ best_result: PASSED_RESULT })];
  await submitQuiz();
  await pressControl("Ver mi certificado");
  await fillField("Nombre y apellidos", "Ana Peña");

  await pressControl("Descargar PDF");

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(CERTIFICATE_URI, "application/pdf"),
  );
  expect(printHtml.mock.calls[0][0]).toMatch(
    /Ana Peña.*Entiende tu factura.*80\s%.*8 ene 2027/s,
  );
});

test("a stored certificate is shared again without printing", async () => {
  const { printHtml, shareFile } = await openCourse({
    "GET /courses": [
      buildCourse({ best_result: PASSED_RESULT, certificate: CERTIFICATE }),
    ],
  });
  await pressControl("Ver mi certificado");

  await pressControl("Compartir PDF");

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(CERTIFICATE_URI, "application/pdf"),
  );
  expect(printHtml).not.toHaveBeenCalled();
});

test("a better score offers a new certificate", async () => {
  const best_result = { ...PASSED_RESULT, score: 100 };
  await openCourse({
    "GET /courses": [buildCourse({ best_result, certificate: CERTIFICATE })],
  });

  await pressControl("Ver mi certificado");

  expect(await screen.findByText("Descargar PDF")).toBeOnTheScreen();
});
