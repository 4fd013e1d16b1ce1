from tests.pricing.builders import (
    JULY_HOUR_COUNT,
    JUNE_HOUR_COUNT,
    build_offer,
    build_scenario,
    get_line_amounts,
)


def test_month_is_billed_line_by_line():
    scenario = build_scenario([1] * JUNE_HOUR_COUNT)

    amounts = get_line_amounts(scenario, build_offer((0.2, 0.15, 0.1), fixed_monthly_eur=3.65))

    assert amounts == {
        "energy_p1": 35.20,
        "energy_p2": 26.40,
        "energy_p3": 36.80,
        "power_p1": 12.00,
        "power_p2": 2.40,
        "social_financing": 0.74,
        "electricity_tax": 5.80,
        "meter_rental": 0.80,
        "supplier_fee": 3.60,
        "vat": 25.99,
    }


def test_discount_does_not_apply_to_the_surcharge():
    offer = build_offer(energy_discount_percent=10, surcharge_price=0.01)

    amounts = get_line_amounts(build_scenario([1] * JUNE_HOUR_COUNT), offer)

    assert amounts["energy_discount"] == -7.20


def test_surplus_is_capped_in_each_month():
    export_kwh = [3] * JUNE_HOUR_COUNT + [0] * JULY_HOUR_COUNT
    scenario = build_scenario([1] * len(export_kwh), export_kwh)

    amounts = get_line_amounts(scenario, build_offer(surplus_price=0.05))

    assert (amounts["surplus"], amounts["surplus_above_cap"]) == (-108.00, 36.00)


def test_electricity_tax_has_a_minimum_per_kwh():
    scenario = build_scenario([2] * JUNE_HOUR_COUNT, export_kwh=5)

    amounts = get_line_amounts(scenario, build_offer(surplus_price=0.05))

    assert amounts["electricity_tax"] == 1.44


def test_partial_year_scales_by_the_days_covered():
    forecast = build_scenario([1] * JUNE_HOUR_COUNT).price_offers([build_offer()])

    assert (forecast.bill.total_eur.item(), forecast.annual_eur.item()) == (111.80, 1360.23)
