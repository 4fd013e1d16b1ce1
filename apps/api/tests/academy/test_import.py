import json

import pytest
from django.core.management import call_command
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.academy.importing import import_academy
from tarifaro.academy.models import Guide, Lesson, LessonCompletion
from tarifaro.academy.services import complete_lesson
from tarifaro.core.content import ContentError

pytestmark = pytest.mark.django_db

GUIDE = """
[[guides]]
slug = "gas"
icon = "flame"
screen = "compare_gas"
title_es = "Guía"
title_en = "Guide"
summary_es = "Resumen"
summary_en = "Summary"
body_es = "Texto"
body_en = "Text"
"""


def test_bundled_content_has_eight_guides(client):
    call_command("import_academy")

    assert len(client.get("/guides").json()) == 8


def test_bundled_courses_have_five_lessons_and_ten_questions(client):
    call_command("import_academy")

    courses = client.get("/courses").json()
    assert [(len(row["lessons"]), row["question_count"]) for row in courses] == [(5, 10)] * 3


def test_second_import_keeps_progress(user):
    call_command("import_academy")
    complete_lesson(user, Lesson.objects.first())

    call_command("import_academy")

    assert LessonCompletion.objects.count() == 1


def test_import_replaces_the_row_with_the_same_slug():
    import_academy(GUIDE.encode())

    import_academy(GUIDE.replace("Guía", "Nueva").encode())

    assert Guide.objects.get().title_es == "Nueva"


def test_file_saved_with_bom_and_crlf_is_read():
    import_academy(GUIDE.replace("\n", "\r\n").encode("utf-8-sig"))

    assert Guide.objects.get().title_es == "Guía"


@pytest.mark.parametrize(
    ("text", "message"),
    [
        (GUIDE.replace('"Guide"', "Guide"), "line 7"),
        (GUIDE.replace("[[guides]]", "[[guide]]"), "Expected tables"),
        (GUIDE.replace("[[guides]]", "[guides]"), "must be an array"),
        (GUIDE.replace("title_en", "titel_en"), "'titel_en' is unknown"),
        (GUIDE.replace('body_en = "Text"', ""), "body_en.*cannot be blank"),
        (GUIDE.replace('"Text"', '["Text"]'), "body_en must be of type str"),
        (GUIDE.replace("flame", "fire"), "icon.*not a valid choice"),
        (GUIDE * 2, "unique slug"),
    ],
    ids=["syntax", "table", "array", "key", "missing", "type", "choice", "slug"],
)
def test_invalid_file_gets_a_message_that_names_the_cause(text, message):
    with pytest.raises(ContentError, match=message):
        import_academy(text.encode())


def test_invalid_file_stores_nothing():
    with pytest.raises(ContentError):
        import_academy(f'{GUIDE}[[guides]]\nslug = "empty"'.encode())

    assert not Guide.objects.exists()


@given(st.text(st.characters(exclude_categories=["Cc", "Cs"]), min_size=1, max_size=80))
def test_any_printable_title_is_stored_as_written(title):
    import_academy(GUIDE.replace('"Guía"', json.dumps(title, ensure_ascii=False)).encode())

    assert Guide.objects.get().title_es == title
