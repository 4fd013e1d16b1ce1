import pytest

from tests.pricing.builders import (
    JULY_HOUR_COUNT,
    JUNE_HOUR_COUNT,
    build_offer,
    build_scenario,
    get_line_amounts,
)


def build_exporting_june(export_kwh, **values):
    exports = [export_kwh] * JUNE_HOUR_COUNT + [0] * JULY_HOUR_COUNT
    return build_scenario([1] * len(exports), exports, **values)


def test_indexed_surplus_earns_the_price_of_the_exporting_hours_less_the_fee():
    scenario = build_scenario([5, 0] * 12, [0, 10] * 12, market_prices=[0.2, 0.03] * 12)

    offer = build_offer(has_indexed_surplus=True, surplus_fee_price=0.01)

    assert get_line_amounts(scenario, offer)["surplus"] == -2.40


def test_cap_can_exclude_tolls():
    offer = build_offer(surplus_price=0.1, surplus_cap_excludes_tolls=True)

    amounts = get_line_amounts(build_exporting_june(export_kwh=1), offer)

    # 176 kWh x 0.09 + 176 kWh x 0.03 + 368 kWh x 0.003
    assert amounts["surplus_above_cap"] == 22.22


@pytest.mark.parametrize(("percent", "expected_eur"), [(100, -36.00), (80, -28.80)])
def test_virtual_battery_carries_the_excess_to_the_next_bill(percent, expected_eur):
    offer = build_offer(surplus_price=0.05, virtual_battery_percent=percent)

    amounts = get_line_amounts(build_exporting_june(export_kwh=3), offer)

    assert amounts["virtual_battery"] == expected_eur


def test_virtual_battery_never_makes_a_bill_negative():
    offer = build_offer(surplus_price=0.1, virtual_battery_percent=100)

    forecast = build_exporting_june(export_kwh=10).price_offers([offer])

    assert forecast.bill.total_eur[0, 1] == 0


def test_virtual_battery_cannot_pay_a_bill_that_precedes_the_excess():
    offer = build_offer(surplus_price=0.05, virtual_battery_percent=100)

    amounts = get_line_amounts(build_exporting_june(export_kwh=3, start_month=7), offer)

    assert "virtual_battery" not in amounts


def test_virtual_battery_fee_is_billed_by_day():
    offer = build_offer(virtual_battery_percent=100, virtual_battery_monthly_eur=3.65)

    assert (
        get_line_amounts(build_exporting_june(export_kwh=1), offer)["virtual_battery_fee"] == 7.32
    )
