from datetime import datetime, timedelta
from typing import Any

from rest_framework_simplejwt.tokens import RefreshToken

from tarifaro.accounts.models import (
    EmailCode,
    Session,
    SignInChallenge,
    SignInNonce,
    User,
)

# Longer than the lock, which the row also holds.
EMAIL_CODE_RETENTION = timedelta(days=1)


def update_account(user: User, changes: dict[str, Any]) -> User:
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes)
    return user


def close_account(user: User, now: datetime) -> None:
    """Revoke every way of signing in as `user`, and release its email for a new account."""
    EmailCode.objects.filter(email=user.email).delete()
    # RFC 2606 reserves .invalid, so no sign-in code can be delivered there.
    user.email = f"{user.id}@deleted.invalid"
    user.deletion_requested_at = now
    user.set_unusable_password()
    user.save(update_fields=["email", "deletion_requested_at", "password"])
    user.sessions.all().delete()
    user.social_identities.all().delete()
    SignInChallenge.objects.filter(user=user).delete()


def delete_expired_credentials(now: datetime) -> None:
    EmailCode.objects.filter(expires_at__lt=now - EMAIL_CODE_RETENTION).delete()
    SignInNonce.objects.filter(expires_at__lt=now).delete()
    SignInChallenge.objects.filter(expires_at__lt=now).delete()
    Session.objects.filter(refreshed_at__lt=now - RefreshToken.lifetime).delete()
