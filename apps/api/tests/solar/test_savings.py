import pytest

from tests.factories import TariffFactory, create_hours

# Electricity tax of 5.11269632%, then VAT of 21%.
TAX_FACTOR = 1.0511269632 * 1.21


@pytest.fixture
def hours(supply):
    create_hours(supply, day_count=30)


def test_baselines_agree_with_the_comparison(client, supply, get_estimate):
    create_hours(supply, day_count=362)
    TariffFactory()

    estimate = get_estimate()

    comparison = client.post("/comparisons", {"supply_id": supply.id}).json()
    assert estimate["current_tariff"]["baseline_eur"] == comparison["current_annual_eur"]
    assert estimate["best_offer"]["baseline_eur"] == comparison["results"][0]["annual_eur"]


def test_self_consumed_energy_saves_its_price_and_taxes(supply, get_estimate):
    create_hours(supply, day_count=30, import_kwh=4)

    estimate = get_estimate()

    expected_eur = estimate["energy"]["production_kwh"] * 0.2 * TAX_FACTOR
    assert estimate["current_tariff"]["saving_eur"] == pytest.approx(expected_eur, abs=0.2)


def test_surplus_without_consumption_never_pays_back(supply, get_estimate):
    create_hours(supply, day_count=30, import_kwh=0)

    saving = get_estimate()["current_tariff"]

    assert (saving["saving_eur"], saving["payback_years"]) == (0, None)


def test_payback_is_the_cost_over_the_saving(hours, get_estimate):
    saving_eur = get_estimate()["current_tariff"]["saving_eur"]

    assert get_estimate(cost_eur=round(saving_eur * 8))["current_tariff"]["payback_years"] == 8


def test_payback_beyond_the_lifetime_is_never(hours, get_estimate):
    assert get_estimate(cost_eur=50_000)["current_tariff"]["payback_years"] is None


def test_missing_cost_is_estimated(hours, get_estimate):
    assert get_estimate(cost_eur=None, battery_kwh=5)["cost_eur"] == 7250


def test_solar_only_offer_becomes_the_best_after_installing(hours, get_estimate):
    TariffFactory(name="Plain")
    TariffFactory(name="Solar", surplus_price="0.1", discount_conditions=["solar"])

    assert get_estimate()["best_offer"]["offer"]["name"] == "Solar"


def test_saving_of_a_switch_is_not_credited_to_the_installation(hours, get_estimate):
    TariffFactory(energy_price_p1="0.1")

    assert get_estimate(kwp=0)["best_offer"]["saving_eur"] == 0


def test_battery_saving_is_the_difference_from_panels_alone(hours, get_estimate):
    panels_eur = get_estimate()["current_tariff"]["saving_eur"]

    saving = get_estimate(battery_kwh=5)["current_tariff"]

    assert 0 < saving["battery_saving_eur"] == pytest.approx(saving["saving_eur"] - panels_eur)


def test_unknown_surplus_price_credits_nothing_and_says_so(hours, supply, get_estimate):
    supply.current_tariff.surplus_price = None
    supply.current_tariff.save()

    offer = get_estimate()["current_tariff"]["offer"]

    assert offer["surplus_eur"] == 0
    assert "surplus_price_unknown" in offer["badges"]


def test_unknown_tariff_leaves_only_the_best_offer(hours, client, supply, post_simulation):
    TariffFactory()
    client.patch(f"/supplies/{supply.id}", {"current_tariff_id": None})

    simulation = post_simulation().json()

    assert simulation["missing_data"] == "current_tariff"
    assert simulation["estimate"]["current_tariff"] is None
    assert simulation["estimate"]["best_offer"]["saving_eur"] > 0
