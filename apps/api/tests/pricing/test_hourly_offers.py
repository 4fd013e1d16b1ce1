from tarifaro.pricing.electricity import SocialDiscount
from tests.pricing.builders import (
    JUNE_HOUR_COUNT,
    build_hourly_offer,
    build_offer,
    build_scenario,
    get_line_amounts,
)

PVPC = build_hourly_offer("regulated")
DISCOUNT = SocialDiscount(rate=0.425, annual_limit_kwh=1587)


def test_pvpc_has_hourly_energy_and_regulated_power_prices():
    scenario = build_scenario([1, 3] * 360, market_prices=[0.3, 0.1] * 360)

    amounts = get_line_amounts(scenario, PVPC)

    expected = {"energy_hourly": 216.00, "power_p1": 8.96, "power_p2": 0.23, "power_margin": 1.02}
    assert amounts.items() >= expected.items()


def test_indexed_price_adds_system_costs_losses_margin_tax_and_toll():
    scenario = build_scenario([10] * 48, start="2026-06-06", market_prices=0.05)

    amounts = get_line_amounts(scenario, build_hourly_offer("indexed", index_margin_price=0.01))

    # 480 kWh x (((0.05 + 0.024) x 1.18 + 0.002658 + 0.01) x 1.015 + 0.003)
    assert amounts["energy_hourly"] == 50.15


def test_recent_level_moves_the_mean_and_keeps_the_hourly_shape():
    scenario = build_scenario([0, 1] * 12, market_prices=[0.15, 0.05] * 12)

    amounts = get_line_amounts(scenario.shift_to_recent_level(), PVPC)

    assert amounts["energy_hourly"] == 1.80


def test_social_discount_covers_energy_up_to_its_limit():
    scenario = build_scenario([1] * JUNE_HOUR_COUNT, social_discount=DISCOUNT)

    # 0.425 x (10.21 power + 0.74 financing + 1,587 x 30 / 365 kWh x 0.10)
    assert get_line_amounts(scenario, PVPC)["social_discount"] == -10.20


def test_social_discount_applies_to_a_month_without_consumption():
    scenario = build_scenario([0] * JUNE_HOUR_COUNT, social_discount=DISCOUNT)

    assert get_line_amounts(scenario, PVPC)["social_discount"] == -4.65


def test_free_market_offer_has_no_social_discount():
    scenario = build_scenario([1] * JUNE_HOUR_COUNT, social_discount=DISCOUNT)

    assert "social_discount" not in get_line_amounts(scenario, build_offer())
