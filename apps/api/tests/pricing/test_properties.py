from decimal import ROUND_HALF_UP, Decimal

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.pricing.money import round_to_cents
from tarifaro.pricing.offers import SpecialRule
from tests.pricing.builders import RATES, build_hourly_offer, build_offer, build_scenario

prices = st.integers(1, 400_000).map(lambda millionths: millionths / 1e6)
single_prices = prices.map(lambda price: (price,) * 3)
terms = {
    "surplus_price": st.none() | prices,
    "has_indexed_surplus": st.booleans(),
    "surplus_cap_excludes_tolls": st.booleans(),
    "virtual_battery_percent": st.sampled_from([0, 80, 100]),
    "energy_discount_percent": st.integers(0, 30),
    "fixed_monthly_eur": st.integers(0, 10),
}
offers = st.one_of(
    st.builds(build_offer, st.tuples(prices, prices, prices) | single_prices, **terms),
    st.builds(build_hourly_offer, st.sampled_from(["indexed", "regulated"]), **terms),
    st.builds(
        build_offer,
        single_prices,
        special_rule=st.sampled_from(SpecialRule),
        special_hour_count=st.integers(1, 8),
        **terms,
    ),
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
def test_surplus_credit_never_exceeds_the_cap_of_its_month(hourly_kwh, offer):
    scenario = build_scenario(*hourly_kwh)
    usage = scenario.usage
    tolls = np.take(RATES.energy_tolls_eur_per_kwh, usage.calendar.period)
    excluded_eur = usage.sum_by_month(usage.import_kwh * tolls) * offer.surplus_cap_excludes_tolls

    lines = scenario.price_offers([offer]).bill.lines

    credit_eur = -sum(line.amount_eur for line in lines if line.code.startswith("surplus"))
    energy_eur = sum(line.amount_eur for line in lines if line.code.startswith("energy"))
    assert (credit_eur <= np.maximum(energy_eur - round_to_cents(excluded_eur), 0) + 1e-9).all()


@given(
    hourly_kwh=generate_hourly_kwh(),
    offer=offers,
    extra_kwh=st.floats(0.5, 5),
    step=st.integers(1, 30),
)
def test_more_import_never_costs_less(hourly_kwh, offer, extra_kwh, step):
    import_kwh, export_kwh = hourly_kwh
    larger_import_kwh = import_kwh.copy()
    larger_import_kwh[::step] += extra_kwh

    smaller, larger = (
        build_scenario(kwh, export_kwh).price_offers([offer])
        for kwh in (import_kwh, larger_import_kwh)
    )

    assert larger.annual_eur >= smaller.annual_eur


@given(hourly_kwh=generate_hourly_kwh(), catalogue=st.lists(offers, min_size=2, max_size=5))
def test_cost_of_an_offer_does_not_depend_on_the_other_offers(hourly_kwh, catalogue):
    scenario = build_scenario(*hourly_kwh)

    batch_eur = scenario.price_offers(catalogue).annual_eur.tolist()

    assert batch_eur == [scenario.price_offers([offer]).annual_eur.item() for offer in catalogue]
