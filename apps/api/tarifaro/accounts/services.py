from datetime import datetime, timedelta
from typing import Any

from rest_framework_simplejwt.tokens import RefreshToken

from tarifaro.accounts.email_codes import consume_email_code
from tarifaro.accounts.models import EmailCode, Session, User
from tarifaro.accounts.sessions import TokenPair, create_session

# Longer than the lock, which the row also holds.
EMAIL_CODE_RETENTION = timedelta(days=1)


def sign_in_with_email(*, email: str, code: str, now: datetime) -> TokenPair:
    consume_email_code(email=email, code=code, now=now)
    user, _ = User.objects.get_or_create(email=email)
    return create_session(user, now)


def update_account(user: User, changes: dict[str, Any]) -> User:
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes)
    return user


def delete_expired_credentials(now: datetime) -> None:
    EmailCode.objects.filter(expires_at__lt=now - EMAIL_CODE_RETENTION).delete()
    Session.objects.filter(refreshed_at__lt=now - RefreshToken.lifetime).delete()
