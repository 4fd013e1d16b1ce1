from datetime import date

import pytest

from tarifaro.bills.models import Bill
from tarifaro.consumption.models import Source
from tarifaro.meters.models import MaximumDemand
from tarifaro.tariffs.models import Tariff
from tests.factories import SupplyFactory, create_hours


@pytest.fixture
def get_advice(client, supply):
    return lambda: client.get(f"/supplies/{supply.id}/power").json()


@pytest.fixture
def get_options(client, supply):
    """Return the options of P1 and P2 that stand for the given pair of powers."""

    def request_options(p1_kw, p2_kw):
        query = {"power_p1_kw": p1_kw, "power_p2_kw": p2_kw}
        options = client.get(f"/supplies/{supply.id}/power/options", query).json()
        return [
            next(option for option in options[period] if option["power_kw"] == power_kw)
            for period, power_kw in (("p1", p1_kw), ("p2", p2_kw))
        ]

    return request_options


def get_powers(proposal):
    return proposal["power_p1_kw"], proposal["power_p2_kw"]


def create_bill(supply, p1_kw, p2_kw):
    Bill.objects.create(
        supply=supply,
        period_start="2026-11-30",
        period_end="2026-12-31",
        total_eur=80,
        energy_kwh=372,
        max_demand_p1_kw=p1_kw,
        max_demand_p2_kw=p2_kw,
    )
    create_hours(supply, day_count=31, source=Source.BILL)


def test_daily_peak_of_4_2_kw_exceeds_3_45_and_needs_4_6(
    supply, update_supply, get_advice, get_options
):
    update_supply(power_p1_kw=5.75, power_p2_kw=5.75)
    create_hours(supply, day_count=31)
    supply.hours.filter(hour_start__hour=20).update(import_kwh=4.2)

    advice = get_advice()

    assert [option["exceeded_hour_count"] for option in get_options(3.45, 3.45)] == [21, 10]
    assert advice["p1"]["peak_hourly_kw"] == 4.2
    assert (get_powers(advice["recommended"]), advice["covering"]) == ((4.6, 4.6), None)


def test_each_period_has_its_own_recommendation(supply, get_advice):
    create_hours(supply, day_count=31)
    supply.hours.filter(hour_start__hour=3).update(import_kwh=6)

    assert get_powers(get_advice()["recommended"]) == (2.3, 6.9)


def test_rare_peak_adds_the_power_that_covers_it(supply, get_advice):
    create_hours(supply, day_count=31)
    supply.hours.filter(hour_start__day=1, hour_start__hour=20).update(import_kwh=3)

    advice = get_advice()

    assert advice["recommended"]["exceeded_hour_count"] == 1
    assert get_powers(advice["covering"]) == (3.45, 2.3)


def test_covering_power_includes_the_metered_maximum_demand(supply, get_advice):
    create_hours(supply, day_count=31)
    MaximumDemand.objects.create(supply=supply, month="2026-12-01", demand_p2_kw=3.1)

    assert get_powers(get_advice()["covering"]) == (2.3, 3.45)


def test_monthly_peaks_are_split_by_period(supply, get_advice):
    create_hours(supply, day_count=31)
    supply.hours.filter(hour_start__hour=3).update(import_kwh=6)

    expected = [{"month": "2026-12-01", "peak_p1_kw": 0.5, "peak_p2_kw": 6}]
    assert get_advice()["monthly_peaks"] == expected


@pytest.mark.parametrize("demand_kw", [None, 0])
def test_hours_estimated_from_a_bill_give_no_advice(supply, get_advice, demand_kw):
    create_bill(supply, demand_kw, demand_kw)

    assert get_advice()["recommended"] is None


def test_hours_that_the_distributor_estimated_give_no_advice(supply, get_advice):
    create_hours(supply, day_count=31)
    supply.hours.update(is_estimated=True)

    assert get_advice()["recommended"] is None


def test_under_30_measured_days_give_no_advice(supply, get_advice):
    create_hours(supply, day_count=29)

    assert get_advice()["recommended"] is None


def test_maximum_demand_of_a_bill_gives_the_step_that_covers_it(supply, get_advice):
    create_bill(supply, 3.1, 1.9)

    assert get_powers(get_advice()["recommended"]) == (3.45, 2.3)


def test_maximum_demand_alone_never_prompts_an_increase(supply, get_advice):
    create_bill(supply, 5.2, None)

    assert get_powers(get_advice()["recommended"]) == (4.6, 4.6)


def test_decrease_has_a_saving_a_fee_and_a_payback(supply, get_options):
    create_hours(supply, day_count=31)

    change = get_options(3.45, 3.45)[0]["change"]

    # 1.15 kW x 0.12 EUR x 365 days, with electricity tax and VAT.
    assert round(change["annual_saving_eur"]) == 64
    assert (change["fee_eur"], change["payback_month_count"]) == (10.94, 3)


def test_increase_adds_extension_and_access_fees(get_options):
    assert get_options(5.75, 5.75)[0]["change"]["fee_eur"] == 62.53


def test_unchanged_power_saves_and_costs_nothing(supply, get_options):
    create_hours(supply, day_count=31)

    expected = {"annual_saving_eur": 0, "fee_eur": 0, "payback_month_count": None}
    assert get_options(4.6, 4.6)[0]["change"] == expected


@pytest.mark.parametrize(
    ("postcode", "battery_percent", "powers_kw"),
    [("28001", 0, (3.3, 2.3)), ("28001", 100, (2.3, 2.3)), ("35001", 0, (4.6, 11.5))],
)
def test_saving_equals_the_change_in_compare(
    supply, update_supply, get_options, get_comparison, postcode, battery_percent, powers_kw
):
    supply.postcode = postcode
    supply.save()
    Tariff.objects.update(surplus_price=0.1, virtual_battery_percent=battery_percent)
    create_hours(supply, 30, end=date(2026, 12, 1), import_kwh=0, export_kwh=2)
    create_hours(supply, 31)
    savings_eur = [option["change"]["annual_saving_eur"] for option in get_options(*powers_kw)]
    previous_eur = get_comparison()["current_annual_eur"]

    update_supply(power_p1_kw=powers_kw[0], power_p2_kw=powers_kw[1])

    assert savings_eur == [round(previous_eur - get_comparison()["current_annual_eur"], 2)] * 2


def test_unknown_tariff_claims_no_saving(supply, update_supply, get_advice):
    create_hours(supply, day_count=31)
    update_supply(current_tariff_id=None)

    advice = get_advice()

    assert advice["missing_data"] == "current_tariff"
    assert advice["recommended"]["change"]["annual_saving_eur"] is None


@pytest.mark.parametrize("path", ["power", "power/options?power_p1_kw=3&power_p2_kw=3"])
def test_power_of_another_user_is_not_found(client, path):
    assert client.get(f"/supplies/{SupplyFactory().id}/{path}").status_code == 404


@pytest.mark.parametrize("power_kw", ["NaN", "Infinity", "0", "15.1", "1e999", "3\0", ""])
def test_power_outside_the_tariff_is_refused(client, supply, power_kw):
    query = {"power_p1_kw": power_kw, "power_p2_kw": 3}

    assert client.get(f"/supplies/{supply.id}/power/options", query).status_code == 400
