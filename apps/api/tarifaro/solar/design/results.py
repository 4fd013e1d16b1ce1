"""What a simulation returns. Energies and amounts are annual, and amounts include taxes."""

from dataclasses import dataclass

from tarifaro.comparisons.models import MissingData
from tarifaro.comparisons.results import RankedOffer


@dataclass(frozen=True)
class SolarMonth:
    """`month` 1 is January. `covered_kwh` is the consumption that is no longer bought."""

    month: int
    production_kwh: float
    consumption_kwh: float
    covered_kwh: float


@dataclass(frozen=True)
class SolarEnergy:
    """Self-consumption is a share of the production, and coverage of the consumption."""

    production_kwh: float
    surplus_kwh: float
    self_consumption_percent: int | None
    coverage_percent: int
    months: list[SolarMonth]


@dataclass(frozen=True)
class SolarSaving:
    """`offer` is priced with the installation, and `baseline_eur` without it."""

    offer: RankedOffer
    baseline_eur: float
    saving_eur: float
    # The part of saving_eur that is due to the battery. None without a battery.
    battery_saving_eur: float | None
    # None if the installation does not pay back within its lifetime.
    payback_years: float | None


@dataclass(frozen=True)
class SolarEstimate:
    """The baseline of `best_offer` is today's best offer, so a switch is not credited to panels."""

    energy: SolarEnergy
    cost_eur: float
    lifetime_years: int
    current_tariff: SolarSaving | None
    best_offer: SolarSaving | None
    # Hours estimated from a bill are smooth, which overstates self-consumption.
    is_best_case: bool
    is_partial: bool
    already_exports: bool


@dataclass(frozen=True)
class SolarSimulation:
    """`missing_data` says why `estimate`, or only its `current_tariff`, is null."""

    missing_data: MissingData | None
    estimate: SolarEstimate | None = None


@dataclass(frozen=True)
class SolarDesignSummary:
    """The saving is that on the current tariff or, if it is unknown, on the best offer."""

    production_kwh: float
    baseline_eur: float | None
    saving_eur: float | None
    payback_years: float | None
    is_best_case: bool
