from datetime import date, datetime
from typing import Any

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from tarifaro.accounts.models import User
from tarifaro.core.errors import ApplicationError, ConflictError
from tarifaro.pricing.offers import TariffType
from tarifaro.pricing.zones import MAINLAND, get_zone
from tarifaro.supplies.cups import get_base_cups
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.models import EnergyKind, Tariff
from tarifaro.tariffs.selectors import list_visible_tariffs
from tarifaro.tariffs.typed_prices import create_private_tariff

# Home compares all of a user's supplies in one request.
MAX_SUPPLY_COUNT = 100
TARIFF_KEYS = {"current_tariff_id", "current_prices"}


@transaction.atomic
def create_supply(user: User, values: dict[str, Any], now: datetime) -> Supply:
    # The row lock serializes a user's concurrent creations.
    User.objects.select_for_update(no_key=True).get(id=user.id)
    if user.supplies.filter(cups__startswith=get_base_cups(values["cups"])).exists():
        raise ConflictError("cups_duplicate", "The user already has a supply with this cups.")
    if user.supplies.count() >= MAX_SUPPLY_COUNT:
        message = f"A user can have at most {MAX_SUPPLY_COUNT} supplies."
        raise ConflictError("supply_limit", message, max_count=MAX_SUPPLY_COUNT)
    return save_supply(Supply(user=user), values, now)


@transaction.atomic
def update_supply(supply: Supply, changes: dict[str, Any], now: datetime) -> Supply:
    supply.refresh_from_db(from_queryset=Supply.objects.select_for_update(no_key=True))
    # Stored readings were converted from local time with the supply's time zone.
    if get_zone(changes.get("postcode", supply.postcode)).time_zone != supply.zone.time_zone:
        raise ApplicationError("time_zone_changed", "postcode must stay in the same time zone.")
    return save_supply(supply, changes, now)


def save_supply(supply: Supply, values: dict[str, Any], now: datetime) -> Supply:
    for field_name in values.keys() - TARIFF_KEYS:
        setattr(supply, field_name, values[field_name])
    if values.keys() & TARIFF_KEYS:
        supply.current_tariff = resolve_current_tariff(supply, values, timezone.localdate(now))
    # The social discount exists only on PVPC.
    if supply.current_tariff and supply.current_tariff.type != TariffType.REGULATED:
        supply.social_discount = ""
    check_kind_requirements(supply)
    supply.data_changed_at = now
    supply.save()
    delete_unused_private_tariffs(supply.user)
    return supply


def check_kind_requirements(supply: Supply) -> None:
    if supply.kind == EnergyKind.ELECTRICITY and not (supply.power_p1_kw and supply.power_p2_kw):
        raise ApplicationError("required", "Electricity requires power_p1_kw and power_p2_kw.")
    if supply.kind == EnergyKind.GAS and supply.zone != MAINLAND:
        message = f"Gas is priced only where VAT applies, not in postcode {supply.postcode}."
        raise ApplicationError("gas_zone_unsupported", message)


def resolve_current_tariff(supply: Supply, values: dict[str, Any], today: date) -> Tariff | None:
    if prices := values.get("current_prices"):
        return create_private_tariff(
            owner=supply.user, kind=supply.kind, prices=prices, today=today
        )
    if tariff_id := values.get("current_tariff_id"):
        tariffs = list_visible_tariffs(supply.user_id)
        return get_object_or_404(tariffs, id=tariff_id, kind=supply.kind)
    return None


@transaction.atomic
def delete_supply(supply: Supply) -> None:
    supply.delete()
    delete_unused_private_tariffs(supply.user)


def delete_unused_private_tariffs(user: User) -> None:
    Tariff.objects.filter(owner=user, supply=None).delete()


def mark_data_changed(supply: Supply, now: datetime) -> None:
    """Invalidate the supply's stored comparison after a change to its readings or bills."""
    supply.data_changed_at = now
    supply.save(update_fields=["data_changed_at"])
