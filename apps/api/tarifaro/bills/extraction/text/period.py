import re
from dataclasses import dataclass
from datetime import date

from tarifaro.bills.extraction.results import BillKind
from tarifaro.bills.extraction.text.dates import DATE_RANGE, expand_abbreviated_ranges, parse_date
from tarifaro.bills.extraction.text.patterns import DAYS, find_number

ELECTRICITY_LABEL = r"periodo (?:de )?electricidad:? "
GAS_LABEL = r"periodo (?:de )?gas:? "
CALENDAR_DAYS_LABEL = r"factura de los dias:? "
LABELS_THAT_INCLUDE_START_DAY = (ELECTRICITY_LABEL, CALENDAR_DAYS_LABEL)
GENERAL_LABELS = (
    # The dates can stand under the label, among other columns.
    r"period[oe] (?:de )?(?:facturacion?|consumo?|facturado)(?:[^\n?]{0,80}\n)??[^\n?]{0,60}?",
    CALENDAR_DAYS_LABEL,
    r"period[oe]: ",
)
DAY_COUNT_SUFFIX = rf" \(?(\d{{1,3}}) {DAYS}"
UNLABELLED_PERIOD = rf"{DATE_RANGE} \((\d{{1,3}}) {DAYS}"


@dataclass(frozen=True)
class BillingPeriod:
    period_start: date | None = None
    period_end: date | None = None
    includes_start_day: bool | None = None


def find_period(text: str, kind: BillKind | None, is_combined: bool) -> BillingPeriod:
    own_label, other_label = ELECTRICITY_LABEL, GAS_LABEL
    if kind == "gas":
        own_label, other_label = other_label, own_label
    text = re.sub(other_label + DATE_RANGE, "", expand_abbreviated_ranges(text))
    # Each energy of a combined bill has its own period and day count.
    day_count = (
        None if is_combined else find_number(r"dias facturados:? (\d{1,3})\b(?![/.-])", text)
    )

    for label in [own_label] if is_combined else [own_label, *GENERAL_LABELS]:
        if match := re.search(f"{label}{DATE_RANGE}(?:{DAY_COUNT_SUFFIX})?", text):
            default = True if label in LABELS_THAT_INCLUDE_START_DAY else None
            return build_period(match[1], match[2], int(match[3] or day_count or 0), default)

    unlabelled = set(re.findall(UNLABELLED_PERIOD, text))
    if len(unlabelled) == 1 and (kind == "gas" or not is_combined):
        start_text, end_text, day_count_text = unlabelled.pop()
        return build_period(start_text, end_text, int(day_count_text), None)
    return BillingPeriod()


def build_period(
    start_text: str, end_text: str, day_count: int, includes_start_day: bool | None
) -> BillingPeriod:
    """A `day_count` other than 0 must agree with the dates, and overrides `includes_start_day`."""
    start, end = parse_date(start_text), parse_date(end_text)
    if start is None or end is None:
        return BillingPeriod()
    if not day_count:
        return BillingPeriod(start, end, includes_start_day)
    extra_day_count = day_count - (end - start).days
    if extra_day_count not in (0, 1):
        return BillingPeriod()
    return BillingPeriod(start, end, includes_start_day=extra_day_count == 1)
