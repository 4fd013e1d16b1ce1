from datetime import date, timedelta

import pytest
from django.db.models import Sum
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.bills.estimates import estimate_hours
from tarifaro.bills.models import Bill
from tarifaro.pricing.calendar import classify_hours
from tarifaro.pricing.standard_profile import sum_by_period
from tarifaro.pricing.zones import CANARIES, CEUTA_AND_MELILLA, MAINLAND
from tests.bills.conftest import NOVEMBER_VALUES
from tests.factories import TariffFactory, create_hours


def sum_estimates(supply):
    return supply.hours.filter(source="bill").aggregate(kwh=Sum("import_kwh"))["kwh"]


def test_qr_code_gives_a_whole_estimated_year(scan_qr, confirm_draft, get_comparison):
    confirm_draft(scan_qr())

    window = get_comparison()["window"]

    assert (window["annual_kwh"], window["estimated_hour_count"]) == (3650, 8760)


def test_current_cost_follows_the_prices_of_the_code(scan_qr, confirm_draft, get_comparison):
    confirm_draft(scan_qr(), supply_updates=["tariff"])

    # ((501.00 energy + 201.48 power + 9.01 financing) x 1.0511 + 9.72 rental) x 1.21
    assert get_comparison()["current_annual_eur"] == pytest.approx(916.68, abs=0.1)


def test_year_that_claims_to_start_with_the_bill_is_not_taken_as_a_month(
    scan_qr, confirm_draft, get_comparison
):
    confirm_draft(scan_qr(iniA="2026-10-31", cfP3="135", caP3="1500"))

    assert 3400 <= get_comparison()["window"]["annual_kwh"] <= 3500


def test_bill_of_25_days_is_enough_to_rank(post_bill, get_comparison):
    TariffFactory()
    post_bill(period_start="2026-11-05")

    comparison = get_comparison()

    assert (len(comparison["results"]), comparison["missing_data"]) == (1, "current_tariff")


def test_earlier_bill_leaves_the_accumulated_total_unchanged(
    supply, scan_qr, confirm_draft, post_bill
):
    confirm_draft(scan_qr())

    post_bill(period_start="2026-07-31", period_end="2026-08-31", energy_kwh=700)

    assert sum_estimates(supply) == pytest.approx(3650)


def test_estimate_does_not_replace_a_reading(supply, post_bill, get_comparison):
    create_hours(supply, day_count=30, end=date(2026, 12, 1))

    post_bill()

    assert get_comparison()["window"]["annual_kwh"] == 4380


def test_reading_replaces_an_estimate(supply, post_bill, get_comparison):
    post_bill()

    create_hours(supply, day_count=10, end=date(2026, 12, 1))

    assert get_comparison()["window"]["estimated_hour_count"] == 480


def test_misprinted_future_date_gives_no_future_estimates(scan_qr, confirm_draft, get_comparison):
    confirm_draft(scan_qr(iniA="2026-11-30", finF="2027-11-30", iniF=None), **NOVEMBER_VALUES)

    assert get_comparison()["window"]["end"] == "2026-11-30"


def test_moving_a_saved_bill_back_drops_its_accumulated_year(
    client, supply, scan_qr, confirm_draft
):
    bill_id = confirm_draft(scan_qr()).json()["id"]

    client.patch(f"/bills/{bill_id}", {"period_start": "2025-10-31", "period_end": "2025-11-30"})

    assert sum_estimates(supply) == pytest.approx(300)


def test_accumulated_year_equal_to_the_bill_adds_no_empty_months(
    scan_qr, confirm_draft, get_comparison
):
    confirm_draft(scan_qr(caP1="80", caP2="70", caP3="150"))

    assert get_comparison()["window"]["covered_days"] == 30


def test_total_printed_under_p1_is_spread_over_every_hour(supply, scan_qr, confirm_draft):
    confirm_draft(scan_qr(cfP1="300", cfP2="0", cfP3="0", caP1="3650", caP2="0", caP3="0"))

    assert supply.hours.filter(import_kwh__gt=0).count() == 8760


def test_adjustment_gives_no_estimates(supply, scan_qr, confirm_draft):
    confirm_draft(scan_qr(tf="G"))

    assert not supply.hours.exists()


def test_editing_a_bill_updates_its_estimates(client, supply, post_bill):
    bill_id = post_bill().json()["id"]

    client.patch(f"/bills/{bill_id}", {"energy_kwh": 120, "period_end": "2026-11-20"})

    assert sum_estimates(supply) == pytest.approx(120)


def test_deleting_a_bill_removes_only_its_estimates(
    client, supply, scan_qr, confirm_draft, post_bill
):
    create_hours(supply, day_count=1, end=date(2026, 11, 15))
    post_bill(period_start="2026-07-31", period_end="2026-08-31")
    bill_id = confirm_draft(scan_qr()).json()["id"]

    client.delete(f"/bills/{bill_id}")

    assert supply.hours.count() == (31 + 1) * 24


@pytest.mark.parametrize("metered_day_count", [0, 10])
def test_surplus_without_a_month_of_export_readings_claims_no_saving(
    supply, scan_qr, confirm_draft, get_comparison, metered_day_count
):
    TariffFactory()
    create_hours(supply, metered_day_count, export_kwh=0.2)
    confirm_draft(scan_qr(exc="12.40"), supply_updates=["tariff"])

    comparison = get_comparison()

    assert comparison["missing_data"] == "export_readings"
    assert comparison["results"][0]["saving_eur"] is None


def test_estimates_do_not_dilute_metered_export(supply, scan_qr, confirm_draft, get_comparison):
    create_hours(supply, day_count=40, export_kwh=0.2)

    confirm_draft(scan_qr(exc="12.40"))

    assert get_comparison()["window"]["covered_days"] == 40


@pytest.mark.parametrize(
    ("printed", "expected"), [("2027-03-01", "2027-03-01"), ("2027-01-07", None)]
)
def test_comparison_shows_only_a_running_penalty(
    scan_qr, confirm_draft, get_comparison, printed, expected
):
    confirm_draft(scan_qr(finPen=printed))

    assert get_comparison()["penalty_end"] == expected


@given(
    start=st.dates(date(2024, 1, 1), date(2026, 12, 31)),
    day_count=st.integers(7, 90),
    period_kwh=st.lists(st.integers(1, 300), min_size=3, max_size=3),
    zone=st.sampled_from([MAINLAND, CANARIES, CEUTA_AND_MELILLA]),
)
def test_each_tariff_period_keeps_its_kwh(start, day_count, period_kwh, zone):
    split = {f"energy_p{index + 1}_kwh": kwh for index, kwh in enumerate(period_kwh)}
    bill = Bill(period_start=start, period_end=start + timedelta(days=day_count), **split)

    hour_starts, kwh = estimate_hours([bill], zone)

    assert sum_by_period(kwh, classify_hours(hour_starts, zone).period) == pytest.approx(period_kwh)
