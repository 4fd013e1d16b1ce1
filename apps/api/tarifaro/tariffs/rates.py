"""Reads the regulated rates in force on a date."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date

from tarifaro.core.errors import UnavailableError
from tarifaro.pricing.gas import GasBand
from tarifaro.pricing.rates import (
    ElectricityRates,
    ElectricityTax,
    GasRates,
    HydrocarbonTax,
    IndexRates,
    PowerFees,
    Taxes,
)
from tarifaro.pricing.social_discount import DiscountCategory
from tarifaro.pricing.zones import IndirectTax, Zone
from tarifaro.tariffs.models import RateCode, RegulatedRate

REDUCED_TAX_MAX_POWER_KW = 10
SOCIAL_DISCOUNT_CODES: dict[str, RateCode] = {
    DiscountCategory.VULNERABLE: RateCode.SOCIAL_DISCOUNT_VULNERABLE,
    DiscountCategory.SEVERELY_VULNERABLE: RateCode.SOCIAL_DISCOUNT_SEVERELY_VULNERABLE,
}
TUR_CODES = {
    GasBand.RL1: (RateCode.TUR_RL1_FIXED, RateCode.TUR_RL1_ENERGY),
    GasBand.RL2: (RateCode.TUR_RL2_FIXED, RateCode.TUR_RL2_ENERGY),
    GasBand.RL3: (RateCode.TUR_RL3_FIXED, RateCode.TUR_RL3_ENERGY),
}


@dataclass(frozen=True)
class DatedValue:
    value: float
    valid_to: date | None


def load_rates(today: date) -> dict[str, DatedValue]:
    """Read the latest value of each rate. A value past its `valid_to` still holds."""
    rows = (
        RegulatedRate.objects.filter(valid_from__lte=today)
        .order_by("code", "-valid_from")
        .distinct("code")
        .values_list("code", "value", "valid_to")
    )
    return {code: DatedValue(float(value), valid_to) for code, value, valid_to in rows}


class RateTable:
    """Serves one calculation. `expired_on` is the earliest past `valid_to` that it has read."""

    def __init__(self, rates: Mapping[str, DatedValue], today: date) -> None:
        self.rates = rates
        self.today = today
        self.expired_on: date | None = None

    def get_value(self, code: RateCode) -> float:
        if code not in self.rates:
            raise UnavailableError("rate_missing", f"No {code} is in force on {self.today}.")
        rate = self.rates[code]
        if rate.valid_to and rate.valid_to < (self.expired_on or self.today):
            self.expired_on = rate.valid_to
        return rate.value

    def get_values(self, *codes: RateCode) -> tuple[float, ...]:
        return tuple(map(self.get_value, codes))


def get_electricity_rates(table: RateTable, zone: Zone, power_kw: float) -> ElectricityRates:
    supply_code, services_code = get_indirect_tax_codes(zone.indirect_tax, power_kw)
    return ElectricityRates(
        taxes=Taxes(
            indirect_tax=zone.indirect_tax,
            supply_rate=table.get_value(supply_code),
            services_rate=table.get_value(services_code),
            excise=ElectricityTax(
                rate=table.get_value(RateCode.ELECTRICITY_TAX),
                minimum_eur_per_kwh=table.get_value(RateCode.ELECTRICITY_TAX_MINIMUM),
            ),
        ),
        social_financing_eur_per_year=table.get_value(RateCode.SOCIAL_FINANCING),
        meter_rental_eur_per_month=table.get_value(RateCode.METER_RENTAL),
        energy_tolls_eur_per_kwh=table.get_values(
            RateCode.ENERGY_TOLL_P1, RateCode.ENERGY_TOLL_P2, RateCode.ENERGY_TOLL_P3
        ),
        power_tolls_eur_per_kw_year=table.get_values(
            RateCode.POWER_TOLL_P1, RateCode.POWER_TOLL_P2
        ),
        pvpc_margin_eur_per_kw_year=table.get_value(RateCode.PVPC_MARGIN),
        index=IndexRates(
            system_costs_eur_per_kwh=table.get_value(RateCode.SYSTEM_COSTS),
            loss_rates=table.get_values(RateCode.LOSS_P1, RateCode.LOSS_P2, RateCode.LOSS_P3),
            efficiency_fund_eur_per_kwh=table.get_value(RateCode.EFFICIENCY_FUND),
            municipal_tax_rate=table.get_value(RateCode.MUNICIPAL_TAX),
        ),
    )


def get_power_fees(table: RateTable) -> PowerFees:
    return PowerFees(
        extension_eur_per_kw=table.get_value(RateCode.POWER_EXTENSION_FEE),
        access_eur_per_kw=table.get_value(RateCode.POWER_ACCESS_FEE),
        connection_eur=table.get_value(RateCode.POWER_CONNECTION_FEE),
        verification_eur=table.get_value(RateCode.POWER_VERIFICATION_FEE),
    )


def get_gas_rates(table: RateTable, band: GasBand) -> GasRates:
    vat_rate = table.get_value(RateCode.GAS_VAT)
    excise = HydrocarbonTax(table.get_value(RateCode.HYDROCARBON_TAX))
    tur_fixed, tur_energy = table.get_values(*TUR_CODES[band])
    return GasRates(
        taxes=Taxes(IndirectTax.VAT, vat_rate, vat_rate, excise),
        meter_rental_eur_per_month=table.get_value(RateCode.GAS_METER_RENTAL),
        tur_fixed_eur_per_month=tur_fixed,
        tur_energy_eur_per_kwh=tur_energy,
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
