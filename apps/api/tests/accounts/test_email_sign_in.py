from datetime import timedelta

import pytest
from django.core import mail

from tarifaro.accounts.models import EmailCode, User
from tests.factories import get_error_code
from tests.sign_in import read_last_code

EMAIL = "casa@example.com"


def request_code(client, email=EMAIL, **values):
    return client.post("/auth/email-codes", {"email": email, **values})


def submit_code(client, code, email=EMAIL):
    return client.post("/auth/sessions", {"email": email, "code": code})


def submit_wrong_codes(client, count):
    wrong_code = f"{(int(read_last_code()) + 1) % 1_000_000:06}"
    return [submit_code(client, wrong_code) for _ in range(count)]


@pytest.fixture
def code(anonymous_client):
    request_code(anonymous_client)
    return read_last_code()


def test_emailed_code_signs_in(anonymous_client, code):
    access_token = submit_code(anonymous_client, code).json()["access_token"]

    response = anonymous_client.get("/account", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["email"] == EMAIL


def test_email_case_does_not_create_a_second_account(anonymous_client, user):
    request_code(anonymous_client, user.email.upper())

    response = submit_code(anonymous_client, read_last_code(), user.email.title())

    assert (response.status_code, User.objects.count()) == (200, 1)


def test_email_uses_the_requested_locale(anonymous_client):
    request_code(anonymous_client, locale="en")

    assert mail.outbox[0].subject == "Your Tarifaro sign-in code"


def test_code_is_stored_hashed(code):
    assert code not in str(EmailCode.objects.values().get())


def test_code_is_single_use(anonymous_client, code):
    submit_code(anonymous_client, code)

    assert get_error_code(submit_code(anonymous_client, code)) == "code_expired"


def test_code_expires_after_ten_minutes(anonymous_client, code, time_machine):
    time_machine.shift(timedelta(minutes=10))

    assert get_error_code(submit_code(anonymous_client, code)) == "code_expired"


def test_fifth_wrong_code_locks_the_attempt(anonymous_client, code):
    responses = submit_wrong_codes(anonymous_client, 5)

    assert list(map(get_error_code, responses)) == ["code_incorrect"] * 4 + ["sign_in_locked"]


def test_lock_refuses_the_correct_code(anonymous_client, code):
    submit_wrong_codes(anonymous_client, 5)

    assert get_error_code(submit_code(anonymous_client, code)) == "sign_in_locked"


def test_new_code_request_does_not_lift_the_lock(anonymous_client, code):
    submit_wrong_codes(anonymous_client, 5)
    request_code(anonymous_client)

    assert get_error_code(submit_code(anonymous_client, read_last_code())) == "sign_in_locked"


def test_new_code_request_does_not_reset_the_attempt_count(anonymous_client, code):
    submit_wrong_codes(anonymous_client, 4)
    request_code(anonymous_client)

    assert get_error_code(submit_wrong_codes(anonymous_client, 1)[0]) == "sign_in_locked"


def test_lock_ends_after_fifteen_minutes(anonymous_client, code, time_machine):
    submit_wrong_codes(anonymous_client, 5)
    time_machine.shift(timedelta(minutes=15))
    request_code(anonymous_client)

    assert submit_code(anonymous_client, read_last_code()).status_code == 200


def test_unreachable_smtp_server_is_reported(anonymous_client, monkeypatch):
    def refuse_connection(*args):
        raise ConnectionRefusedError

    monkeypatch.setattr("tarifaro.accounts.email_codes.send_mail", refuse_connection)

    assert get_error_code(request_code(anonymous_client)) == "email_not_sent"


def test_codes_to_one_address_are_rate_limited(anonymous_client):
    responses = [request_code(anonymous_client) for _ in range(21)]

    assert get_error_code(responses[-1]) == "throttled"
