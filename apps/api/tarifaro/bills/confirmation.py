"""Saves a new bill from the values that the user confirmed."""

from dataclasses import asdict, dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from tarifaro.accounts.models import User
from tarifaro.bills import rules
from tarifaro.bills.drafts.results import belongs_to_supply
from tarifaro.bills.drafts.storage import load_extracted
from tarifaro.bills.extraction.results import ExtractedBill
from tarifaro.bills.models import Bill, BillDraft
from tarifaro.bills.selectors import list_duplicates
from tarifaro.bills.services import save_bill
from tarifaro.bills.supply_updates import SupplyUpdate, list_supply_updates
from tarifaro.core.errors import ConflictError
from tarifaro.supplies.models import Supply
from tarifaro.supplies.selectors import get_supply
from tarifaro.supplies.services import create_supply, mark_data_changed, update_supply

# The fields that a bill takes from its draft, unless the user sends them.
EXTRACTED_FIELDS = (
    "is_adjustment",
    "mean_energy_price",
    "surplus_eur",
    "max_demand_p1_kw",
    "max_demand_p2_kw",
    "contract_end",
    "penalty_end",
)
# Most are only in the QR code, which the photo that replaces a scanned bill may not show.
INHERITED_FIELDS = (
    "accumulated_start",
    "accumulated_end",
    "accumulated_p1_kwh",
    "accumulated_p2_kwh",
    "accumulated_p3_kwh",
    "max_demand_p1_kw",
    "max_demand_p2_kw",
    "contract_end",
    "penalty_end",
)


@dataclass(frozen=True, kw_only=True)
class Confirmation:
    """Has `supply_id`, or the values of a `new_supply`."""

    bill_values: dict[str, Any]
    supply_id: UUID | None = None
    new_supply: dict[str, Any] = field(default_factory=dict)
    draft_id: UUID | None = None
    supply_updates: list[SupplyUpdate] = field(default_factory=list)
    replaces_duplicate: bool = False


@transaction.atomic
def create_bill(user: User, confirmation: Confirmation, now: datetime) -> Bill:
    supply = (
        get_supply(user, confirmation.supply_id)
        if confirmation.supply_id
        else create_supply(user, confirmation.new_supply, now)
    )
    # Runs first: its row lock serializes concurrent changes to the supply's bills.
    mark_data_changed(supply, now)
    draft = None
    if confirmation.draft_id:
        draft = get_object_or_404(user.bill_drafts.select_for_update(), id=confirmation.draft_id)
    extracted = load_extracted(draft) if draft else ExtractedBill()
    if not belongs_to_supply(extracted, supply):
        raise ConflictError("bill_of_other_supply", "The draft has another cups or kind.")

    bill = build_bill(supply, extracted, confirmation.bill_values)
    rules.check_period(bill.period_start, bill.period_end, timezone.localdate(now))
    if draft:
        replace_document(draft, bill)
    if confirmation.replaces_duplicate and not bill.is_adjustment:
        for duplicate in list_duplicates(supply, bill.period_start, bill.period_end):
            inherit_values(duplicate, bill)
            replace_document(duplicate, bill)
    is_start_unchanged = bill.period_start == extracted.period_start
    save_bill(bill, extracted.includes_start_day if is_start_unchanged else None, now)
    apply_supply_updates(supply, extracted, confirmation.supply_updates, now)
    return bill


def build_bill(supply: Supply, extracted: ExtractedBill, values: dict[str, Any]) -> Bill:
    accumulated = asdict(extracted.accumulated) if extracted.accumulated else {}
    return Bill(
        supply=supply,
        supplier_name=extracted.supplier_name or "",
        parsed_ok=extracted.is_complete,
        **{f"accumulated_{name}": value for name, value in accumulated.items()},
        **{name: getattr(extracted, name) for name in EXTRACTED_FIELDS} | values,
    )


def inherit_values(replaced: Bill, bill: Bill) -> None:
    for field_name in INHERITED_FIELDS:
        if getattr(bill, field_name) is None:
            setattr(bill, field_name, getattr(replaced, field_name))


def replace_document(replaced: Bill | BillDraft, bill: Bill) -> None:
    """Delete `replaced`, and move its file to `bill` if that has none."""
    if replaced.file and not bill.file:
        bill.file, replaced.file = replaced.file.name, ""
        bill.content_type, bill.page_count = replaced.content_type, replaced.page_count
    replaced.delete()


def apply_supply_updates(
    supply: Supply, extracted: ExtractedBill, accepted: list[SupplyUpdate], now: datetime
) -> None:
    changes: dict[str, Any] = {"has_solar": True} if extracted.surplus_eur else {}
    available = list_supply_updates(supply, extracted, timezone.localdate(now))
    for update in accepted:
        changes |= available.get(update, {})
    if changes:
        update_supply(supply, changes, now)
