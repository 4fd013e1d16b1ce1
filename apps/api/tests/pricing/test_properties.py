from decimal import ROUND_HALF_UP, Decimal

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.pricing.money import round_to_cents
from tests.pricing.builders import build_offer, build_scenario

prices = st.integers(1, 400_000).map(lambda millionths: millionths / 1e6)
offers = st.builds(
    build_offer,
    energy_prices=st.tuples(prices, prices, prices) | prices.map(lambda price: (price,) * 3),
    surplus_price=st.none() | prices,
    energy_discount_percent=st.integers(0, 30),
    fixed_monthly_eur=st.integers(0, 10),
)


@st.composite
def generate_hourly_kwh(draw):
    """Draw an (import, export) pair of hourly arrays."""
    random = np.random.default_rng(draw(st.integers(0, 2**32)))
    net_kwh = random.normal(draw(st.floats(-1, 1)), 1, size=draw(st.integers(24, 3000))).round(3)
    return np.maximum(net_kwh, 0), np.maximum(-net_kwh, 0)


@given(quantity=st.decimals(-2000, 2000, places=1), price=st.decimals(0, 1, places=2))
def test_rounding_agrees_with_decimal_arithmetic(quantity, price):
    expected = (quantity * price).quantize(Decimal("0.01"), ROUND_HALF_UP)

    assert round_to_cents(float(quantity) * float(price)) == float(expected)


@given(hourly_kwh=generate_hourly_kwh(), offer=offers)
def test_lines_add_up_to_the_total(hourly_kwh, offer):
    forecast = build_scenario(*hourly_kwh).price_offers([offer])

    lines_eur = sum(line.amount_eur for line in forecast.list_line_totals(0))
    assert lines_eur == pytest.approx(forecast.bill.total_eur.sum(), abs=1e-6)


@given(hourly_kwh=generate_hourly_kwh(), offer=offers)
def test_surplus_credit_never_exceeds_the_energy_cost_of_its_month(hourly_kwh, offer):
    bill = build_scenario(*hourly_kwh).price_offers([offer]).bill

    assert (bill.surplus_eur <= bill.energy_eur).all()


@given(hourly_kwh=generate_hourly_kwh(), catalogue=st.lists(offers, min_size=2, max_size=5))
def test_cost_of_an_offer_does_not_depend_on_the_other_offers(hourly_kwh, catalogue):
    scenario = build_scenario(*hourly_kwh)

    batch_eur = scenario.price_offers(catalogue).annual_eur.tolist()

    assert batch_eur == [scenario.price_offers([offer]).annual_eur.item() for offer in catalogue]
