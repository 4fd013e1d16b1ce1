import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from tests.academy.factories import submit_quiz
from tests.factories import UserFactory, create_client, get_error_code

PDF = b"%PDF-1.4 certificate"


def upload_certificate(client, course, *, score=80, name="Ana", content=PDF):
    body = {"holder_name": name, "score": score, "file": SimpleUploadedFile("print.pdf", content)}
    return client.post(f"/courses/{course.id}/certificate", body, format="multipart")


@pytest.fixture
def passed_course(client, course):
    submit_quiz(client, course, correct_count=8)
    return course


def test_certificate_downloads_after_a_quiz_at_80(client, passed_course):
    certificate_id = upload_certificate(client, passed_course).json()["id"]

    response = client.get(f"/certificates/{certificate_id}/file")

    assert (response["Content-Type"], response.getvalue()) == ("application/pdf", PDF)


def test_certificate_is_not_cacheable(client, passed_course):
    certificate_id = upload_certificate(client, passed_course).json()["id"]

    response = client.get(f"/certificates/{certificate_id}/file")

    assert response["Cache-Control"] == "private, no-store"


def test_score_of_70_earns_a_certificate(client, course):
    submit_quiz(client, course, correct_count=7)

    assert upload_certificate(client, course, score=70).status_code == 201


def test_score_of_60_earns_no_certificate(client, course):
    submit_quiz(client, course, correct_count=6)

    assert get_error_code(upload_certificate(client, course, score=60)) == "course_not_passed"


def test_certificate_requires_a_quiz_attempt(client, course):
    assert get_error_code(upload_certificate(client, course)) == "course_not_passed"


def test_score_above_the_best_is_refused(client, passed_course):
    assert upload_certificate(client, passed_course, score=90).status_code == 409


def test_name_is_stored_as_typed(client, passed_course):
    upload_certificate(client, passed_course, name="<b>Íñigo</b> & O'Neill")

    certificate = client.get("/courses").json()[0]["certificate"]
    assert certificate["holder_name"] == "<b>Íñigo</b> & O'Neill"


@pytest.mark.parametrize("content", [b"<html>", PDF + bytes(2**21)], ids=["html", "oversized"])
def test_invalid_file_is_refused(client, passed_course, content):
    response = upload_certificate(client, passed_course, content=content)

    assert get_error_code(response) == "certificate_invalid"


def test_new_certificate_deletes_the_previous_file(
    client, passed_course, settings, django_capture_on_commit_callbacks
):
    upload_certificate(client, passed_course)

    with django_capture_on_commit_callbacks(execute=True):
        certificate_id = upload_certificate(client, passed_course).json()["id"]

    assert [path.stem for path in settings.MEDIA_ROOT.rglob("*.pdf")] == [certificate_id]


def test_certificate_of_another_user_is_not_found(client, passed_course):
    certificate_id = upload_certificate(client, passed_course).json()["id"]

    response = create_client(UserFactory()).get(f"/certificates/{certificate_id}/file")

    assert response.status_code == 404
