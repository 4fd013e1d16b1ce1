from tarifaro.academy.models import Course
from tests.academy.factories import LessonFactory, submit_quiz
from tests.factories import UserFactory, create_client


def list_completion_flags(client):
    return [lesson["is_completed"] for lesson in client.get("/courses").json()[0]["lessons"]]


def test_completed_lesson_is_marked_in_a_new_session(client, user, course):
    lesson, _ = LessonFactory.create_batch(2, course=course)

    client.put(f"/lessons/{lesson.id}/completion")

    assert list_completion_flags(create_client(user)) == [True, False]


def test_completing_a_lesson_is_idempotent(client):
    path = f"/lessons/{LessonFactory().id}/completion"
    client.put(path)

    assert client.put(path).status_code == 204


def test_completion_is_private(client):
    create_client(UserFactory()).put(f"/lessons/{LessonFactory().id}/completion")

    assert list_completion_flags(client) == [False]


def test_locale_selects_the_language(client, course):
    assert client.get("/courses?locale=en").json()[0]["title"] == "Title"


def test_unpublished_course_is_hidden(client):
    LessonFactory(course__is_published=False)

    assert client.get("/courses").json() == []


def test_unpublished_course_stays_listed_after_taking_its_quiz(client, course):
    submit_quiz(client, course, correct_count=8)

    Course.objects.update(is_published=False)

    assert len(client.get("/courses").json()) == 1


def test_query_count_is_independent_of_course_count(client, django_assert_num_queries):
    LessonFactory.create_batch(10)

    with django_assert_num_queries(6):
        client.get("/courses")
