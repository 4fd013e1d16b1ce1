from dataclasses import dataclass, replace
from datetime import date
from uuid import UUID

from tarifaro.bills.drafts.storage import load_extracted
from tarifaro.bills.extraction.results import ExtractedBill
from tarifaro.bills.models import BillDraft
from tarifaro.bills.selectors import list_duplicates
from tarifaro.bills.supply_updates import (
    SupplyUpdate,
    find_discount_category,
    find_regulated_tariff_id,
    list_supply_updates,
)
from tarifaro.supplies.cups import get_base_cups
from tarifaro.supplies.models import Supply
from tarifaro.supplies.selectors import list_supplies


@dataclass(frozen=True, kw_only=True)
class BillDraftResult(ExtractedBill):
    id: UUID
    parsed_ok: bool
    has_file: bool
    # While this holds, the bill's fields are not final: get the draft again.
    is_recognizing: bool
    recognized_page_count: int
    scanned_page_count: int
    # The user's supply that the bill belongs to. None if there is none yet.
    supply_id: UUID | None
    is_duplicate: bool
    has_newer_bill: bool
    supply_updates: list[SupplyUpdate]
    regulated_tariff_id: UUID | None


def describe_draft(draft: BillDraft, today: date) -> BillDraftResult:
    bill = load_extracted(draft)
    supply = find_supply(draft, bill)
    return BillDraftResult(
        **vars(replace(bill, social_discount=find_discount_category(bill))),
        id=draft.id,
        parsed_ok=bill.is_complete,
        has_file=bool(draft.file),
        is_recognizing=draft.is_recognizing,
        recognized_page_count=draft.recognized_page_count,
        scanned_page_count=draft.scanned_page_count,
        supply_id=supply.id if supply else None,
        is_duplicate=supply is not None and is_duplicate(supply, bill),
        has_newer_bill=supply is not None and has_newer_bill(supply, bill),
        supply_updates=list(list_supply_updates(supply, bill, today)) if supply else [],
        regulated_tariff_id=find_regulated_tariff_id(bill, today),
    )


def find_supply(draft: BillDraft, bill: ExtractedBill) -> Supply | None:
    supply = draft.supply
    if bill.cups:
        supply = list_supplies(draft.user).filter(cups__startswith=get_base_cups(bill.cups)).first()
    return supply if supply and belongs_to_supply(bill, supply) else None


def belongs_to_supply(bill: ExtractedBill, supply: Supply) -> bool:
    has_same_cups = bill.cups is None or get_base_cups(bill.cups) == get_base_cups(supply.cups)
    return has_same_cups and bill.kind in (None, supply.kind)


def is_duplicate(supply: Supply, bill: ExtractedBill) -> bool:
    if bill.is_adjustment or not (bill.period_start and bill.period_end):
        return False
    return list_duplicates(supply, bill.period_start, bill.period_end).exists()


def has_newer_bill(supply: Supply, bill: ExtractedBill) -> bool:
    return bool(bill.period_end and supply.bills.filter(period_end__gt=bill.period_end).exists())
