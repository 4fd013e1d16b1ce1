import pytest

from tests.bills.builders import GAS_CUPS, build_text_pdf
from tests.factories import SupplyFactory


@pytest.fixture
def supply(user, regulated_rates):
    return SupplyFactory(user=user, cups=GAS_CUPS, kind="gas", power_p1_kw=None, power_p2_kw=None)


def test_winter_bill_is_not_scaled_to_a_year(post_bill, get_comparison):
    post_bill(energy_kwh=1500)

    assert get_comparison()["missing_data"] == "annual_gas_kwh"


def test_year_of_bills_gives_the_annual_consumption(post_bill, get_comparison):
    # Half of the first bill's 60 days fall in the year.
    post_bill(period_start="2025-10-31", period_end="2025-12-30", energy_kwh=2000)
    post_bill(period_start="2025-12-30", period_end="2026-05-31", energy_kwh=4000)
    post_bill(period_start="2026-05-31", period_end="2026-11-30", energy_kwh=1500)

    gas_year = get_comparison()["gas_year"]

    assert gas_year == {"annual_kwh": 6500, "gas_toll_band": "rl2", "is_from_bills": True}


def test_consecutive_bills_added_newest_first_leave_no_gaps(post_bill, get_comparison):
    for month in range(12, 1, -1):
        post_bill(period_start=f"2026-{month - 1:02}-06", period_end=f"2026-{month:02}-05")
    post_bill(period_start="2025-12-06", period_end="2026-01-05")

    assert get_comparison()["gas_year"]["annual_kwh"] == 3600


@pytest.mark.parametrize(("stated_kwh", "expected_kwh"), [(7000, 7000), (1000, 1500)])
def test_part_of_a_year_is_only_a_lower_bound(
    client, supply, post_bill, get_comparison, stated_kwh, expected_kwh
):
    client.patch(f"/supplies/{supply.id}", {"annual_gas_kwh": stated_kwh})

    post_bill(energy_kwh=1500)

    assert get_comparison()["gas_year"]["annual_kwh"] == expected_kwh


def test_one_pdf_with_its_annual_figure_gives_the_current_cost(
    upload_file, confirm_draft, get_comparison
):
    draft = upload_file(build_text_pdf("endesa_gas")).json()

    confirm_draft(draft, supply_updates=draft["supply_updates"])

    # (136.80 fixed + 642.02 energy - 32.10 discount + 18.30 tax + 6.96 rental) x 1.21
    assert get_comparison()["current_annual_eur"] == 934.10


def test_gas_bill_has_no_hours(supply, post_bill):
    post_bill()

    assert not supply.hours.exists()
