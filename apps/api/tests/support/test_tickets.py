from concurrent.futures import ThreadPoolExecutor
from unittest import mock

import pytest
from django.contrib.admin.models import LogEntry
from django.core import mail
from django.db import connection

from tarifaro.support.tasks import send_pending_mail
from tests.factories import UserFactory, create_client, get_error_code

TICKET = {"subject": "Falta mi tarifa", "body": "No está en el catálogo."}
SEND_PATH = "django.core.mail.EmailMessage.send"


@pytest.fixture
def post_ticket(client, django_capture_on_commit_callbacks):
    def post_and_commit(headers=None, **changes):
        with django_capture_on_commit_callbacks(execute=True):
            return client.post("/tickets", TICKET | changes, headers=headers)

    return post_and_commit


@pytest.fixture
def edit_ticket(post_ticket, admin_client, django_capture_on_commit_callbacks):
    path = f"/admin/support/supportticket/{post_ticket().json()['id']}/change/"
    mail.outbox.clear()

    def edit_and_commit(answer, status="open"):
        with django_capture_on_commit_callbacks(execute=True):
            return admin_client.post(path, {"answer": answer, "status": status})

    return edit_and_commit


def test_new_ticket_is_listed_as_open(client, post_ticket):
    post_ticket()

    [ticket] = client.get("/tickets").json()
    assert (ticket["subject"], ticket["status"]) == ("Falta mi tarifa", "open")


def test_ticket_is_mailed_to_the_support_address(post_ticket):
    post_ticket()

    [message] = mail.outbox
    assert message.to == ["soporte@tarifaro.test"]
    assert message.body.endswith("No está en el catálogo.")


def test_line_break_in_the_subject_becomes_a_space(post_ticket):
    post_ticket(subject="Falta\r\nmi tarifa")

    assert mail.outbox[0].subject == "[Tarifaro] Falta mi tarifa"


def test_ticket_accepted_during_an_smtp_outage_is_mailed_later(post_ticket):
    with mock.patch(SEND_PATH, side_effect=ConnectionRefusedError):
        response = post_ticket()

    send_pending_mail()

    assert (response.status_code, len(mail.outbox)) == (201, 1)


def test_mailed_ticket_is_not_mailed_again(post_ticket):
    post_ticket()

    send_pending_mail()

    assert len(mail.outbox) == 1


def test_retried_request_is_mailed_once(post_ticket):
    for _ in range(2):
        post_ticket(headers={"Idempotency-Key": "same-key"})

    assert len(mail.outbox) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_worker_skips_a_ticket_that_is_being_mailed(client):
    def run_worker():
        send_pending_mail()
        connection.close()

    with ThreadPoolExecutor(1) as executor, mock.patch(SEND_PATH) as send:
        send.side_effect = lambda: executor.submit(run_worker).result(timeout=30)
        client.post("/tickets", TICKET)

    assert send.call_count == 1


def test_answer_from_the_admin_is_listed_as_answered(client, edit_ticket):
    edit_ticket("Ya está añadida.")

    [ticket] = client.get("/tickets").json()
    assert (ticket["answer"], ticket["status"]) == ("Ya está añadida.", "answered")


def test_answer_is_mailed_to_the_user_once(user, edit_ticket):
    edit_ticket("Ya está añadida.")

    edit_ticket("Ya está añadida.", status="closed")

    assert [message.to for message in mail.outbox] == [[user.email]]


def test_admin_log_keeps_no_text_of_the_user(edit_ticket):
    edit_ticket("Ya está.")

    assert TICKET["subject"] not in LogEntry.objects.get().object_repr


def test_answered_status_requires_an_answer(edit_ticket):
    assert "answer is required" in edit_ticket("", status="answered").text


def test_tickets_are_private(post_ticket):
    post_ticket()

    assert create_client(UserFactory()).get("/tickets").json() == []


@pytest.mark.parametrize(
    ("changes", "code"), [({"subject": " "}, "blank"), ({"body": "a" * 5001}, "max_length")]
)
def test_invalid_ticket_is_refused(post_ticket, changes, code):
    assert get_error_code(post_ticket(**changes)) == code


def test_eleventh_ticket_in_an_hour_is_throttled(post_ticket):
    assert [post_ticket().status_code for _ in range(11)] == [201] * 10 + [429]


def test_listing_is_not_throttled(client):
    assert {client.get("/tickets").status_code for _ in range(11)} == {200}
