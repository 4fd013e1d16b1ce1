"""Reads both versions of the QR code: BOE-A-2021-11035 and BOE-A-2022-16989."""

import math
import re
from dataclasses import asdict
from datetime import timedelta

from tarifaro.bills.extraction.plausibility import discard_implausible_values, parse_cups
from tarifaro.bills.extraction.qr.code import QrCode
from tarifaro.bills.extraction.qr.prices import find_power_day_count, has_price_change, read_prices
from tarifaro.bills.extraction.results import AccumulatedEnergy, BillWarning, ExtractedBill
from tarifaro.bills.extraction.suppliers import find_supplier_by_code
from tarifaro.pricing.money import DAYS_PER_YEAR
from tarifaro.pricing.social_discount import DiscountCategory
from tarifaro.supplies.models import MAX_POWER_KW, POSTCODE_PATTERN

TOLL_CODE_3_0_TD = "19"
FREE_MARKET_LETTERS = ("B", "C", "D", "E", "F", "G", "H")
ADJUSTMENT_BILL_TYPES = ("A", "R", "C", "G")
DISCOUNT_CATEGORIES = {"1": DiscountCategory.VULNERABLE, "2": DiscountCategory.SEVERELY_VULNERABLE}
# A year and one more two-month bill. An earlier `iniA` may be the contract's start instead.
MAX_ACCUMULATED_DAY_COUNT = 430
MAX_ACCUMULATED_TO_BILLED_RATIO = 3


def read_qr_bill(code: QrCode) -> ExtractedBill:
    if code.get_text("peaje") == TOLL_CODE_3_0_TD or (code.get_number("pP6") or 0) > MAX_POWER_KW:
        return ExtractedBill(warnings=[BillWarning.TOLL_UNSUPPORTED])

    period_kwh = code.get_period_values("cfP", 3)
    p1_kwh, p2_kwh, p3_kwh = period_kwh or (None, None, None)
    energy_kwh = round(sum(period_kwh), 3) if period_kwh else None
    power_day_count = find_power_day_count(code)
    postcode = code.get_text("cp").zfill(5)
    has_social_discount = read_has_social_discount(code)
    bill = ExtractedBill(
        **asdict(read_prices(code)),
        kind="electricity",
        cups=parse_cups(code.get_text("cups")),
        postcode=postcode if re.match(POSTCODE_PATTERN, postcode) else None,
        supplier_name=find_supplier_by_code(code.get_text("com")),
        period_start=code.get_date("iniF"),
        period_end=code.get_date("finF"),
        includes_start_day=power_day_count not in (None, code.date_difference_days),
        total_eur=code.get_number("imp"),
        energy_kwh=energy_kwh,
        energy_p1_kwh=p1_kwh,
        energy_p2_kwh=p2_kwh,
        energy_p3_kwh=p3_kwh,
        mean_energy_price=calculate_mean_energy_price(code, energy_kwh),
        accumulated=read_accumulated_energy(code, energy_kwh),
        power_p1_kw=code.get_number("pP1"),
        power_p2_kw=code.get_number("pP2"),
        max_demand_p1_kw=code.get_number("pmaxP1"),
        max_demand_p2_kw=code.get_number("pmaxP2"),
        contract_end=code.get_date("finContrato"),
        penalty_end=code.get_date("finPen"),
        surplus_eur=abs(code.get_number("exc") or 0),
        is_regulated=code.get_text("tc").startswith("A") or bool(has_social_discount),
        is_adjustment=code.get_text("tf") in ADJUSTMENT_BILL_TYPES or code.get_text("reg") == "1",
        has_social_discount=has_social_discount,
        social_discount=DISCOUNT_CATEGORIES.get(code.get_text("bs")),
        social_discount_rate=calculate_social_discount_rate(code) if has_social_discount else None,
        warnings=list_warnings(code),
    )
    return discard_implausible_values(bill)


def calculate_mean_energy_price(code: QrCode, energy_kwh: float | None) -> float | None:
    # The `impEner` of a flat rate is its fee, whatever the kWh.
    if code.get_text("tc").startswith("H"):
        return None
    energy_eur = code.get_number("impEner")
    return energy_eur / energy_kwh if energy_eur and energy_kwh else None


def read_accumulated_energy(code: QrCode, billed_kwh: float | None) -> AccumulatedEnergy | None:
    period_kwh = code.get_period_values("caP", 3)
    start, end = code.get_date("iniA"), code.get_date("finA") or code.get_date("finF")
    if not (period_kwh and start and end) or min(period_kwh) < 0 or not any(period_kwh):
        return None
    day_count, billed_day_count = (end - start).days, code.date_difference_days or 0
    # Some suppliers repeat the bill's start as `iniA`, although `caP` covers up to a year.
    if day_count <= billed_day_count + 1:
        if not billed_kwh or sum(period_kwh) <= MAX_ACCUMULATED_TO_BILLED_RATIO * billed_kwh:
            return None
        day_count = min(math.ceil(sum(period_kwh) / billed_kwh * billed_day_count), DAYS_PER_YEAR)
    if not 0 < day_count <= MAX_ACCUMULATED_DAY_COUNT:
        return None
    return AccumulatedEnergy(end - timedelta(days=day_count), end, *period_kwh)


def read_has_social_discount(code: QrCode) -> bool | None:
    """The social discount exists only on PVPC, whatever `dtoBS` holds."""
    if code.get_text("tc").startswith(FREE_MARKET_LETTERS):
        return False
    values = [code.get_number("dtoBS"), code.get_number("bs")]
    return None if values == [None, None] else any(values)


def calculate_social_discount_rate(code: QrCode) -> float | None:
    discount_eur = abs(code.get_number("dtoBS") or 0)
    power_eur, energy_eur = code.get_number("impPot"), code.get_number("impEner")
    if not discount_eur or power_eur is None or energy_eur is None:
        return None
    base_eur = power_eur + energy_eur + max(code.get_number("finBS") or 0, 0)
    return discount_eur / base_eur if base_eur > 0 else None


def list_warnings(code: QrCode) -> list[BillWarning]:
    applies = {
        BillWarning.PRICE_CHANGED: has_price_change(code),
        BillWarning.PRICE_WILL_CHANGE: code.get_text("cambio") == "2"
        or code.get_text("promo") == "1",
        BillWarning.MONTHLY_FEE_UNKNOWN: code.get_text("tc") in ("E1", "F1"),
    }
    return [warning for warning, is_applicable in applies.items() if is_applicable]
