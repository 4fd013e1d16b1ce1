"""Imports generated bills for the demo flat. The second newest bills more than the meter shows."""

from datetime import date, datetime, timedelta
from urllib.parse import urlencode

from django.utils import timezone

from dev.demo.pdf import Page, build_pdf
from tarifaro.accounts.models import User
from tarifaro.bills.confirmation import Confirmation, create_bill
from tarifaro.bills.drafts.services import create_draft_from_file
from tarifaro.bills.drafts.storage import load_extracted
from tarifaro.bills.serializers import EDITABLE_FIELDS
from tarifaro.comparisons.household import build_household
from tarifaro.consumption.models import Source
from tarifaro.consumption.ranges import DAY
from tarifaro.consumption.selectors import load_hourly_series
from tarifaro.pricing.calendar import Period, get_day_start
from tarifaro.pricing.zones import MADRID
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot
from tarifaro.tariffs.selectors import load_offer

BILLED_TO_METERED_RATIOS = (1, 1.15, 1, 1)


def seed_bills(user: User, now: datetime) -> None:
    supply = user.supplies.get(alias="Piso")
    last_day = timezone.localdate(now) - DAY
    for ratio in BILLED_TO_METERED_RATIOS:
        last_day = last_day.replace(day=1) - DAY
        draft = create_draft_from_file(user, supply, build_month_pdf(supply, last_day, ratio, now))
        extracted = load_extracted(draft)
        values = {name: getattr(extracted, name) for name in EDITABLE_FIELDS}
        confirmation = Confirmation(bill_values=values, supply_id=supply.id, draft_id=draft.id)
        create_bill(user, confirmation, now)


def build_month_pdf(supply: Supply, last_day: date, ratio: float, now: datetime) -> bytes:
    first_day = last_day.replace(day=1)
    start, end = get_day_start(first_day, MADRID), get_day_start(last_day + DAY, MADRID)
    series = load_hourly_series(supply, start, end, [Source.METER])
    series.import_kwh[:] *= ratio
    scenario, offer = (
        build_household(supply, series, PriceSnapshot(now)).scenario,
        load_offer(supply.current_tariff_id),
    )
    assert offer is not None
    total_eur = f"{scenario.price_offers([offer]).bill.total_eur.sum():.2f}"
    kwh = {period.name: int(scenario.usage.sum_import_by_month(period).sum()) for period in Period}
    query = {
        "cups": supply.cups,
        "com": "R2-515",
        "iniF": first_day - DAY,
        "finF": last_day,
        "imp": total_eur,
        "pmaxP1": 4.3,
        "pmaxP2": 3.9,
        "finPen": timezone.localdate(now) + timedelta(days=75),
        **{f"cf{period}": value for period, value in kwh.items()},
    }
    lines = [
        "FACTURA DE ELECTRICIDAD DE DEMOSTRACIÓN\n",
        f"CUPS | {supply.cups}",
        f"Periodo de facturación | {first_day - DAY:%d/%m/%Y} - {last_day:%d/%m/%Y}",
        *(f"Consumo en {period} | {value} kWh" for period, value in kwh.items()),
        f"\nTOTAL FACTURA | {total_eur.replace('.', ',')} €",
    ]
    qr_text = f"https://comparador.cnmc.gob.es/comparador/QRE?{urlencode(query)}"
    return build_pdf([Page("\n".join(lines), qr_text)])
