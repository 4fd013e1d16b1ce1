"""Prices a change of contracted power. `powers_kw` has one (P1, P2) row per candidate."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np

from tarifaro.pricing.arrays import FloatArray, Values
from tarifaro.pricing.electricity import ElectricityScenario
from tarifaro.pricing.lines import Line, LineCode
from tarifaro.pricing.money import round_to_cents
from tarifaro.pricing.offers import Offer
from tarifaro.pricing.rates import PowerFees, Taxes


@dataclass(frozen=True, kw_only=True)
class PowerSweep(ElectricityScenario):
    """Bills one offer with a row per candidate power, where a comparison has a row per offer."""

    powers_kw: FloatArray

    def build_power_lines(self, offers: Sequence[Offer]) -> list[Line]:
        ratios = self.powers_kw / (self.power_p1_kw, self.power_p2_kw)
        ratio_p1, ratio_p2 = np.hsplit(ratios, 2)
        lines = []
        for line in super().build_power_lines(offers):
            ratio = ratio_p2 if line.code == LineCode.POWER_P2 else ratio_p1
            lines.append(replace(line, quantity=line.quantity * ratio))
        return lines


def price_powers(scenario: ElectricityScenario, offer: Offer, powers_kw: FloatArray) -> FloatArray:
    """Return the annual cost of `offer` at each candidate power."""
    return PowerSweep(**vars(scenario), powers_kw=powers_kw).price_offers([offer]).annual_eur


def calculate_change_fees(
    contracted_kw: tuple[float, float], powers_kw: FloatArray, fees: PowerFees, taxes: Taxes
) -> FloatArray:
    """Return the one-off cost, with tax. Added kW count once, on the higher of the two periods."""
    added_kw = np.maximum(powers_kw.max(axis=1) - max(contracted_kw), 0)
    is_changed = (powers_kw != contracted_kw).any(axis=1)
    net_eur = (
        round_to_cents(added_kw * fees.extension_eur_per_kw)
        + round_to_cents(added_kw * fees.access_eur_per_kw)
        + round_to_cents(is_changed * fees.connection_eur)
    )
    return add_service_tax(net_eur, taxes)


def add_service_tax(net_eur: Values, taxes: Taxes) -> FloatArray:
    return round_to_cents(round_to_cents(net_eur) * (1 + taxes.services_rate))
