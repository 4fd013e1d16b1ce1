from datetime import date

import pytest

from tarifaro.tariffs.models import RegulatedRate
from tests.factories import SupplyFactory, TariffFactory, create_hours


def test_400_days_rank_by_annual_cost_with_the_saving_against_current(supply, get_comparison):
    create_hours(supply, day_count=400)
    TariffFactory(energy_price_p1="0.25")
    TariffFactory(energy_price_p1="0.1")

    comparison = get_comparison()

    best, worst = comparison["results"]
    assert best["annual_eur"] < comparison["current_annual_eur"] < worst["annual_eur"]
    assert best["saving_eur"] == round(comparison["current_annual_eur"] - best["annual_eur"], 2)
    # 4,380 kWh x 0.10 EUR x 1.0511269632 x 1.21, before monthly rounding.
    assert best["saving_eur"] == pytest.approx(557.08, abs=0.05)


@pytest.mark.parametrize(
    ("postcode", "power_kw", "expected_eur"),
    [("28001", 4.6, 114.55), ("35001", 4.6, 94.73), ("38001", 11.5, 124.44), ("52001", 4.6, 95.64)],
    ids=["vat", "igic_zero", "igic_above_10_kw", "ipsi"],
)
def test_taxes_follow_the_postcode(client, supply, postcode, power_kw, expected_eur):
    home = SupplyFactory(
        user=supply.user,
        current_tariff=supply.current_tariff,
        postcode=postcode,
        power_p1_kw=power_kw,
        power_p2_kw=power_kw,
    )
    create_hours(home, day_count=30, end=date(2026, 12, 1))

    response = client.post("/comparisons", {"supply_id": home.id})

    assert response.json()["last_month"] == {"month": "2026-11-01", "total_eur": expected_eur}


def test_forecast_uses_the_tax_rate_in_force_today(supply, get_comparison):
    create_hours(supply, day_count=30, end=date(2026, 12, 1))
    RegulatedRate.objects.create(code="vat_up_to_10_kw_rate", value="0.1", valid_from="2027-01-08")
    RegulatedRate.objects.create(code="vat_up_to_10_kw_rate", value="0.5", valid_from="2027-01-09")

    assert get_comparison()["last_month"]["total_eur"] == 104.14


def test_expired_rate_holds_and_its_date_is_reported(supply, get_comparison):
    create_hours(supply, day_count=30)

    assert get_comparison()["rates_expired_on"] == "2026-12-31"


@pytest.mark.parametrize(
    ("changes", "export_kwh", "missing_data"),
    [
        ({"current_tariff_id": None}, None, "current_tariff"),
        ({"has_solar": True}, None, "export_readings"),
        ({}, 0.2, "current_surplus_price"),
    ],
)
def test_unsupported_saving_is_null(
    supply, get_comparison, update_supply, changes, export_kwh, missing_data
):
    create_hours(supply, day_count=30, export_kwh=export_kwh)
    TariffFactory()
    update_supply(**changes)

    comparison = get_comparison()

    assert comparison["missing_data"] == missing_data
    assert comparison["results"][0]["saving_eur"] is None


def test_offer_without_a_surplus_price_says_so_to_an_exporting_home(supply, get_comparison):
    create_hours(supply, day_count=30, export_kwh=0.2)
    TariffFactory()

    assert get_comparison()["results"][0]["badges"] == ["surplus_price_unknown"]


@pytest.mark.parametrize(
    ("best_prices", "expected_code"),
    [
        ({"energy_price_p1": "0.1"}, "daytime_use"),
        ({"type": "tou", "energy_price_p3": "0.05"}, "off_peak_use"),
        ({"power_price_p1": "0.05"}, "low_fixed_cost"),
        ({"surplus_price": "0.1"}, "surplus"),
    ],
)
def test_reason_names_the_main_advantage(supply, get_comparison, best_prices, expected_code):
    create_hours(supply, day_count=30, export_kwh=0.2)
    TariffFactory()
    TariffFactory(**best_prices)

    assert get_comparison()["reason"]["code"] == expected_code


def test_supply_of_another_user_is_not_found(client):
    assert client.post("/comparisons", {"supply_id": SupplyFactory().id}).status_code == 404
