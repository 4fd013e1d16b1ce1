"""Proves that a user controls the holder's Datadis account.

An authorization names the operator, not a user, so the ID number and the CUPS prove nothing. The
user must make the authorization end on a random date that only their link has.
"""

import secrets
from datetime import date, timedelta

from django.db.models import Q

from tarifaro.meters.datadis.client import DatadisClient
from tarifaro.meters.datadis.errors import AuthorizationError
from tarifaro.meters.datadis.parsing import Authorization
from tarifaro.meters.locks import lock_link
from tarifaro.meters.models import LinkProblem, MeterLink
from tarifaro.supplies.models import MeterStatus

# Over 18 months, and short of the 24 that a holder would choose unprompted.
END_DATE_DAY_OFFSETS = range(551, 724)


def assign_end_date(link: MeterLink, client: DatadisClient, today: date) -> None:
    used_dates = {authorization.end_date for authorization in client.list_authorizations()}
    with lock_link(link):
        used_dates |= list_reserved_dates(link)
        candidates = {today + timedelta(days=offset) for offset in END_DATE_DAY_OFFSETS}
        link.authorization_end = secrets.choice(sorted(candidates - used_dates))
        link.save(update_fields=["authorization_end"])


def list_reserved_dates(link: MeterLink) -> set[date | None]:
    """Include the holder's other supplies, because one authorization can cover them all."""
    others = MeterLink.objects.filter(
        Q(base_cups=link.base_cups) | Q(supply__meter_status=MeterStatus.PENDING)
    )
    return {
        other.authorization_end
        for other in others
        if other.base_cups == link.base_cups or other.holder_nif == link.holder_nif
    }


def has_proof(link: MeterLink, authorizations: list[Authorization]) -> bool:
    return any(grant.base_cups == link.base_cups for grant in match_end_date(link, authorizations))


def match_end_date(link: MeterLink, authorizations: list[Authorization]) -> list[Authorization]:
    return [
        grant
        for grant in authorizations
        if grant.is_active and grant.end_date == link.authorization_end
    ]


def find_pending_problem(link: MeterLink, client: DatadisClient) -> LinkProblem | None:
    """Return None if the link is proven. A problem reveals no authorization with another date."""
    authorizations = client.list_authorizations()
    if not match_end_date(link, authorizations):
        return LinkProblem.AUTHORIZATION_MISSING
    if not has_proof(link, authorizations):
        return LinkProblem.CUPS_NOT_AUTHORIZED
    try:
        point = client.find_supply_point(link.base_cups)
    except AuthorizationError:
        # The supply list can lag behind a new authorization.
        point = None
    return None if point else LinkProblem.SUPPLY_NOT_LISTED
