"""Reads the regulated rates in force on a date."""

from datetime import date

from tarifaro.core.errors import UnavailableError
from tarifaro.pricing.bill import Taxes
from tarifaro.pricing.electricity import ElectricityRates
from tarifaro.pricing.zones import IndirectTax, Zone
from tarifaro.tariffs.models import RateCode, RegulatedRate

REDUCED_TAX_MAX_POWER_KW = 10


class RateTable:
    """The latest value of each rate. A value past its `valid_to` still holds.

    `expired_on` is the earliest such date among the values read so far.
    """

    def __init__(self, today: date) -> None:
        rates = (
            RegulatedRate.objects.filter(valid_from__lte=today)
            .order_by("code", "-valid_from")
            .distinct("code")
            .values_list("code", "value", "valid_to")
        )
        self.rates = {code: (float(value), valid_to) for code, value, valid_to in rates}
        self.today = today
        self.expired_on: date | None = None

    def get_value(self, code: RateCode) -> float:
        if code not in self.rates:
            raise UnavailableError("rate_missing", f"No {code} is in force on {self.today}.")
        value, valid_to = self.rates[code]
        if valid_to and valid_to < (self.expired_on or self.today):
            self.expired_on = valid_to
        return value


def get_electricity_rates(table: RateTable, zone: Zone, power_kw: float) -> ElectricityRates:
    supply_code, services_code = get_indirect_tax_codes(zone.indirect_tax, power_kw)
    return ElectricityRates(
        taxes=Taxes(
            indirect_tax=zone.indirect_tax,
            supply_rate=table.get_value(supply_code),
            services_rate=table.get_value(services_code),
            electricity_tax_rate=table.get_value(RateCode.ELECTRICITY_TAX),
            electricity_tax_minimum_eur_per_kwh=table.get_value(RateCode.ELECTRICITY_TAX_MINIMUM),
        ),
        social_financing_eur_per_year=table.get_value(RateCode.SOCIAL_FINANCING),
        meter_rental_eur_per_month=table.get_value(RateCode.METER_RENTAL),
    )


def get_indirect_tax_codes(tax: IndirectTax, power_kw: float) -> tuple[RateCode, RateCode]:
    """Return the codes of the rate on the supply and of the rate on services."""
    is_reduced = power_kw <= REDUCED_TAX_MAX_POWER_KW
    match tax:
        case IndirectTax.VAT:
            code = RateCode.VAT_UP_TO_10_KW if is_reduced else RateCode.VAT_ABOVE_10_KW
            return code, code
        case IndirectTax.IGIC:
            code = RateCode.IGIC_UP_TO_10_KW if is_reduced else RateCode.IGIC_ABOVE_10_KW
            return code, RateCode.IGIC_SERVICES
        case IndirectTax.IPSI:
            return RateCode.IPSI_SUPPLY, RateCode.IPSI_SERVICES
