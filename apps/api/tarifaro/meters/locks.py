from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import connection, transaction

from tarifaro.meters.models import MeterLink
from tarifaro.supplies.models import Supply


def lock_supply(supply_id: UUID) -> None:
    """Serialize the current transaction with every other that writes the supply's link."""
    Supply.objects.select_for_update(no_key=True).filter(id=supply_id).first()


@contextmanager
def lock_link(link: MeterLink) -> Iterator[None]:
    """Open a transaction that excludes revocation. Raise MeterLink.DoesNotExist after one."""
    with transaction.atomic():
        lock_supply(link.supply_id)
        check_link_exists(link)
        yield


def check_link_exists(link: MeterLink) -> None:
    MeterLink.objects.only("id").get(id=link.id)


@contextmanager
def try_run_lock(link_id: UUID) -> Iterator[bool]:
    """Yield whether no other worker is running the link. A killed worker's lock is released."""
    key = int.from_bytes(link_id.bytes[:8], signed=True)
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_lock(%s)", [key])
        [is_acquired] = cursor.fetchone()
        try:
            yield is_acquired
        finally:
            if is_acquired:
                cursor.execute("SELECT pg_advisory_unlock(%s)", [key])
