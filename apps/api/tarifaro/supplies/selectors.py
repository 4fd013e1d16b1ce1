from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from tarifaro.accounts.models import User
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.models import EnergyKind


def list_supplies(user: User) -> QuerySet[Supply]:
    return user.supplies.select_related("current_tariff__supplier")


def get_supply(user: User, supply_id: UUID) -> Supply:
    """Raise Http404 if the supply does not exist or belongs to another user."""
    return get_object_or_404(list_supplies(user), id=supply_id)


def get_electricity_supply(user: User, supply_id: UUID) -> Supply:
    """Like `get_supply`, for the hourly resources that a gas supply does not have."""
    return get_object_or_404(list_supplies(user), id=supply_id, kind=EnergyKind.ELECTRICITY)
