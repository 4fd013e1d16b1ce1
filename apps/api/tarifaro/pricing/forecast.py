from dataclasses import dataclass
from functools import cached_property

import numpy as np

from tarifaro.pricing.arrays import FloatArray, Values
from tarifaro.pricing.bill import Bill
from tarifaro.pricing.lines import Line, LineCode, Unit
from tarifaro.pricing.money import round_to_cents


@dataclass(frozen=True)
class LineTotal:
    """One line of one offer, added over the billing months. `unit_price` is the weighted mean."""

    code: LineCode
    quantity: float
    unit: Unit | None
    unit_price: float
    amount_eur: float


@dataclass(frozen=True)
class Forecast:
    """The monthly bills of several offers. Each `*_eur` array has one annual amount per offer."""

    bill: Bill
    annual_scale: float

    @cached_property
    def annual_eur(self) -> FloatArray:
        return self.annualize_amount(self.bill.total_eur)

    @cached_property
    def energy_eur(self) -> FloatArray:
        return self.annualize_amount(self.bill.energy_eur)

    @cached_property
    def surplus_eur(self) -> FloatArray:
        return self.annualize_amount(self.bill.surplus_eur)

    @cached_property
    def fixed_eur(self) -> FloatArray:
        return round_to_cents(self.annual_eur - self.energy_eur + self.surplus_eur)

    def annualize_amount(self, monthly_eur: Values) -> FloatArray:
        return round_to_cents(self.broadcast_values(monthly_eur).sum(axis=1) * self.annual_scale)

    def list_line_totals(self, offer_index: int) -> list[LineTotal]:
        """List the lines that add up to the offer's cost over the billed days."""
        totals = (self.sum_line(line, offer_index) for line in self.bill.lines)
        # Free hours are listed although they cost nothing.
        return [
            total
            for total in totals
            if total.amount_eur or (total.code == LineCode.ENERGY_SPECIAL and total.quantity)
        ]

    def sum_line(self, line: Line, offer_index: int) -> LineTotal:
        def sum_months(values: Values) -> float:
            return float(self.broadcast_values(values)[offer_index].sum())

        quantity = sum_months(line.quantity)
        unrounded_eur = sum_months(line.quantity * line.unit_price)
        return LineTotal(
            code=line.code,
            quantity=round(quantity, 3),
            unit=line.unit,
            unit_price=round(unrounded_eur / quantity, 6) if quantity else 0.0,
            amount_eur=float(round_to_cents(sum_months(line.amount_eur))),
        )

    def broadcast_values(self, values: Values) -> FloatArray:
        return np.broadcast_to(values, self.bill.total_eur.shape)
