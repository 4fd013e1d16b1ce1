import hashlib
import secrets
from datetime import datetime, timedelta

from django.db.models import Q

from tarifaro.accounts.models import OneTimeToken

TOKEN_LIFETIME = timedelta(minutes=10)


def issue_token(row: OneTimeToken, now: datetime) -> str:
    """Save the unsaved `row` with the hash of a new token, and return that token."""
    token = secrets.token_urlsafe()
    row.token_hash = hash_token(token)
    row.expires_at = now + TOKEN_LIFETIME
    row.save()
    return token


def match_unexpired_token(token: str, now: datetime) -> Q:
    return Q(token_hash=hash_token(token), expires_at__gt=now)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
