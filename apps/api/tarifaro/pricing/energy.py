"""Turns a home's hours into the energy lines of each offer."""

from collections.abc import Sequence

import numpy as np

from tarifaro.pricing.arrays import FloatArray
from tarifaro.pricing.calendar import Period
from tarifaro.pricing.lines import Line, LineCode, Unit
from tarifaro.pricing.market import MarketPrices
from tarifaro.pricing.offers import Offer, TariffType, blend_energy_prices, build_column
from tarifaro.pricing.rates import ElectricityRates
from tarifaro.pricing.special_hours import SpecialHours
from tarifaro.pricing.usage import Usage

PERIOD_LINE_CODES = (LineCode.ENERGY_P1, LineCode.ENERGY_P2, LineCode.ENERGY_P3)


def build_period_lines(
    offers: Sequence[Offer], usage: Usage, intro_share: FloatArray
) -> list[Line]:
    """Build the lines of the offers with set prices. An hourly-priced offer gets zeros."""
    prices = blend_energy_prices(offers, intro_share)
    special_kwh = np.zeros((len(Period), len(offers), len(usage.months)))
    special_hours = SpecialHours(usage)
    for offer_index, offer in enumerate(offers):
        if offer.special_rule:
            special_kwh[:, offer_index] = special_hours.sum_special_kwh(offer)
    special_price = build_column(offer.special_energy_price for offer in offers)

    period_kwh = [usage.sum_import_by_month(period) - special_kwh[period] for period in Period]
    # A single price is billed as one line, so it is rounded once.
    has_single_price = (prices[0] == prices[1]) & (prices[1] == prices[2])
    return [
        Line(LineCode.ENERGY, sum(period_kwh) * has_single_price, Unit.KWH, prices[0]),
        *(
            Line(code, kwh * ~has_single_price, Unit.KWH, price)
            for code, kwh, price in zip(PERIOD_LINE_CODES, period_kwh, prices, strict=True)
        ),
        Line(LineCode.ENERGY_SPECIAL, special_kwh.sum(axis=0), Unit.KWH, special_price),
    ]


def build_hourly_line(
    offers: Sequence[Offer], usage: Usage, market: MarketPrices, rates: ElectricityRates
) -> Line:
    """Hours are added unrounded, so the unit price is each month's weighted mean."""
    prices = np.zeros((len(offers), len(usage.months)))
    if market.pvpc:
        is_pvpc = build_column(offer.type == TariffType.REGULATED for offer in offers)
        prices += is_pvpc * usage.average_by_month(market.pvpc.prices, usage.import_kwh)
    if market.wholesale:
        is_indexed = build_column(offer.type == TariffType.INDEXED for offer in offers)
        margin = build_column(offer.index_margin_price for offer in offers)
        cost_prices = calculate_index_prices(market.wholesale.prices, usage, rates)
        prices += is_indexed * usage.average_by_month(cost_prices, usage.import_kwh)
        prices += is_indexed * margin * (1 + rates.index.municipal_tax_rate)
    return Line(LineCode.ENERGY_HOURLY, usage.sum_by_month(usage.import_kwh), Unit.KWH, prices)


def calculate_index_prices(
    wholesale_prices: FloatArray, usage: Usage, rates: ElectricityRates
) -> FloatArray:
    """Return the hourly price of an indexed offer with no margin."""
    index, period = rates.index, usage.calendar.period
    with_losses = (wholesale_prices + index.system_costs_eur_per_kwh) * (
        1 + np.take(index.loss_rates, period)
    )
    with_tax = (with_losses + index.efficiency_fund_eur_per_kwh) * (1 + index.municipal_tax_rate)
    return with_tax + np.take(rates.energy_tolls_eur_per_kwh, period)


def build_surplus_line(offers: Sequence[Offer], usage: Usage, market: MarketPrices) -> Line:
    prices = build_column(offer.surplus_price or 0.0 for offer in offers)
    if market.surplus:
        is_indexed = build_column(offer.has_indexed_surplus for offer in offers)
        fee = build_column(offer.surplus_fee_price for offer in offers)
        market_prices = usage.average_by_month(market.surplus.prices, usage.export_kwh)
        prices = np.where(is_indexed, market_prices - fee, prices)
    return Line(LineCode.SURPLUS, usage.sum_by_month(usage.export_kwh), Unit.KWH, -prices)
