from datetime import date

import pytest

from tests.factories import create_hours


@pytest.fixture
def metered_supply(supply):
    """12 kWh a day: 360 in November, and 372 with 31 October."""
    create_hours(supply, day_count=70)
    return supply


@pytest.mark.parametrize("billed_kwh", [360, 358, 372])
def test_bill_matches_within_rounding_with_or_without_its_first_day(
    metered_supply, post_bill, billed_kwh
):
    assert post_bill(energy_kwh=billed_kwh).json()["meter_check"]["matches"]


def test_excess_is_valued_at_the_price_of_the_bill_with_taxes(
    metered_supply, scan_qr, confirm_draft
):
    bill = confirm_draft(scan_qr(cfP3="250", impEner="50.80")).json()

    # 40 kWh x 0.127 EUR x 1.0511 x 1.21
    assert bill["meter_check"] == {
        "matches": False,
        "meter_kwh": 360,
        "difference_kwh": 40,
        "difference_eur": 6.46,
    }


def test_difference_has_no_value_without_a_price(metered_supply, post_bill):
    check = post_bill().json()["meter_check"]

    assert (check["difference_kwh"], check["difference_eur"]) == (-60, None)


@pytest.mark.parametrize("metered_day_count", [0, 25, 30])
def test_no_difference_is_claimed_without_readings_for_every_day(
    supply, post_bill, metered_day_count
):
    create_hours(supply, metered_day_count, end=date(2026, 12, 1))

    assert post_bill(energy_kwh=372).json()["meter_check"] is None


def test_query_count_is_independent_of_the_bill_count(
    client, metered_supply, post_bill, django_assert_max_num_queries
):
    for day in range(1, 28, 3):
        post_bill(period_start=f"2026-11-{day:02}", period_end=f"2026-11-{day + 3:02}")

    with django_assert_max_num_queries(5):
        client.get("/bills", {"supply_id": metered_supply.id})
