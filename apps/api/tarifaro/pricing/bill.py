"""The one bill calculation. Values broadcast to (offer, billing month); a bill is the 1x1 case."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from tarifaro.pricing.arrays import FloatArray, IntArray, Values
from tarifaro.pricing.lines import Line, LineCode, Unit, sum_lines
from tarifaro.pricing.money import round_to_cents
from tarifaro.pricing.rates import HydrocarbonTax, Taxes


@dataclass(frozen=True)
class SocialDiscountTerms:
    rate: Values
    # The share of the bill's energy that is within the kWh limit.
    energy_share: Values


@dataclass(frozen=True)
class VirtualBattery:
    # The share of the credit above the cap that is stored.
    share: FloatArray
    # Billing month indexes in the order in which the contract would bill them.
    month_order: IntArray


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
    surplus_cap_reduction_eur: Values = 0.0
    social_financing: Sequence[Line] = ()
    social_discount: SocialDiscountTerms | None = None
    services: Sequence[Line] = ()
    virtual_battery: VirtualBattery | None = None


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
    energy_eur = sum_lines(energy)
    above_cap = calculate_surplus_above_cap(bill_input, energy_eur)
    surplus = [*bill_input.surplus, above_cap]
    credit_eur = -sum_lines(surplus)
    taxable = [
        *energy,
        *bill_input.fixed_term,
        *surplus,
        *bill_input.social_financing,
        *calculate_social_discount(bill_input, energy_eur - credit_eur),
    ]
    supply = [*taxable, calculate_excise(bill_input, sum_lines(taxable))]
    services = bill_input.services
    indirect_taxes = calculate_indirect_taxes(taxes, sum_lines(supply), sum_lines(services))
    charges = [*supply, *services, *indirect_taxes]
    battery = calculate_battery_payments(bill_input, sum_lines(charges), above_cap.amount_eur)

    energy_multiplier = calculate_energy_multiplier(bill_input)
    return Bill(
        lines=[*charges, *battery],
        total_eur=sum_lines([*charges, *battery]),
        energy_eur=energy_eur * energy_multiplier,
        surplus_eur=credit_eur * energy_multiplier - sum_lines(battery),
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
    cap_eur = np.maximum(energy_eur - round_to_cents(bill_input.surplus_cap_reduction_eur), 0)
    return Line(LineCode.SURPLUS_ABOVE_CAP, np.maximum(credit_eur - cap_eur, 0))


def calculate_social_discount(bill_input: BillInput, net_energy_eur: FloatArray) -> list[Line]:
    terms = bill_input.social_discount
    if terms is None:
        return []
    fixed_eur = sum_lines([*bill_input.fixed_term, *bill_input.social_financing])
    base_eur = fixed_eur + net_energy_eur * terms.energy_share
    return [Line(LineCode.SOCIAL_DISCOUNT, base_eur, Unit.EUR, -terms.rate)]


def calculate_excise(bill_input: BillInput, base_eur: FloatArray) -> Line:
    excise, import_kwh = bill_input.taxes.excise, bill_input.import_kwh
    if isinstance(excise, HydrocarbonTax):
        return Line(LineCode.HYDROCARBON_TAX, import_kwh, Unit.KWH, excise.eur_per_kwh)
    tax_eur = np.maximum(excise.rate * base_eur, excise.minimum_eur_per_kwh * import_kwh)
    return Line(LineCode.ELECTRICITY_TAX, tax_eur)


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


def calculate_battery_payments(
    bill_input: BillInput, due_eur: FloatArray, above_cap_eur: FloatArray
) -> list[Line]:
    """Pay each bill, after taxes, from the balance that earlier bills stored."""
    battery = bill_input.virtual_battery
    if battery is None:
        return []
    stored_eur = round_to_cents(above_cap_eur * battery.share)
    paid_eur = np.zeros_like(due_eur)
    balance_eur = np.zeros(len(due_eur))
    for month_index in battery.month_order:
        paid_eur[:, month_index] = np.clip(due_eur[:, month_index], 0, balance_eur)
        balance_eur += stored_eur[:, month_index] - paid_eur[:, month_index]
    return [Line(LineCode.VIRTUAL_BATTERY, -paid_eur)]


def calculate_energy_multiplier(bill_input: BillInput) -> Values:
    """Return what one euro of energy adds to the total."""
    taxes, terms = bill_input.taxes, bill_input.social_discount
    excise_rate = 0 if isinstance(taxes.excise, HydrocarbonTax) else taxes.excise.rate
    discount_rate = terms.rate * terms.energy_share if terms else 0
    return (1 - discount_rate) * (1 + excise_rate) * (1 + taxes.supply_rate)
