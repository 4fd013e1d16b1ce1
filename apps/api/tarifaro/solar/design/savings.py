"""Prices a home with and without an installation, through the ranking that Compare uses."""

from collections.abc import Callable
from dataclasses import dataclass, replace

from tarifaro.comparisons.current_cost import CurrentCost
from tarifaro.comparisons.eligibility import list_eligible_offers
from tarifaro.comparisons.household import Household
from tarifaro.comparisons.ranking import rank_offers
from tarifaro.comparisons.results import RankedOffer
from tarifaro.pricing.electricity import ElectricityScenario
from tarifaro.pricing.usage import Usage
from tarifaro.solar.design.installation import Installation
from tarifaro.solar.design.results import SolarSaving
from tarifaro.tariffs.selectors import TariffOffer

OfferSelector = Callable[[Household[ElectricityScenario]], list[TariffOffer]]


@dataclass(frozen=True)
class SavingCalculator:
    household: Household[ElectricityScenario]
    current: CurrentCost
    installation: Installation
    installed_usage: Usage
    # None if the installation has no battery.
    panels_only_usage: Usage | None

    def calculate_on_current_tariff(self) -> SolarSaving | None:
        """A tariff without a known surplus price is credited nothing for the surplus."""
        offer = self.current.offer
        if offer is None or self.current.missing_data:
            return None
        return self.calculate_saving(lambda household: [offer])

    def calculate_on_best_offer(self) -> SolarSaving | None:
        return self.calculate_saving(
            lambda household: list_eligible_offers(household, self.current.offer)
        )

    def calculate_saving(self, select_offers: OfferSelector) -> SolarSaving | None:
        before = self.find_cheapest_offer(self.household.scenario.usage, select_offers)
        after = self.find_cheapest_offer(self.installed_usage, select_offers)
        if before is None or after is None:
            return None
        saving_eur = round(before.annual_eur - after.annual_eur, 2)
        return SolarSaving(
            offer=after,
            baseline_eur=before.annual_eur,
            saving_eur=saving_eur,
            battery_saving_eur=self.calculate_battery_saving(after, select_offers),
            payback_years=self.installation.calculate_payback_years(saving_eur),
        )

    def calculate_battery_saving(
        self, with_battery: RankedOffer, select_offers: OfferSelector
    ) -> float | None:
        if self.panels_only_usage is None:
            return None
        panels_only = self.find_cheapest_offer(self.panels_only_usage, select_offers)
        return round(panels_only.annual_eur - with_battery.annual_eur, 2) if panels_only else None

    def find_cheapest_offer(self, usage: Usage, select_offers: OfferSelector) -> RankedOffer | None:
        household = replace(self.household, scenario=replace(self.household.scenario, usage=usage))
        return next(iter(rank_offers(select_offers(household), household, self.current)), None)
