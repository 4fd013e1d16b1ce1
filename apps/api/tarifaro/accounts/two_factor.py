"""Two-step verification with TOTP (RFC 6238) and single-use recovery codes."""

import re
from dataclasses import dataclass
from datetime import datetime

import pyotp
from django.db import transaction
from django.utils.crypto import constant_time_compare, get_random_string

from tarifaro.accounts.attempts import check_not_locked, record_failed_attempt
from tarifaro.accounts.models import Authenticator, User
from tarifaro.accounts.one_time_tokens import hash_token
from tarifaro.core.errors import ApplicationError, ConflictError

RECOVERY_CODE_COUNT = 8
# Without 0, 1, i, l and o, which are misread on paper.
RECOVERY_CODE_ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz"


@dataclass(frozen=True)
class AuthenticatorKey:
    secret: str
    otpauth_url: str


@dataclass(frozen=True)
class RecoveryCodes:
    recovery_codes: list[str]


class AlreadyEnabledError(ConflictError):
    def __init__(self) -> None:
        super().__init__("two_factor_already_enabled", "Two-step verification is already on.")


@transaction.atomic
def generate_key(user: User) -> AuthenticatorKey:
    authenticator, _ = Authenticator.objects.select_for_update().get_or_create(user=user)
    if authenticator.confirmed_at:
        raise AlreadyEnabledError
    authenticator.secret = pyotp.random_base32()
    authenticator.save()
    url = pyotp.TOTP(authenticator.secret).provisioning_uri(user.email, issuer_name="Tarifaro")
    return AuthenticatorKey(authenticator.secret, url)


def enable_two_factor(user: User, code: str, now: datetime) -> RecoveryCodes:
    consume_code(user, code, now)
    recovery_codes = [generate_recovery_code() for _ in range(RECOVERY_CODE_COUNT)]
    hashes = [hash_recovery_code(user, recovery_code) for recovery_code in recovery_codes]
    unconfirmed = Authenticator.objects.filter(user=user, confirmed_at=None)
    if not unconfirmed.update(confirmed_at=now, recovery_code_hashes=hashes):
        raise AlreadyEnabledError
    return RecoveryCodes(recovery_codes)


def disable_two_factor(user: User, code: str, now: datetime) -> None:
    consume_code(user, code, now)
    Authenticator.objects.filter(user=user).delete()


def consume_code(user: User, code: str, now: datetime) -> None:
    """Accept an authenticator code or a recovery code once. Raise otherwise."""
    with transaction.atomic():
        authenticator = Authenticator.objects.select_for_update().filter(user=user).first()
        if authenticator is None:
            raise ConflictError("two_factor_not_enabled", "The user has no authenticator.")
        check_not_locked(authenticator, now)
        time_step = find_time_step(authenticator.secret, code, now)
        code_hash = hash_recovery_code(user, code)
        is_accepted = True
        if time_step and time_step > authenticator.last_used_time_step:
            authenticator.last_used_time_step = time_step
        elif code_hash in authenticator.recovery_code_hashes:
            authenticator.recovery_code_hashes.remove(code_hash)
        else:
            is_accepted = False
        if is_accepted:
            authenticator.failed_attempt_count = 0
            authenticator.save()
            return
        record_failed_attempt(authenticator, now)
    # Raised outside the transaction, so that the failed attempt is committed.
    check_not_locked(authenticator, now)
    if time_step:
        raise ApplicationError("code_reused", "The code's time step was already used.")
    raise ApplicationError("code_incorrect", "The code does not match.")


def find_time_step(secret: str, code: str, now: datetime) -> int | None:
    """Return the time step that generates `code`, allowing one step of clock drift."""
    totp = pyotp.TOTP(secret)
    current_step = totp.timecode(now)
    for time_step in (current_step + 1, current_step, current_step - 1):
        if constant_time_compare(totp.generate_otp(time_step), normalize_code(code)):
            return time_step
    return None


def generate_recovery_code() -> str:
    return "-".join(get_random_string(4, RECOVERY_CODE_ALPHABET) for _ in range(3))


def hash_recovery_code(user: User, code: str) -> str:
    # Not keyed with SECRET_KEY, so that the codes survive its rotation.
    return hash_token(f"{user.id} {normalize_code(code)}")


def normalize_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).lower()
