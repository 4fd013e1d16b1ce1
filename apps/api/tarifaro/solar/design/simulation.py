from tarifaro.comparisons.current_cost import CurrentCost, calculate_current_cost
from tarifaro.comparisons.household import Household, load_electricity_household
from tarifaro.comparisons.models import MissingData
from tarifaro.pricing.electricity import ElectricityScenario
from tarifaro.solar.design.energy import apply_installation, summarize_energy
from tarifaro.solar.design.full_year import extend_to_full_year
from tarifaro.solar.design.installation import LIFETIME_YEARS, Installation
from tarifaro.solar.design.results import SolarEstimate, SolarSimulation
from tarifaro.solar.design.savings import SavingCalculator
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.price_snapshot import PriceSnapshot

# Above this share of hours estimated from bills, the result is a best case.
MAX_ESTIMATED_SHARE = 0.1


def simulate_installation(
    supply: Supply, installation: Installation, prices: PriceSnapshot
) -> SolarSimulation:
    household = load_electricity_household(supply, prices)
    if household is None:
        return SolarSimulation(MissingData.CONSUMPTION)
    if household.scenario.usage.is_partial:
        household = extend_to_full_year(household)
    current = calculate_current_cost(household)
    if current.missing_data == MissingData.EXPORT_READINGS:
        return SolarSimulation(current.missing_data)
    return SolarSimulation(current.missing_data, build_estimate(household, current, installation))


def build_estimate(
    household: Household[ElectricityScenario], current: CurrentCost, installation: Installation
) -> SolarEstimate:
    # pvlib takes seconds to import, which would delay the start of every process.
    from tarifaro.solar.design.production import calculate_production_kwh

    usage, window = household.scenario.usage, household.window
    assert window is not None
    province = household.supply.postcode[:2]
    production_kwh = calculate_production_kwh(installation, province, usage.hour_starts)
    installed_usage = apply_installation(usage, production_kwh, installation.battery_kwh)
    panels_only_usage = None
    if installation.battery_kwh:
        panels_only_usage = apply_installation(usage, production_kwh, battery_kwh=0)
    savings = SavingCalculator(household, current, installation, installed_usage, panels_only_usage)
    return SolarEstimate(
        energy=summarize_energy(usage, installed_usage, production_kwh),
        cost_eur=installation.cost_eur,
        lifetime_years=LIFETIME_YEARS,
        current_tariff=savings.calculate_on_current_tariff(),
        best_offer=savings.calculate_on_best_offer(),
        is_best_case=window.estimated_hour_count > MAX_ESTIMATED_SHARE * window.hour_count,
        is_partial=window.is_partial,
        already_exports=household.scenario.has_export,
    )
