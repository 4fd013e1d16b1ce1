from dataclasses import dataclass
from datetime import date, datetime

from django.conf import settings
from django.utils import timezone

from tarifaro.consumption.models import Source
from tarifaro.consumption.selectors import get_newest_hour_start
from tarifaro.meters.datadis.login import get_operator_nif, is_datadis_configured
from tarifaro.meters.models import LinkProblem, MeterLink
from tarifaro.meters.months import HISTORY_MONTH_COUNT
from tarifaro.meters.reminders import RENEWAL_PERIOD
from tarifaro.meters.runs import REQUEST_LIFETIME
from tarifaro.supplies.models import MeterStatus, Supply

NIF_SUFFIX_LENGTH = 3


@dataclass(frozen=True)
class DatadisOperator:
    """Whom the holder authorizes, and where."""

    nif: str
    portal_url: str


@dataclass(frozen=True)
class MeterLinkState:
    cups: str
    holder_nif_suffix: str
    authorization_end: date | None
    needs_renewal: bool
    request_expires_at: datetime
    problem: LinkProblem | None
    is_running: bool
    checked_at: datetime | None
    synced_month_count: int
    history_month_count: int


@dataclass(frozen=True)
class MeterState:
    """`operator` is None if the server has no Datadis account."""

    status: MeterStatus
    last_sync_at: datetime | None
    newest_reading_date: date | None
    operator: DatadisOperator | None
    link: MeterLinkState | None


def get_meter_state(supply: Supply, now: datetime) -> MeterState:
    link = MeterLink.objects.filter(supply=supply).select_related("supply").first()
    # A worker may have changed the status since `supply` was read.
    supply = link.supply if link else supply
    newest_start = get_newest_hour_start(supply, [Source.METER])
    operator = DatadisOperator(get_operator_nif(), settings.DATADIS_URL)
    return MeterState(
        status=MeterStatus(supply.meter_status),
        last_sync_at=supply.last_sync_at,
        newest_reading_date=newest_start and newest_start.astimezone(supply.zone.time_zone).date(),
        operator=operator if is_datadis_configured() else None,
        link=describe_link(link, timezone.localdate(now)) if link else None,
    )


def describe_link(link: MeterLink, today: date) -> MeterLinkState:
    return MeterLinkState(
        cups=link.base_cups,
        holder_nif_suffix=link.holder_nif[-NIF_SUFFIX_LENGTH:],
        authorization_end=link.authorization_end,
        needs_renewal=(link.authorization_end or date.max) <= today + RENEWAL_PERIOD,
        request_expires_at=link.requested_at + REQUEST_LIFETIME,
        problem=LinkProblem(link.problem) if link.problem else None,
        is_running=link.is_running,
        checked_at=link.checked_at,
        synced_month_count=min(link.months.count(), HISTORY_MONTH_COUNT),
        history_month_count=HISTORY_MONTH_COUNT,
    )
