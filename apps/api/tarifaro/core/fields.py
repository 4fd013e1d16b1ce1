from typing import Any

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.db import models


class EncryptedTextField(models.TextField):
    """Text that is encrypted with ENCRYPTION_KEYS in the database.

    Encryption is randomized, so a query can filter only on the empty string.
    """

    def get_prep_value(self, value: str | None) -> str | None:
        return value and create_cipher().encrypt(value.encode()).decode()

    def from_db_value(self, value: str | None, *args: Any) -> str | None:
        return value and create_cipher().decrypt(value).decode()


def create_cipher() -> MultiFernet:
    return MultiFernet(Fernet(key) for key in settings.ENCRYPTION_KEYS)
