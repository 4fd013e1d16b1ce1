import logging
from datetime import timedelta

import pytest
from django.core.management import call_command

from tests.factories import create_client, get_error_code
from tests.sign_in import (
    create_session_client,
    generate_totp_code,
    read_last_code,
    sign_in_with_email,
    sign_in_with_provider,
)

WRONG_CODE = "aaaa-aaaa-aaaa"


@pytest.fixture
def secret(client):
    return client.post("/account/two-factor/setup").json()["secret"]


@pytest.fixture
def recovery_codes(client, secret, time_machine):
    """Turns two-step verification on, five minutes before the test."""
    response = client.post("/account/two-factor/enable", {"code": generate_totp_code(secret)})
    time_machine.shift(timedelta(minutes=5))
    return response.json()["recovery_codes"]


@pytest.fixture
def sign_in(user, recovery_codes):
    return lambda code: answer_challenge(sign_in_with_email(user.email).json(), code)


def answer_challenge(challenge, code):
    return create_client(None).post("/auth/two-factor-sessions", {**challenge, "code": code})


def test_setup_returns_an_authenticator_link(client, user):
    user.email = "casa@example.com"
    user.save()

    key = client.post("/account/two-factor/setup").json()

    assert key["otpauth_url"] == (
        f"otpauth://totp/Tarifaro:casa%40example.com?secret={key['secret']}&issuer=Tarifaro"
    )


def test_unconfirmed_key_does_not_affect_sign_in(client, user, secret):
    client.post("/account/two-factor/enable", {"code": WRONG_CODE})

    assert "access_token" in sign_in_with_email(user.email).json()


def test_setup_cannot_replace_a_confirmed_key(client, recovery_codes):
    response = client.post("/account/two-factor/setup")

    assert get_error_code(response) == "two_factor_already_enabled"


def test_email_sign_in_returns_only_a_challenge(user, recovery_codes):
    assert list(sign_in_with_email(user.email).json()) == ["challenge_token"]


def test_social_sign_in_returns_only_a_challenge(user, recovery_codes, fetch_jwks):
    assert list(sign_in_with_provider("apple", email=user.email).json()) == ["challenge_token"]


@pytest.mark.parametrize(("has_code", "expected_status"), [(False, 200), (True, 302)])
def test_admin_sign_in_needs_a_code(
    anonymous_client, user, recovery_codes, settings, has_code, expected_status
):
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
    user.is_staff = True
    user.set_password("password")
    user.save()
    form = {"username": user.email, "password": "password"}
    form["code"] = recovery_codes[0] if has_code else ""

    response = anonymous_client.post("/admin/login/", form, format="multipart")

    assert response.status_code == expected_status


def test_authenticator_code_completes_the_sign_in(sign_in, secret):
    client = create_session_client(sign_in(generate_totp_code(secret)))

    assert client.get("/account").json()["two_factor"] is True


@pytest.mark.parametrize(
    ("step_offset", "expected_status"), [(-2, 400), (-1, 200), (1, 200), (2, 400)]
)
def test_one_time_step_of_clock_drift_is_tolerated(sign_in, secret, step_offset, expected_status):
    assert sign_in(generate_totp_code(secret, step_offset)).status_code == expected_status


def test_replayed_code_is_refused(sign_in, secret):
    sign_in(generate_totp_code(secret))

    assert get_error_code(sign_in(generate_totp_code(secret))) == "code_reused"


def test_recovery_code_works_once(sign_in, recovery_codes):
    assert [sign_in(recovery_codes[0]).status_code for _ in range(2)] == [200, 400]


def test_recovery_code_ignores_case_and_separators(sign_in, recovery_codes):
    assert sign_in(recovery_codes[0].upper().replace("-", " ")).status_code == 200


def test_account_counts_the_remaining_recovery_codes(client, sign_in, recovery_codes):
    sign_in(recovery_codes[0])

    assert client.get("/account").json()["recovery_code_count"] == 7


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 429), (15, 200)])
def test_five_wrong_codes_lock_every_challenge_for_fifteen_minutes(
    sign_in, secret, time_machine, elapsed_minutes, expected_status
):
    for _ in range(5):
        sign_in(WRONG_CODE)
    time_machine.shift(timedelta(minutes=elapsed_minutes))

    assert sign_in(generate_totp_code(secret)).status_code == expected_status


def test_challenge_works_once(user, recovery_codes):
    challenge = sign_in_with_email(user.email).json()
    answer_challenge(challenge, recovery_codes[0])

    assert get_error_code(answer_challenge(challenge, recovery_codes[1])) == "challenge_expired"


def test_challenge_expires_after_ten_minutes(user, recovery_codes, time_machine):
    challenge = sign_in_with_email(user.email).json()
    time_machine.shift(timedelta(minutes=10))

    assert get_error_code(answer_challenge(challenge, recovery_codes[0])) == "challenge_expired"


def test_wrong_code_does_not_disable_it(client, recovery_codes):
    client.post("/account/two-factor/disable", {"code": WRONG_CODE})

    assert client.get("/account").json()["two_factor"] is True


def test_correct_code_disables_it(client, user, secret, recovery_codes):
    client.post("/account/two-factor/disable", {"code": generate_totp_code(secret)})

    assert "access_token" in sign_in_with_email(user.email).json()


def test_reset_command_disables_it(user, recovery_codes):
    call_command("reset_two_factor", user.email.upper())

    assert "access_token" in sign_in_with_email(user.email).json()


def test_logs_hold_no_code_or_token(user, secret, recovery_codes, anonymous_client, caplog):
    caplog.set_level(logging.DEBUG)
    challenge = sign_in_with_email(user.email).json()
    anonymous_client.post("/auth/two-factor-sessions", challenge | {"code": WRONG_CODE})

    response = anonymous_client.post(
        "/auth/two-factor-sessions", challenge | {"code": recovery_codes[0]}
    )

    values = [secret, read_last_code(), WRONG_CODE, recovery_codes[0]]
    values += [*challenge.values(), *response.json().values()]
    assert "Bad Request" in caplog.text
    assert [value for value in values if value in caplog.text] == []
