from collections.abc import Sequence
from dataclasses import dataclass

from tarifaro.pricing.bill import BillInput, Taxes, calculate_bill
from tarifaro.pricing.energy import build_energy_lines
from tarifaro.pricing.forecast import Forecast
from tarifaro.pricing.lines import Line, LineCode, Unit
from tarifaro.pricing.money import DAYS_PER_YEAR, convert_monthly_to_daily
from tarifaro.pricing.offers import Offer, build_column
from tarifaro.pricing.usage import Usage


@dataclass(frozen=True)
class ElectricityRates:
    taxes: Taxes
    social_financing_eur_per_year: float
    meter_rental_eur_per_month: float


@dataclass(frozen=True)
class ElectricityScenario:
    """Everything but the offer that determines a home's electricity bills."""

    usage: Usage
    power_p1_kw: float
    power_p2_kw: float
    rates: ElectricityRates

    def price_offers(self, offers: Sequence[Offer]) -> Forecast:
        usage = self.usage
        import_kwh = usage.sum_by_month(usage.import_kwh)
        export_kwh = usage.sum_by_month(usage.export_kwh)
        surcharge_price = build_column(offer.surcharge_price for offer in offers)
        discount_rate = build_column(offer.energy_discount_percent / 100 for offer in offers)
        surplus_price = build_column(offer.surplus_price or 0.0 for offer in offers)
        financing_price = self.rates.social_financing_eur_per_year / DAYS_PER_YEAR
        bill_input = BillInput(
            taxes=self.rates.taxes,
            import_kwh=import_kwh,
            fixed_term=self.build_power_lines(offers),
            energy=build_energy_lines(offers, usage),
            surcharges=[Line(LineCode.SURCHARGE, import_kwh, Unit.KWH, surcharge_price)],
            energy_discount_rates=[discount_rate],
            surplus=[Line(LineCode.SURPLUS, export_kwh, Unit.KWH, -surplus_price)],
            social_financing=[
                Line(LineCode.SOCIAL_FINANCING, usage.billed_days, Unit.DAY, financing_price)
            ],
            services=self.build_service_lines(offers),
        )
        return Forecast(calculate_bill(bill_input), usage.annual_scale)

    def build_power_lines(self, offers: Sequence[Offer]) -> list[Line]:
        days = self.usage.billed_days
        price_p1 = build_column(offer.power_price_p1 for offer in offers)
        price_p2 = build_column(offer.power_price_p2 for offer in offers)
        return [
            Line(LineCode.POWER_P1, self.power_p1_kw * days, Unit.KW_DAY, price_p1),
            Line(LineCode.POWER_P2, self.power_p2_kw * days, Unit.KW_DAY, price_p2),
        ]

    def build_service_lines(self, offers: Sequence[Offer]) -> list[Line]:
        days = self.usage.billed_days
        rental = self.rates.meter_rental_eur_per_month
        fee = build_column(offer.fixed_monthly_eur for offer in offers)
        return [
            Line(LineCode.METER_RENTAL, days, Unit.DAY, convert_monthly_to_daily(rental)),
            Line(LineCode.SUPPLIER_FEE, days, Unit.DAY, convert_monthly_to_daily(fee)),
        ]
