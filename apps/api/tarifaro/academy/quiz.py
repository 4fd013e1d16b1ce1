from dataclasses import dataclass
from datetime import date
from uuid import UUID

from tarifaro.academy.models import PASSING_SCORE, Course, CourseProgress, Question
from tarifaro.academy.texts import get_text, join_units
from tarifaro.accounts.models import User
from tarifaro.core.errors import ApplicationError


@dataclass(frozen=True)
class QuizQuestion:
    id: UUID
    text: str
    options: list[str]


@dataclass(frozen=True)
class QuizAnswer:
    question_id: UUID
    option_index: int


@dataclass(frozen=True)
class QuizMistake:
    question_id: UUID
    question: str
    chosen_option: str
    correct_option: str
    explanation: str


@dataclass(frozen=True)
class QuizResult:
    score: int
    is_passed: bool
    correct_count: int
    question_count: int
    mistakes: list[QuizMistake]


def list_quiz_questions(course: Course, locale: str) -> list[QuizQuestion]:
    return [
        QuizQuestion(row.id, get_text(row, "text", locale), list_options(row, locale))
        for row in course.questions.all()
    ]


def list_options(question: Question, locale: str) -> list[str]:
    return [join_units(option) for option in getattr(question, f"options_{locale}")]


def submit_quiz(
    user: User, course: Course, *, answers: list[QuizAnswer], locale: str, today: date
) -> QuizResult:
    """Grade `answers`, and store the score if it is the user's best."""
    result = grade_answers(list(course.questions.all()), answers, locale)
    values = {"score": result.score, "scored_on": today}
    CourseProgress.objects.get_or_create(user=user, course=course, defaults=values)
    CourseProgress.objects.filter(user=user, course=course, score__lt=result.score).update(**values)
    return result


def grade_answers(questions: list[Question], answers: list[QuizAnswer], locale: str) -> QuizResult:
    chosen_indexes = {answer.question_id: answer.option_index for answer in answers}
    if len(answers) != len(questions) or any(
        chosen_indexes.get(question.id) not in range(len(question.options_es))
        for question in questions
    ):
        raise ApplicationError(
            "quiz_answers_mismatch", "answers must have one valid option_index for each question."
        )

    mistakes = [
        describe_mistake(question, chosen_indexes[question.id], locale)
        for question in questions
        if chosen_indexes[question.id] != question.correct_index
    ]
    correct_count = len(questions) - len(mistakes)
    # Rounded down, so that 69.6% does not pass.
    score = 100 * correct_count // len(questions)
    return QuizResult(score, score >= PASSING_SCORE, correct_count, len(questions), mistakes)


def describe_mistake(question: Question, chosen_index: int, locale: str) -> QuizMistake:
    options = list_options(question, locale)
    return QuizMistake(
        question_id=question.id,
        question=get_text(question, "text", locale),
        chosen_option=options[chosen_index],
        correct_option=options[question.correct_index],
        explanation=get_text(question, "explanation", locale),
    )
