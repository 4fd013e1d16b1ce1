"""The one bill calculation. Values broadcast to (offer, billing month); a bill is the 1x1 case."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from tarifaro.pricing.arrays import FloatArray, Values
from tarifaro.pricing.lines import Line, LineCode, Unit, sum_lines
from tarifaro.pricing.zones import IndirectTax


@dataclass(frozen=True)
class Taxes:
    indirect_tax: IndirectTax
    supply_rate: float
    services_rate: float
    electricity_tax_rate: float
    electricity_tax_minimum_eur_per_kwh: float


@dataclass(frozen=True, kw_only=True)
class BillInput:
    taxes: Taxes
    import_kwh: Values
    fixed_term: Sequence[Line]
    energy: Sequence[Line]
    # Charged per kWh like `energy`, but outside the base of `energy_discount_rates`.
    surcharges: Sequence[Line] = ()
    energy_discount_rates: Sequence[Values] = ()
    surplus: Sequence[Line] = ()
    social_financing: Sequence[Line] = ()
    services: Sequence[Line] = ()


@dataclass(frozen=True)
class Bill:
    lines: Sequence[Line]
    total_eur: FloatArray
    # The parts of the total that follow import and export, with their taxes. Both are positive.
    energy_eur: FloatArray
    surplus_eur: FloatArray


def calculate_bill(bill_input: BillInput) -> Bill:
    taxes = bill_input.taxes
    energy = [*bill_input.energy, *bill_input.surcharges, *calculate_discounts(bill_input)]
    surplus = [*bill_input.surplus, calculate_surplus_above_cap(bill_input, sum_lines(energy))]
    taxable = [*energy, *bill_input.fixed_term, *surplus, *bill_input.social_financing]
    supply = [*taxable, calculate_electricity_tax(bill_input, sum_lines(taxable))]
    indirect_taxes = calculate_indirect_taxes(
        taxes, sum_lines(supply), sum_lines(bill_input.services)
    )
    lines = [*supply, *bill_input.services, *indirect_taxes]

    tax_multiplier = (1 + taxes.electricity_tax_rate) * (1 + taxes.supply_rate)
    return Bill(
        lines=lines,
        total_eur=sum_lines(lines),
        energy_eur=sum_lines(energy) * tax_multiplier,
        surplus_eur=-sum_lines(surplus) * tax_multiplier,
    )


def calculate_discounts(bill_input: BillInput) -> list[Line]:
    # Each rate applies to the undiscounted amount: rates do not compound.
    energy_eur = sum_lines(bill_input.energy)
    return [
        Line(LineCode.ENERGY_DISCOUNT, energy_eur, Unit.EUR, -rate)
        for rate in bill_input.energy_discount_rates
    ]


def calculate_surplus_above_cap(bill_input: BillInput, energy_eur: FloatArray) -> Line:
    """Charge back the credit above the bill's energy cost (RD 244/2019, article 14)."""
    credit_eur = -sum_lines(bill_input.surplus)
    cap_eur = np.maximum(energy_eur, 0)
    return Line(LineCode.SURPLUS_ABOVE_CAP, np.maximum(credit_eur - cap_eur, 0))


def calculate_electricity_tax(bill_input: BillInput, base_eur: FloatArray) -> Line:
    taxes = bill_input.taxes
    minimum_eur = taxes.electricity_tax_minimum_eur_per_kwh * bill_input.import_kwh
    return Line(
        LineCode.ELECTRICITY_TAX, np.maximum(taxes.electricity_tax_rate * base_eur, minimum_eur)
    )


def calculate_indirect_taxes(
    taxes: Taxes, supply_eur: FloatArray, services_eur: FloatArray
) -> list[Line]:
    code = LineCode(taxes.indirect_tax)
    # Bases that share a rate are added before rounding.
    if taxes.supply_rate == taxes.services_rate:
        return [Line(code, supply_eur + services_eur, Unit.EUR, taxes.supply_rate)]
    return [
        Line(code, supply_eur, Unit.EUR, taxes.supply_rate),
        Line(code, services_eur, Unit.EUR, taxes.services_rate),
    ]
