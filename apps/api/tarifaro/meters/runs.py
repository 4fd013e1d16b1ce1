"""Advances a link by one step: assigning its end date, checking its proof, or syncing."""

import logging
from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from tarifaro.meters.datadis.client import DatadisClient, open_client
from tarifaro.meters.datadis.errors import AuthorizationError, DatadisError, OperatorLoginError
from tarifaro.meters.datadis.query_log import QUERY_INTERVAL
from tarifaro.meters.locks import lock_link, try_run_lock
from tarifaro.meters.models import LinkProblem, MeterLink
from tarifaro.meters.months import RECENT_MONTH_COUNT
from tarifaro.meters.ownership import assign_end_date, find_pending_problem
from tarifaro.meters.sync import sync_supply
from tarifaro.supplies.models import MeterStatus, Supply

logger = logging.getLogger(__name__)

# Long enough for the holder to register at Datadis first.
REQUEST_LIFETIME = timedelta(days=14)
RETRY_INTERVAL = timedelta(hours=1)


def run_link(link_id: UUID) -> None:
    with try_run_lock(link_id) as is_acquired:
        if not is_acquired:
            return
        try:
            links = MeterLink.objects.exclude(next_run_at=None).select_related("supply")
            run_open_link(links.get(id=link_id))
        except MeterLink.DoesNotExist:
            logger.info("Meter link %s was revoked or closed.", link_id)


def run_open_link(link: MeterLink) -> None:
    try:
        with open_client(link.holder_nif) as client:
            problem = advance_link(link, client)
    except AuthorizationError as error:
        logger.info("Meter link %s lost its authorization: %s", link.id, error)
        close_link(link, MeterStatus.ERROR, LinkProblem.AUTHORIZATION_LOST)
        return
    except (DatadisError, OperatorLoginError) as error:
        logger.error("Meter link %s: %s", link.id, error)
        problem = LinkProblem.DATADIS_UNAVAILABLE

    is_pending = link.supply.meter_status == MeterStatus.PENDING
    if is_pending and timezone.now() >= link.requested_at + REQUEST_LIFETIME:
        close_link(link, MeterStatus.NONE, LinkProblem.REQUEST_EXPIRED)
    else:
        schedule_next_run(link, problem)


def advance_link(link: MeterLink, client: DatadisClient) -> LinkProblem | None:
    if link.authorization_end is None:
        assign_end_date(link, client, timezone.localdate())
        return None
    if link.supply.meter_status == MeterStatus.PENDING:
        if problem := find_pending_problem(link, client):
            return problem
        with lock_link(link):
            set_meter_status(link.supply, MeterStatus.LINKED)
    sync_supply(link, client)
    return None


def schedule_next_run(link: MeterLink, problem: LinkProblem | None) -> None:
    """After a sync, wait until the 24-hour rule allows all the recent months again."""
    now = timezone.now()
    run_times = [now + RETRY_INTERVAL]
    if problem is None:
        recent_months = link.months.order_by("-month")[:RECENT_MONTH_COUNT]
        run_times += [month.attempted_at + QUERY_INTERVAL for month in recent_months]
    MeterLink.objects.filter(id=link.id).update(
        problem=problem or "", next_run_at=max(run_times), is_running=False, checked_at=now
    )


def close_link(link: MeterLink, status: MeterStatus, problem: LinkProblem) -> None:
    """Stop running `link`. The row stays, to explain why and to keep its end date reserved."""
    with lock_link(link):
        set_meter_status(link.supply, status)
        MeterLink.objects.filter(id=link.id).update(
            problem=problem, holder_nif="", next_run_at=None, is_running=False, reminded_at=None
        )


def set_meter_status(supply: Supply, status: MeterStatus) -> None:
    supply.meter_status = status
    supply.save(update_fields=["meter_status"])
