"""Reads the lines that multiply a quantity by a unit price, and checks each against its amount."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from tarifaro.bills.extraction.text.dates import DATE_RANGE
from tarifaro.bills.extraction.text.patterns import (
    AMOUNT,
    DAYS,
    DISCOUNT_LABEL,
    KW,
    KWH,
    NUMBER,
    SERVICE_LABEL,
    SURPLUS_LABEL,
    parse_decimal,
    parse_number,
    remove_uncertainty_marks,
)
from tarifaro.pricing.money import DAYS_PER_YEAR, MONTHS_PER_YEAR

PRICE_PER = rf"({NUMBER}) ?(?:eur)? ?/ ?\(?"
DAY_COUNT = rf"(?<![\d.,/])(\d{{1,3}})(?:/36[56]\)?)? {DAYS}"
MONTH_COUNT = rf"({NUMBER}) mes(?:es)?\b"
OTHER_ITEMS = (
    rf"{DISCOUNT_LABEL}|{SURPLUS_LABEL}|{SERVICE_LABEL}|compensaci|bono social|alquiler|lloguer"
    r"|impuesto|impost|impto|hidrocarbur|\bi\.?e\.?[eh]\b|margen|precio medio|coste medio"
)
DAYS_PER_MONTH = DAYS_PER_YEAR / MONTHS_PER_YEAR
DAYS_PER_PRICE_UNIT = {r"\ban[oy]\b": DAYS_PER_YEAR, r"\bmes\b": DAYS_PER_MONTH}
ROUNDING_TOLERANCE_EUR = 0.011


@dataclass(frozen=True)
class Charge:
    """`quantity` is in kWh, kW or days. `price` is per kWh, per kW and day, or per day."""

    line: str
    quantity: float
    price: float
    # Multiplies `quantity` in a power charge.
    day_count: int = 1


def list_energy_charges(text: str) -> list[Charge]:
    return list_charges(text, r"kwh.*/ ?kwh|/ ?kwh ?[x*].*kwh", parse_energy_charge)


def list_power_charges(text: str) -> list[Charge]:
    return list_charges(text, r"kw\b.*/ ?\(?kw(?!h)", parse_power_charge)


def list_fixed_term_charges(text: str) -> list[Charge]:
    return list_charges(text, r"term\w+ fi[jx].*/ ?(?:dia|mes)", parse_fixed_term_charge)


def list_charges(
    text: str, line_pattern: str, parse_charge: Callable[[str], Charge | None]
) -> list[Charge]:
    """Return none if one line is unreadable, since the rest would give a wrong total."""
    charges = [
        parse_charge(line)
        for line in list_labelled_lines(text)
        if re.search(line_pattern, line) and not re.search(OTHER_ITEMS, line)
    ]
    return [] if None in charges else list(filter(None, charges))


def list_labelled_lines(text: str) -> list[str]:
    """Prefix each line of an item that is split by dates with the heading above it."""
    lines, heading = [], ""
    for line in text.splitlines():
        if re.match(f"(?:periodo )?{DATE_RANGE}", line):
            lines.append(f"{heading} {line}")
        else:
            lines.append(line)
            heading = "" if re.search(NUMBER, line) else line
    return lines


def parse_energy_charge(line: str) -> Charge | None:
    if match := search_line(f"{KWH} ?[x*a]? ?-?{PRICE_PER}kwh", line):
        kwh_text, price_text = match.groups()
    elif match := search_line(f"{PRICE_PER}kwh ?[x*] ?-?{KWH}", line):
        price_text, kwh_text = match.groups()
    else:
        return None
    if not matches_amount(line, price_text, parse_number(kwh_text)):
        return None
    return Charge(line, parse_number(kwh_text), parse_decimal(price_text))


def parse_power_charge(line: str) -> Charge | None:
    power, days = search_line(KW, line), search_line(DAY_COUNT, line)
    price = search_line(f"{PRICE_PER}kw", line)
    if not (power and days and price):
        return None
    power_kw, unit_days = parse_decimal(power[1]), get_days_per_price_unit(line)
    if not matches_amount(line, price[1], power_kw * int(days[1]) / unit_days):
        return None
    return Charge(line, power_kw, round(parse_decimal(price[1]) / unit_days, 8), int(days[1]))


def parse_fixed_term_charge(line: str) -> Charge | None:
    day_count, price = find_day_count(line), search_line(f"{PRICE_PER}(?:dia|mes)", line)
    unit_days = get_days_per_price_unit(line)
    if not (day_count and price and matches_amount(line, price[1], day_count / unit_days)):
        return None
    return Charge(line, day_count, round(parse_decimal(price[1]) / unit_days, 8))


def find_day_count(line: str) -> float | None:
    if days := search_line(DAY_COUNT, line):
        return int(days[1])
    months = search_line(MONTH_COUNT, line)
    return parse_decimal(months[1]) * DAYS_PER_MONTH if months else None


def search_line(pattern: str, line: str) -> re.Match[str] | None:
    """Match uncertain numbers too, which `matches_amount` then has to confirm."""
    return re.search(pattern, remove_uncertainty_marks(line))


def get_days_per_price_unit(line: str) -> float:
    return next((days for unit, days in DAYS_PER_PRICE_UNIT.items() if re.search(unit, line)), 1)


def matches_amount(line: str, price_text: str, multiplier: float) -> bool:
    """Return whether the line's amount, if it prints one, is `price_text` times `multiplier`."""
    amounts = re.findall(rf"({AMOUNT})(?! ?(?:eur)? ?/)", remove_uncertainty_marks(line))
    if not amounts:
        return "?" not in line
    decimal_count = max(len(re.split("[.,]", price_text)[-1]), 3)
    tolerance_eur = ROUNDING_TOLERANCE_EUR + multiplier * 10**-decimal_count
    expected_eur = parse_decimal(price_text) * multiplier
    return any(abs(parse_number(amount) - expected_eur) <= tolerance_eur for amount in amounts)
