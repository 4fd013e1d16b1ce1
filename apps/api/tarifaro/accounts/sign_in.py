"""The ways of signing in. Each ends in `complete_first_step`, which applies the second step."""

from dataclasses import dataclass
from datetime import datetime

from tarifaro.accounts.email_codes import consume_email_code
from tarifaro.accounts.id_tokens import InvalidIdTokenError, ProviderAccount, verify_id_token
from tarifaro.accounts.models import SignInChallenge, SignInNonce, SocialIdentity, User
from tarifaro.accounts.one_time_tokens import issue_token, match_unexpired_token
from tarifaro.accounts.sessions import TokenPair, create_session
from tarifaro.accounts.two_factor import consume_code
from tarifaro.core.errors import ApplicationError


@dataclass(frozen=True)
class IssuedNonce:
    nonce: str


@dataclass(frozen=True)
class TwoFactorChallenge:
    challenge_token: str


SignInResult = TokenPair | TwoFactorChallenge


def sign_in_with_email(*, email: str, code: str, locale: str, now: datetime) -> SignInResult:
    consume_email_code(email=email, code=code, now=now)
    return complete_first_step(get_or_create_user(email, locale), now)


def issue_nonce(now: datetime) -> IssuedNonce:
    return IssuedNonce(issue_token(SignInNonce(), now))


def sign_in_with_provider(
    *, provider: str, id_token: str, nonce: str, locale: str, now: datetime
) -> SignInResult:
    account = verify_id_token(provider, id_token, nonce)
    deleted_count, _ = SignInNonce.objects.filter(match_unexpired_token(nonce, now)).delete()
    if not deleted_count:
        raise InvalidIdTokenError("nonce is unknown, expired or already used.")
    return complete_first_step(get_or_create_identity(provider, account, locale).user, now)


def get_or_create_identity(provider: str, account: ProviderAccount, locale: str) -> SocialIdentity:
    key = {"provider": provider, "auth_subject": account.auth_subject}
    if identity := SocialIdentity.objects.filter(**key).first():
        return identity
    # A new account is refused too: the address's real owner could later sign in to it by email.
    if account.verified_email is None:
        raise ApplicationError("email_not_verified", "id_token has no verified email.")
    user = get_or_create_user(account.verified_email, locale)
    return SocialIdentity.objects.get_or_create(**key, defaults={"user": user})[0]


def get_or_create_user(email: str, locale: str) -> User:
    return User.objects.get_or_create(email=email, defaults={"locale": locale})[0]


def complete_first_step(user: User, now: datetime) -> SignInResult:
    if user.two_factor:
        return TwoFactorChallenge(issue_token(SignInChallenge(user=user), now))
    return create_session(user, now)


def answer_challenge(*, challenge_token: str, code: str, now: datetime) -> TokenPair:
    challenge = SignInChallenge.objects.filter(match_unexpired_token(challenge_token, now)).first()
    if challenge is None:
        raise ApplicationError("challenge_expired", "challenge_token is unknown, expired or used.")
    consume_code(challenge.user, code, now)
    challenge.delete()
    return create_session(challenge.user, now)
