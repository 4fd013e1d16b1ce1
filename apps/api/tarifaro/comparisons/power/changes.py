"""What moving to other contracted powers saves and costs, on the supply's current tariff."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np

from tarifaro.comparisons.current_cost import CurrentCost, calculate_current_cost
from tarifaro.comparisons.household import load_electricity_household
from tarifaro.comparisons.models import MissingData
from tarifaro.pricing.arrays import FloatArray
from tarifaro.pricing.money import MONTHS_PER_YEAR, round_to_cents
from tarifaro.pricing.power_change import add_service_tax, calculate_change_fees, price_powers
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot
from tarifaro.tariffs.rates import REDUCED_TAX_MAX_POWER_KW, get_electricity_rates, get_power_fees


@dataclass(frozen=True)
class PowerChange:
    """Amounts include taxes. A negative saving is an extra cost, and None is unknown."""

    annual_saving_eur: float | None
    fee_eur: float
    payback_month_count: int | None


class PowerChangePricer:
    def __init__(self, supply: Supply, prices: PriceSnapshot) -> None:
        assert supply.power_p1_kw is not None
        assert supply.power_p2_kw is not None
        self.zone = supply.zone
        self.contracted_kw = (float(supply.power_p1_kw), float(supply.power_p2_kw))
        self.rate_table = prices.create_rate_table()
        self.fees = get_power_fees(self.rate_table)
        self.taxes = get_electricity_rates(
            self.rate_table, self.zone, max(self.contracted_kw)
        ).taxes
        self.household = load_electricity_household(supply, prices)
        self.current = (
            calculate_current_cost(self.household)
            if self.household
            else CurrentCost(None, MissingData.CONSUMPTION)
        )

    @property
    def verification_fee_eur(self) -> float:
        return float(add_service_tax(self.fees.verification_eur, self.taxes))

    def price_changes(self, power_pairs: Sequence[tuple[float, float]]) -> list[PowerChange]:
        powers_kw = np.array(power_pairs, dtype=np.float64)
        fees_eur = calculate_change_fees(self.contracted_kw, powers_kw, self.fees, self.taxes)
        savings_eur = self.calculate_savings(powers_kw)
        return [
            PowerChange(saving_eur, fee_eur, count_payback_months(saving_eur, fee_eur))
            for saving_eur, fee_eur in zip(savings_eur, fees_eur.tolist(), strict=True)
        ]

    def calculate_savings(self, powers_kw: FloatArray) -> Sequence[float | None]:
        offer, current_eur = self.current.offer, self.current.annual_eur
        if self.household is None or offer is None or current_eur is None:
            return [None] * len(powers_kw)
        annual_eur = np.empty(len(powers_kw))
        # The indirect tax rate depends on the contracted power.
        has_reduced_tax = powers_kw.max(axis=1) <= REDUCED_TAX_MAX_POWER_KW
        for in_band in (has_reduced_tax, ~has_reduced_tax):
            if in_band.any():
                rates = get_electricity_rates(self.rate_table, self.zone, powers_kw[in_band].max())
                scenario = replace(self.household.scenario, rates=rates)
                annual_eur[in_band] = price_powers(scenario, offer, powers_kw[in_band])
        return round_to_cents(current_eur - annual_eur).tolist()


def count_payback_months(annual_saving_eur: float | None, fee_eur: float) -> int | None:
    if annual_saving_eur is None or annual_saving_eur <= 0:
        return None
    return math.ceil(fee_eur * MONTHS_PER_YEAR / annual_saving_eur)
