from dataclasses import dataclass

# Assumed turnkey prices with VAT, for a user who has no quote.
BASE_COST_EUR = 1500
COST_EUR_PER_KWP = 1000
COST_EUR_PER_BATTERY_KWH = 550
LIFETIME_YEARS = 25


@dataclass(frozen=True)
class Installation:
    """`tilt` is in degrees from horizontal, and `azimuth` clockwise from north: 180 is south."""

    kwp: float
    tilt: float
    azimuth: float
    battery_kwh: float
    quoted_cost_eur: float | None

    @property
    def cost_eur(self) -> float:
        if self.quoted_cost_eur is not None:
            return self.quoted_cost_eur
        panels_eur = BASE_COST_EUR + COST_EUR_PER_KWP * self.kwp if self.kwp else 0
        return round(panels_eur + COST_EUR_PER_BATTERY_KWH * self.battery_kwh, 2)

    def calculate_payback_years(self, annual_saving_eur: float) -> float | None:
        """Return None if the savings of LIFETIME_YEARS do not cover the cost."""
        if annual_saving_eur <= 0 or self.cost_eur > annual_saving_eur * LIFETIME_YEARS:
            return None
        return round(self.cost_eur / annual_saving_eur, 1)
