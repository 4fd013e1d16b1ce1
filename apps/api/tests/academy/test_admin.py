import pytest
from django.forms import model_to_dict

from tarifaro.academy.models import Question
from tests.academy.factories import LessonFactory, QuestionFactory

pytestmark = pytest.mark.django_db


def build_inline_data(prefix, instance, **changes):
    values = model_to_dict(instance) | {"id": instance.id} | changes
    return {
        f"{prefix}-TOTAL_FORMS": 1,
        f"{prefix}-INITIAL_FORMS": 1,
        **{f"{prefix}-0-{name}": value for name, value in values.items()},
    }


def edit_question(admin_client, **changes):
    question = QuestionFactory()
    options = {"options_es": "0,14 €\r\n0,20 €", "options_en": "€0.14\r\n€0.20"}
    data = {
        **model_to_dict(question.course),
        **build_inline_data("lessons", LessonFactory(course=question.course)),
        **build_inline_data("questions", question, **changes, **options),
    }
    return admin_client.post(f"/admin/academy/course/{question.course_id}/change/", data)


def test_options_are_edited_one_per_line(admin_client):
    edit_question(admin_client, correct_index=0)

    assert Question.objects.get().options_es == ["0,14 €", "0,20 €"]


def test_correct_index_past_the_options_is_refused(admin_client):
    response = edit_question(admin_client, correct_index=2)

    assert "correct_index must be less than the option count." in response.text


def test_last_question_cannot_be_deleted(admin_client):
    edit_question(admin_client, DELETE="on")

    assert Question.objects.count() == 1
