import factory

from tarifaro.academy.models import Course, Lesson, Question


class TitledFactory(factory.django.DjangoModelFactory):
    slug = factory.Sequence(lambda number: f"slug-{number}")
    position = factory.Sequence(int)
    title_es = "Título"
    title_en = "Title"
    summary_es = "Resumen"
    summary_en = "Summary"


class CourseFactory(TitledFactory):
    class Meta:
        model = Course

    icon = "receipt"


class LessonFactory(TitledFactory):
    class Meta:
        model = Lesson

    course = factory.SubFactory(CourseFactory)
    body_es = "Texto"
    body_en = "Text"
    screen = "compare"


class QuestionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Question

    course = factory.SubFactory(CourseFactory)
    slug = factory.Sequence(lambda number: f"question-{number}")
    position = factory.Sequence(int)
    text_es = "¿Qué periodo es el domingo?"
    text_en = "Which period is Sunday?"
    options_es = ["Punta", "Valle"]
    options_en = ["Peak", "Off-peak"]
    correct_index = 1
    explanation_es = "El fin de semana es valle."
    explanation_en = "Weekends are off-peak."


def build_answers(course, correct_count):
    return [
        {"question_id": question.id, "option_index": 1 if index < correct_count else 0}
        for index, question in enumerate(course.questions.all())
    ]


def submit_quiz(client, course, correct_count):
    body = {"answers": build_answers(course, correct_count)}
    return client.post(f"/courses/{course.id}/attempts", body)
