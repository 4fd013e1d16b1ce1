from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Self

import numpy as np

from tarifaro.pricing.arrays import FloatArray, IntArray
from tarifaro.pricing.bill import BillInput, SocialDiscountTerms, VirtualBattery, calculate_bill
from tarifaro.pricing.energy import build_hourly_line, build_period_lines, build_surplus_line
from tarifaro.pricing.forecast import Forecast
from tarifaro.pricing.lines import Line, LineCode, Unit
from tarifaro.pricing.market import MarketPrices
from tarifaro.pricing.money import DAYS_PER_YEAR, MONTHS_PER_YEAR, convert_monthly_to_daily
from tarifaro.pricing.offers import HOURLY_TYPES, Offer, TariffType, build_column
from tarifaro.pricing.rates import ElectricityRates
from tarifaro.pricing.usage import Usage


@dataclass(frozen=True)
class SocialDiscount:
    rate: float
    annual_limit_kwh: float


@dataclass(frozen=True)
class ElectricityScenario:
    """Everything but the offer that determines a home's electricity bills."""

    usage: Usage
    power_p1_kw: float
    power_p2_kw: float
    rates: ElectricityRates
    market: MarketPrices
    # The month, 1 to 12, in which the contract would start.
    start_month: int
    social_discount: SocialDiscount | None = None

    @property
    def annual_kwh(self) -> float:
        return self.usage.annual_import_kwh

    @property
    def has_export(self) -> bool:
        return self.usage.annual_export_kwh > 0

    def follows_market(self, offer: Offer) -> bool:
        return offer.type in HOURLY_TYPES or (offer.has_indexed_surplus and self.has_export)

    def can_price(self, offer: Offer) -> bool:
        return not (
            (self.market.pvpc is None and offer.type == TariffType.REGULATED)
            or (self.market.wholesale is None and offer.type == TariffType.INDEXED)
            or (self.market.surplus is None and offer.has_indexed_surplus and self.has_export)
        )

    def shift_to_recent_level(self) -> Self:
        """Return the scenario in which the mean market level of the last 90 days holds."""
        return replace(self, market=self.market.shift_to_recent_level())

    def price_offers(self, offers: Sequence[Offer]) -> Forecast:
        if not all(map(self.can_price, offers)):
            raise ValueError("offers includes one without market prices; filter with can_price.")
        usage, rates = self.usage, self.rates
        import_kwh = usage.sum_by_month(usage.import_kwh)
        surcharge_price = build_column(offer.surcharge_price for offer in offers)
        discount_rate = build_column(offer.energy_discount_percent / 100 for offer in offers)
        financing_price = rates.social_financing_eur_per_year / DAYS_PER_YEAR
        bill_input = BillInput(
            taxes=rates.taxes,
            import_kwh=import_kwh,
            fixed_term=self.build_power_lines(offers),
            energy=[
                *build_period_lines(offers, usage, self.calculate_intro_share(offers)),
                build_hourly_line(offers, usage, self.market, rates),
            ],
            surcharges=[Line(LineCode.SURCHARGE, import_kwh, Unit.KWH, surcharge_price)],
            energy_discount_rates=[discount_rate],
            surplus=[build_surplus_line(offers, usage, self.market)],
            surplus_cap_reduction_eur=self.calculate_cap_reduction(offers),
            social_financing=[
                Line(LineCode.SOCIAL_FINANCING, usage.billed_days, Unit.DAY, financing_price)
            ],
            social_discount=self.build_social_discount(offers, import_kwh),
            services=self.build_service_lines(offers),
            virtual_battery=VirtualBattery(
                share=build_column(offer.virtual_battery_percent / 100 for offer in offers),
                month_order=np.argsort(self.get_contract_months(), kind="stable"),
            ),
        )
        return Forecast(calculate_bill(bill_input), usage.annual_scale)

    def get_contract_months(self) -> IntArray:
        """Map each billing month to the month of the contract, from 0, with the same name."""
        return (self.usage.month_numbers - self.start_month) % MONTHS_PER_YEAR

    def calculate_intro_share(self, offers: Sequence[Offer]) -> FloatArray:
        month_count = build_column(offer.first_year_intro_month_count for offer in offers)
        # Partial data stands for the whole year, so each of its months is prorated.
        if self.usage.is_partial:
            return month_count / MONTHS_PER_YEAR
        return (self.get_contract_months() < month_count).astype(np.float64)

    def calculate_cap_reduction(self, offers: Sequence[Offer]) -> FloatArray:
        tolls = np.take(self.rates.energy_tolls_eur_per_kwh, self.usage.calendar.period)
        excludes_tolls = build_column(offer.surplus_cap_excludes_tolls for offer in offers)
        return excludes_tolls * self.usage.sum_by_month(self.usage.import_kwh * tolls)

    def build_power_lines(self, offers: Sequence[Offer]) -> list[Line]:
        days = self.usage.billed_days
        is_pvpc = build_column(offer.type == TariffType.REGULATED for offer in offers)
        toll_p1, toll_p2 = np.divide(self.rates.power_tolls_eur_per_kw_year, DAYS_PER_YEAR)
        price_p1 = np.where(
            is_pvpc, toll_p1, build_column(offer.power_price_p1 for offer in offers)
        )
        price_p2 = np.where(
            is_pvpc, toll_p2, build_column(offer.power_price_p2 for offer in offers)
        )
        margin = is_pvpc * self.rates.pvpc_margin_eur_per_kw_year / DAYS_PER_YEAR
        return [
            Line(LineCode.POWER_P1, self.power_p1_kw * days, Unit.KW_DAY, price_p1),
            Line(LineCode.POWER_P2, self.power_p2_kw * days, Unit.KW_DAY, price_p2),
            Line(LineCode.POWER_MARGIN, self.power_p1_kw * days, Unit.KW_DAY, margin),
        ]

    def build_social_discount(
        self, offers: Sequence[Offer], import_kwh: FloatArray
    ) -> SocialDiscountTerms | None:
        if self.social_discount is None:
            return None
        is_pvpc = build_column(offer.type == TariffType.REGULATED for offer in offers)
        limit_kwh = self.social_discount.annual_limit_kwh * self.usage.billed_days / DAYS_PER_YEAR
        return SocialDiscountTerms(
            rate=is_pvpc * self.social_discount.rate,
            energy_share=limit_kwh / np.maximum(import_kwh, limit_kwh),
        )

    def build_service_lines(self, offers: Sequence[Offer]) -> list[Line]:
        days = self.usage.billed_days
        rental = convert_monthly_to_daily(self.rates.meter_rental_eur_per_month)
        fee = build_column(offer.daily_fee_eur for offer in offers)
        battery_fee = build_column(
            convert_monthly_to_daily(offer.virtual_battery_monthly_eur) for offer in offers
        )
        return [
            Line(LineCode.METER_RENTAL, days, Unit.DAY, rental),
            Line(LineCode.SUPPLIER_FEE, days, Unit.DAY, fee),
            Line(LineCode.VIRTUAL_BATTERY_FEE, days, Unit.DAY, battery_fee * self.has_export),
        ]
