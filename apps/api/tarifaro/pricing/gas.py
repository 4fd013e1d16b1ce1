from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Self

import numpy as np

from tarifaro.pricing.bill import BillInput, calculate_bill
from tarifaro.pricing.forecast import Forecast
from tarifaro.pricing.lines import Line, LineCode, Unit
from tarifaro.pricing.money import DAYS_PER_YEAR, MONTHS_PER_YEAR, convert_monthly_to_daily
from tarifaro.pricing.offers import Offer, TariffType, blend_energy_prices, build_column
from tarifaro.pricing.rates import GasRates


class GasBand(StrEnum):
    RL1 = "rl1"
    RL2 = "rl2"
    RL3 = "rl3"


# Households end where the regulated tariff does.
MAX_ANNUAL_GAS_KWH = 50_000
BAND_LIMITS_KWH = {GasBand.RL1: 5_000, GasBand.RL2: 15_000, GasBand.RL3: MAX_ANNUAL_GAS_KWH}


def get_gas_band(annual_kwh: float) -> GasBand:
    """`annual_kwh` must not exceed MAX_ANNUAL_GAS_KWH."""
    return next(band for band, limit_kwh in BAND_LIMITS_KWH.items() if annual_kwh <= limit_kwh)


@dataclass(frozen=True)
class GasScenario:
    """A year of gas as one bill. It has the interface of ElectricityScenario, and no hours."""

    annual_kwh: float
    rates: GasRates

    @property
    def has_export(self) -> bool:
        return False

    def follows_market(self, offer: Offer) -> bool:
        return False

    def can_price(self, offer: Offer) -> bool:
        return True

    def shift_to_recent_level(self) -> Self:
        return self

    def price_offers(self, offers: Sequence[Offer]) -> Forecast:
        rates, kwh = self.rates, self.annual_kwh
        is_tur = build_column(offer.type == TariffType.REGULATED for offer in offers)
        intro_month_count = build_column(offer.first_year_intro_month_count for offer in offers)
        energy_price = np.where(
            is_tur,
            rates.tur_energy_eur_per_kwh,
            blend_energy_prices(offers, intro_month_count / MONTHS_PER_YEAR)[0],
        )
        fixed_price = np.where(
            is_tur,
            convert_monthly_to_daily(rates.tur_fixed_eur_per_month),
            build_column(offer.daily_fee_eur for offer in offers),
        )
        surcharge_price = build_column(offer.surcharge_price for offer in offers)
        discount_rate = build_column(offer.energy_discount_percent / 100 for offer in offers)
        rental = convert_monthly_to_daily(rates.meter_rental_eur_per_month)
        bill_input = BillInput(
            taxes=rates.taxes,
            import_kwh=kwh,
            fixed_term=[Line(LineCode.GAS_FIXED_TERM, DAYS_PER_YEAR, Unit.DAY, fixed_price)],
            energy=[Line(LineCode.ENERGY, kwh, Unit.KWH, energy_price)],
            surcharges=[Line(LineCode.SURCHARGE, kwh, Unit.KWH, surcharge_price)],
            energy_discount_rates=[discount_rate],
            services=[Line(LineCode.METER_RENTAL, DAYS_PER_YEAR, Unit.DAY, rental)],
        )
        return Forecast(calculate_bill(bill_input), annual_scale=1.0)
