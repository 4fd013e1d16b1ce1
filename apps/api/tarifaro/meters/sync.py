"""Reads a linked supply from Datadis. A sync can take minutes, so each step reads the clock."""

import logging
from datetime import date

from django.utils import timezone

from tarifaro.meters import storage
from tarifaro.meters.datadis.client import DatadisClient, MonthSpan
from tarifaro.meters.datadis.errors import AuthorizationError, DatadisError, DatadisUnreachableError
from tarifaro.meters.datadis.parsing import SupplyPoint
from tarifaro.meters.locks import check_link_exists, lock_link
from tarifaro.meters.models import MeterLink
from tarifaro.meters.months import claim_span, list_due_months, list_history_months, record_attempt
from tarifaro.meters.ownership import has_proof
from tarifaro.supplies.models import Supply

logger = logging.getLogger(__name__)

# The months that the last 365 days touch.
DEMAND_MONTH_COUNT = 13


def sync_supply(link: MeterLink, client: DatadisClient) -> None:
    """Raise DatadisError if months were due and none of them could be read."""
    point = find_authorized_point(link, client)
    due_months = list_due_months(link, timezone.now())
    sync_contract(link, client, point)
    results = [sync_month(link, client, point, month) for month in due_months]
    if results and not any(results):
        raise DatadisError(f"None of {len(results)} due months could be read.")


def find_authorized_point(link: MeterLink, client: DatadisClient) -> SupplyPoint:
    point = client.find_supply_point(link.base_cups)
    # The operator keeps access if the holder replaces this link's authorization with another.
    authorizations = client.list_authorizations()
    if authorizations and not has_proof(link, authorizations):
        raise AuthorizationError("No active authorization has the link's end date.")
    if not authorizations or point is None:
        raise DatadisError("Datadis returned no authorization or no supply for the link.")
    return point


def sync_contract(link: MeterLink, client: DatadisClient, point: SupplyPoint) -> None:
    check_link_exists(link)
    try:
        if powers_kw := client.fetch_contracted_power(point):
            storage.store_contracted_power(link, *powers_kw, timezone.now())
    except DatadisError as error:
        logger.warning("Meter link %s, contract: %s", link.id, error)


def sync_month(link: MeterLink, client: DatadisClient, point: SupplyPoint, month: date) -> bool:
    """Return whether Datadis answered. A failed month stays a gap until it is due again."""
    check_link_exists(link)
    span = claim_span(link.base_cups, month, timezone.now())
    if span is None:
        return False
    try:
        hours = client.fetch_hours(point, span, link.supply.zone.time_zone)
    except DatadisError as error:
        with lock_link(link):
            record_attempt(link, month, timezone.now(), is_complete=False)
        if isinstance(error, DatadisUnreachableError):
            raise
        logger.warning("Meter link %s, hours of %s: %s", link.id, month, error)
        return False

    has_all_hours = storage.store_month_hours(link, month, hours, timezone.now())
    has_demand = sync_demand(link, client, point, span, month)
    with lock_link(link):
        record_attempt(link, month, timezone.now(), is_complete=has_all_hours and has_demand)
        Supply.objects.filter(id=link.supply_id).update(last_sync_at=timezone.now())
    return True


def sync_demand(
    link: MeterLink, client: DatadisClient, point: SupplyPoint, span: MonthSpan, month: date
) -> bool:
    """Return False if the maximum demand of `month` is needed and could not be read."""
    if month not in list_history_months(timezone.now())[:DEMAND_MONTH_COUNT]:
        return True
    try:
        storage.store_maximum_demand(link, month, *client.fetch_maximum_demand(point, span, month))
    except DatadisError as error:
        logger.warning("Meter link %s, maximum demand of %s: %s", link.id, month, error)
        return False
    return True
