from datetime import timedelta

import jwt
import pytest

from dev.fakes.id_provider import KEY_ID
from tarifaro.accounts.models import User
from tests.factories import NOW, UserFactory, get_error_code
from tests.sign_in import (
    build_social_request,
    create_session_client,
    post_social_request,
    sign_in_with_provider,
)

pytestmark = pytest.mark.usefixtures("fetch_jwks")

UNVERIFIED_EMAILS = [
    ("google", {"email": "casa@gmail.com", "email_verified": False}),
    ("google", {"email": "casa@example.com", "email_verified": True}),
    ("apple", {"email": "casa@example.com", "email_verified": "false"}),
]


def get_account(sign_in_response):
    return create_session_client(sign_in_response).get("/account").json()


@pytest.mark.parametrize("provider", ["google", "apple"])
def test_first_sign_in_creates_the_account(provider):
    account = get_account(sign_in_with_provider(provider, sub="42"))

    assert account["social_identities"] == [{"provider": provider, "auth_subject": "42"}]


def test_new_account_takes_the_language_of_the_app():
    response = post_social_request(build_social_request() | {"locale": "en"})

    assert get_account(response)["locale"] == "en"


def test_subject_identifies_the_account_after_its_email_changes():
    sign_in_with_provider(email="old@gmail.com")

    assert get_account(sign_in_with_provider(email="new@gmail.com"))["email"] == "old@gmail.com"


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {"email": "Casa@gmail.com"}),
        ("google", {"email": "casa@example.com", "hd": "example.com"}),
        ("apple", {"email": "casa@example.com", "email_verified": "true"}),
    ],
)
def test_verified_email_joins_the_existing_account(provider, claims):
    user = UserFactory(email=claims["email"].lower())

    assert get_account(sign_in_with_provider(provider, **claims))["id"] == str(user.id)


@pytest.mark.parametrize(("provider", "claims"), UNVERIFIED_EMAILS)
def test_unverified_email_does_not_join_the_existing_account(provider, claims):
    UserFactory(email=claims["email"])

    assert get_error_code(sign_in_with_provider(provider, **claims)) == "email_not_verified"


def test_unverified_email_creates_no_account():
    sign_in_with_provider(email_verified=False)

    assert not User.objects.exists()


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://appleid.apple.com"},
        {"aud": "another-app"},
        {"aud": "fake-apple-client"},
        {"exp": NOW - timedelta(minutes=1)},
        {"nonce": "another-nonce"},
        {"nonce": None},
    ],
)
def test_token_with_a_wrong_claim_is_refused(claims):
    assert get_error_code(sign_in_with_provider(**claims)) == "id_token_invalid"


def test_token_with_a_wrong_signature_is_refused():
    body = build_social_request()
    other_signature = build_social_request()["id_token"].rpartition(".")[2]
    body["id_token"] = f"{body['id_token'].rpartition('.')[0]}.{other_signature}"

    assert get_error_code(post_social_request(body)) == "id_token_invalid"


def test_unsigned_token_is_refused():
    body = build_social_request()
    claims = jwt.decode(body["id_token"], options={"verify_signature": False})
    body["id_token"] = jwt.encode(claims, None, "none", {"kid": KEY_ID})

    assert get_error_code(post_social_request(body)) == "id_token_invalid"


@pytest.mark.parametrize("id_token", ["text", "ñ.ñ.ñ", "e30.e30.e30"])
def test_malformed_token_is_refused(id_token):
    body = build_social_request() | {"id_token": id_token}

    assert get_error_code(post_social_request(body)) == "id_token_invalid"


def test_token_signs_in_only_once():
    body = build_social_request()
    post_social_request(body)

    assert get_error_code(post_social_request(body)) == "id_token_invalid"


def test_nonce_expires_after_ten_minutes(time_machine):
    body = build_social_request(exp=NOW + timedelta(hours=1))
    time_machine.shift(timedelta(minutes=10))

    assert get_error_code(post_social_request(body)) == "id_token_invalid"


def test_unreachable_provider_is_reported(fetch_jwks):
    fetch_jwks.side_effect = jwt.PyJWKClientConnectionError

    assert get_error_code(sign_in_with_provider()) == "provider_unavailable"


def test_only_configured_providers_are_listed(anonymous_client, settings):
    settings.GOOGLE_ANDROID_CLIENT_ID = settings.GOOGLE_IOS_CLIENT_ID = ""

    assert anonymous_client.get("/auth/providers").json() == [
        {"provider": "apple", "platform": "ios", "client_id": "fake-apple-client"}
    ]


def test_provider_that_is_not_configured_is_refused(settings):
    settings.APPLE_CLIENT_ID = ""

    assert get_error_code(sign_in_with_provider("apple", aud="")) == "id_token_invalid"


def test_sign_in_after_deletion_creates_another_account():
    client = create_session_client(sign_in_with_provider())
    deleted_id = client.get("/account").json()["id"]
    client.post("/account/deletion")

    assert get_account(sign_in_with_provider())["id"] != deleted_id
