"""Turns a home's hours into the energy lines of each offer."""

from collections.abc import Sequence

from tarifaro.pricing.calendar import Period
from tarifaro.pricing.lines import Line, LineCode, Unit
from tarifaro.pricing.offers import Offer, build_column
from tarifaro.pricing.usage import Usage

PERIOD_LINE_CODES = (LineCode.ENERGY_P1, LineCode.ENERGY_P2, LineCode.ENERGY_P3)


def build_energy_lines(offers: Sequence[Offer], usage: Usage) -> list[Line]:
    prices = [
        build_column(offer.energy_price_p1 for offer in offers),
        build_column(offer.energy_price_p2 for offer in offers),
        build_column(offer.energy_price_p3 for offer in offers),
    ]
    period_kwh = [usage.sum_import_by_month(period) for period in Period]
    # A single price is billed as one line, so it is rounded once.
    has_single_price = (prices[0] == prices[1]) & (prices[1] == prices[2])
    return [
        Line(LineCode.ENERGY, sum(period_kwh) * has_single_price, Unit.KWH, prices[0]),
        *(
            Line(code, kwh * ~has_single_price, Unit.KWH, price)
            for code, kwh, price in zip(PERIOD_LINE_CODES, period_kwh, prices, strict=True)
        ),
    ]
