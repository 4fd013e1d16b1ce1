import secrets
from datetime import datetime, timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.utils.crypto import constant_time_compare, salted_hmac

from tarifaro.accounts.attempts import check_not_locked, record_failed_attempt
from tarifaro.accounts.models import EmailCode, Locale
from tarifaro.core.errors import ApplicationError, UnavailableError

CODE_LIFETIME = timedelta(minutes=10)
SUBJECTS: dict[str, str] = {
    Locale.SPANISH: "Tu código para entrar en Tarifaro",
    Locale.ENGLISH: "Your Tarifaro sign-in code",
}
BODIES: dict[str, str] = {
    Locale.SPANISH: (
        "Tu código es {code}. Caduca en 10 minutos.\n\nSi no lo has pedido, ignora este correo."
    ),
    Locale.ENGLISH: (
        "Your code is {code}. It expires in 10 minutes.\n\n"
        "If you did not ask for it, ignore this email."
    ),
}


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06}"


def hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY: an unkeyed hash of six digits is reversible by enumeration.
    return salted_hmac("accounts.email_code", f"{email} {code}", algorithm="sha256").hexdigest()


@transaction.atomic
def send_email_code(*, email: str, code: str, locale: str, now: datetime) -> None:
    email_code, _ = EmailCode.objects.update_or_create(
        email=email,
        defaults={"code_hash": hash_code(email, code), "expires_at": now + CODE_LIFETIME},
    )
    check_not_locked(email_code, now)
    try:
        send_mail(SUBJECTS[locale], BODIES[locale].format(code=code), None, [email])
    except OSError as error:
        raise UnavailableError("email_not_sent", "The SMTP delivery failed.") from error


def consume_email_code(*, email: str, code: str, now: datetime) -> None:
    """Delete the pending code of `email` if it equals `code`. Raise otherwise."""
    with transaction.atomic():
        email_code = EmailCode.objects.select_for_update().filter(email=email).first()
        if email_code:
            check_not_locked(email_code, now)
        if not email_code or now >= email_code.expires_at:
            raise ApplicationError("code_expired", "The email has no unexpired code.")
        if constant_time_compare(email_code.code_hash, hash_code(email, code)):
            email_code.delete()
            return
        record_failed_attempt(email_code, now)
    # Raised outside the transaction, so that the failed attempt is committed.
    check_not_locked(email_code, now)
    raise ApplicationError("code_incorrect", "The code does not match.")
