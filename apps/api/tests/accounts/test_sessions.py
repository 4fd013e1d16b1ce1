from dataclasses import asdict
from datetime import timedelta

import pytest

from tarifaro.accounts.models import Session
from tarifaro.accounts.sessions import create_session
from tarifaro.accounts.tasks import delete_expired_credentials
from tests.factories import NOW


@pytest.fixture
def tokens(user):
    return asdict(create_session(user, NOW))


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", {"refresh_token": tokens["refresh_token"]})


def get_account(client, tokens):
    return client.get("/account", headers={"Authorization": f"Bearer {tokens['access_token']}"})


def test_access_token_expires_after_fifteen_minutes(anonymous_client, tokens, time_machine):
    time_machine.shift(timedelta(minutes=15))

    assert get_account(anonymous_client, tokens).status_code == 401


def test_refresh_issues_a_working_access_token(anonymous_client, tokens, time_machine):
    time_machine.shift(timedelta(days=1))

    new_tokens = refresh_tokens(anonymous_client, tokens).json()

    assert get_account(anonymous_client, new_tokens).status_code == 200


def test_retried_refresh_keeps_the_user_signed_in(anonymous_client, tokens):
    refresh_tokens(anonymous_client, tokens)

    retried_tokens = refresh_tokens(anonymous_client, tokens).json()

    assert refresh_tokens(anonymous_client, retried_tokens).status_code == 200


def test_reuse_of_a_superseded_refresh_token_revokes_the_session(anonymous_client, tokens):
    second_tokens = refresh_tokens(anonymous_client, tokens).json()
    third_tokens = refresh_tokens(anonymous_client, second_tokens).json()

    refresh_tokens(anonymous_client, tokens)

    assert get_account(anonymous_client, third_tokens).status_code == 401


@pytest.mark.parametrize("use_tokens", [get_account, refresh_tokens])
def test_sign_out_revokes_both_tokens(anonymous_client, tokens, use_tokens):
    anonymous_client.post("/auth/sign-out", tokens)

    assert use_tokens(anonymous_client, tokens).status_code == 401


def test_cleanup_deletes_only_expired_sessions(user):
    create_session(user, NOW - timedelta(days=91))
    create_session(user, NOW)

    delete_expired_credentials()

    assert Session.objects.get().refreshed_at == NOW
