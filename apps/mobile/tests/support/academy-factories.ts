export function buildLesson(overrides = {}) {
  return {
    id: "lesson-1",
    title: "La potencia",
    summary: "La parte fija",
    reading_minutes: 1,
    blocks: [{ kind: "paragraph", lines: ["Se paga cada día."] }],
    screen: "compare",
    is_completed: false,
    ...overrides,
  };
}

export function buildCourse(overrides = {}) {
  return {
    id: "course-1",
    title: "Entiende tu factura",
    summary: "Línea a línea.",
    icon: "receipt",
    lessons: [
      buildLesson(),
      buildLesson({ id: "lesson-2", title: "La energía" }),
    ],
    question_count: 5,
    passing_score: 70,
    best_result: null,
    certificate: null,
    ...overrides,
  };
}

export const GUIDE = {
  id: "guide-1",
  title: "Cuándo poner la lavadora",
  summary: "Qué mover de hora",
  reading_minutes: 1,
  blocks: [{ kind: "periods", lines: ["De lunes a viernes."] }],
  screen: "prices",
  icon: "time",
};

export const PASSED_RESULT = {
  score: 80,
  scored_on: "2027-01-08",
  is_passed: true,
};

export function buildQuestions(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `question-${index + 1}`,
    text: `Enunciado ${index + 1}`,
    options: ["Punta", "Valle"],
  }));
}

export function buildQuizResult(overrides = {}) {
  return {
    score: 80,
    is_passed: true,
    correct_count: 4,
    question_count: 5,
    mistakes: [
      {
        question_id: "question-1",
        question: "Enunciado 1",
        chosen_option: "Punta",
        correct_option: "Valle",
        explanation: "El fin de semana es valle.",
      },
    ],
    ...overrides,
  };
}
