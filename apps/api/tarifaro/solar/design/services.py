from dataclasses import asdict
from typing import Any

from tarifaro.core.errors import ConflictError
from tarifaro.solar.design.installation import Installation
from tarifaro.solar.design.results import SolarDesignSummary, SolarEstimate
from tarifaro.solar.design.simulation import simulate_installation
from tarifaro.solar.models import SolarDesign
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot

MAX_DESIGN_COUNT = 20


def create_design(supply: Supply, values: dict[str, Any], prices: PriceSnapshot) -> SolarDesign:
    if supply.solar_designs.count() >= MAX_DESIGN_COUNT:
        message = f"A supply can have at most {MAX_DESIGN_COUNT} designs."
        raise ConflictError("solar_design_limit", message, max_count=MAX_DESIGN_COUNT)
    return save_design(SolarDesign(supply=supply), values, prices)


def save_design(design: SolarDesign, values: dict[str, Any], prices: PriceSnapshot) -> SolarDesign:
    simulation = simulate_installation(design.supply, build_installation(values), prices)
    if simulation.estimate is None:
        raise ConflictError("consumption_missing", f"The supply lacks {simulation.missing_data}.")
    for field_name, value in values.items():
        setattr(design, field_name, value)
    design.results = asdict(summarize_estimate(simulation.estimate))
    design.calculated_at = prices.now
    design.save()
    return design


def build_installation(values: dict[str, Any]) -> Installation:
    return Installation(
        kwp=float(values["kwp"]),
        tilt=values["tilt"],
        azimuth=values["azimuth"],
        battery_kwh=float(values["battery_kwh"]),
        quoted_cost_eur=None if values["cost_eur"] is None else float(values["cost_eur"]),
    )


def summarize_estimate(estimate: SolarEstimate) -> SolarDesignSummary:
    saving = estimate.current_tariff or estimate.best_offer
    return SolarDesignSummary(
        production_kwh=estimate.energy.production_kwh,
        baseline_eur=saving.baseline_eur if saving else None,
        saving_eur=saving.saving_eur if saving else None,
        payback_years=saving.payback_years if saving else None,
        is_best_case=estimate.is_best_case,
    )
