"""Account deletion. The request is a database row, so it needs neither Redis nor a worker."""

import logging
from datetime import datetime

from django.db import transaction

from tarifaro.accounts.models import User
from tarifaro.accounts.services import close_account
from tarifaro.core.fields import EncryptedTextField
from tarifaro.core.files import delete_user_directory
from tarifaro.privacy.user_data import list_user_rows

logger = logging.getLogger(__name__)


@transaction.atomic
def request_deletion(user: User, now: datetime) -> None:
    close_account(user, now)
    delete_secret_rows(user)


def delete_secret_rows(user: User) -> None:
    """Delete each row that holds a secret, which revokes the meter and inverter links."""
    for rows in list_user_rows(user):
        if any(isinstance(field, EncryptedTextField) for field in rows.model._meta.fields):
            # The lock keeps a running sync from adding a child row during the cascade.
            locked_ids = list(rows.select_for_update(of=["self"]).values_list("pk", flat=True))
            rows.filter(pk__in=locked_ids).delete()


def delete_closed_accounts() -> None:
    for user in User.objects.exclude(deletion_requested_at=None):
        try:
            delete_account(user)
        except Exception:
            logger.exception("Deleting account %s failed; the next run retries it.", user.id)


def delete_account(user: User) -> None:
    # Files go first: after a storage failure, the user's row remains for the next run.
    delete_user_directory(user.id)
    user.delete()
