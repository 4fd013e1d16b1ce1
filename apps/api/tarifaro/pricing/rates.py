"""The regulated values that pricing needs. Tuples are indexed by period."""

from dataclasses import dataclass

from tarifaro.pricing.zones import IndirectTax


@dataclass(frozen=True)
class ElectricityTax:
    rate: float
    minimum_eur_per_kwh: float


@dataclass(frozen=True)
class HydrocarbonTax:
    eur_per_kwh: float


@dataclass(frozen=True)
class Taxes:
    indirect_tax: IndirectTax
    supply_rate: float
    services_rate: float
    excise: ElectricityTax | HydrocarbonTax


@dataclass(frozen=True)
class IndexRates:
    """What an indexed offer adds to the wholesale price, besides tolls and its margin."""

    system_costs_eur_per_kwh: float
    loss_rates: tuple[float, ...]
    efficiency_fund_eur_per_kwh: float
    municipal_tax_rate: float


@dataclass(frozen=True)
class ElectricityRates:
    taxes: Taxes
    social_financing_eur_per_year: float
    meter_rental_eur_per_month: float
    # Tolls include the regulated charges.
    energy_tolls_eur_per_kwh: tuple[float, ...]
    power_tolls_eur_per_kw_year: tuple[float, ...]
    pvpc_margin_eur_per_kw_year: float
    index: IndexRates


@dataclass(frozen=True)
class GasRates:
    taxes: Taxes
    meter_rental_eur_per_month: float
    tur_fixed_eur_per_month: float
    tur_energy_eur_per_kwh: float


@dataclass(frozen=True)
class PowerFees:
    """What the distributor charges for a change of contracted power, before taxes."""

    extension_eur_per_kw: float
    access_eur_per_kw: float
    connection_eur: float
    # Due on an increase only if the contract is over 20 years old.
    verification_eur: float
