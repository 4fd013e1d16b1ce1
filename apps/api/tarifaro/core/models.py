import uuid
from enum import StrEnum

from django.db import models


class UuidModel(models.Model):
    """Base of every model whose id appears in the API."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class StoredResponse(models.Model):
    """The response to a request with an Idempotency-Key header, kept to answer its retry."""

    key_hash = models.CharField(primary_key=True, max_length=64)
    status_code = models.PositiveSmallIntegerField(null=True)
    encrypted_body = models.BinaryField(default=b"")
    created_at = models.DateTimeField(auto_now_add=True, db_index=True)

    def __str__(self) -> str:
        return self.key_hash


def list_choices(enum: type[StrEnum]) -> list[tuple[str, str]]:
    """Adapt an enum of the Django-free pricing package to a field's `choices`."""
    return [(member.value, member.value) for member in enum]
