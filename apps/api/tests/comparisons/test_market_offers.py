from datetime import date, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tarifaro.comparisons.ranking import compare_offers
from tarifaro.tariffs.market.services import import_price_file
from tarifaro.tariffs.models import MarketPrice, Promotion
from tarifaro.tariffs.price_snapshot import PriceSnapshot
from tests.factories import NOW, TariffFactory, create_hours, create_market_prices
from tests.tariffs.price_files import build_pvpc_file


@pytest.fixture
def pvpc(supply):
    create_hours(supply, day_count=365)
    return TariffFactory(name="PVPC", type="regulated", energy_price_p1=0)


def test_hourly_offer_without_market_prices_is_listed_as_not_priced(pvpc, get_comparison):
    comparison = get_comparison()

    assert comparison["results"] == []
    assert comparison["unpriced_offers"][0]["reason"] == "market_prices_missing"


def test_no_saving_is_claimed_against_an_unpriced_current_tariff(
    pvpc, get_comparison, update_supply
):
    update_supply(current_tariff_id=pvpc.id)

    assert get_comparison()["missing_data"] == "market_prices"


def test_hourly_offer_also_shows_its_saving_at_the_recent_level(pvpc, get_comparison):
    create_market_prices(pvpc="0.1")
    MarketPrice.objects.filter(hour_start__gt=NOW - timedelta(days=90)).update(pvpc="0.3")

    [result] = get_comparison()["results"]

    assert result["recent_saving_eur"] < 0 < result["saving_eur"]


def test_home_has_the_best_offers_saving_at_the_recent_level(pvpc, client):
    create_market_prices(pvpc="0.1")
    MarketPrice.objects.filter(hour_start__gt=NOW - timedelta(days=90)).update(pvpc="0.3")

    [summary] = client.get("/summary").json()["supplies"]

    assert summary["best_recent_saving_eur"] < 0 < summary["best_saving_eur"]


def test_imported_revision_changes_the_next_comparison(pvpc, get_comparison, time_machine):
    create_market_prices(pvpc="0.1")
    first_eur = get_comparison()["results"][0]["annual_eur"]
    time_machine.shift(timedelta(seconds=1))

    import_price_file(build_pvpc_file(date(2026, 11, 2), [900] * 24))

    assert get_comparison()["results"][0]["annual_eur"] > first_eur


def test_social_discount_owner_is_told_that_other_offers_lose_it(
    pvpc, get_comparison, update_supply
):
    create_market_prices(pvpc="0.15")
    TariffFactory(energy_price_p1="0.12")

    update_supply(current_tariff_id=pvpc.id, social_discount="vulnerable")

    badges = [result["badges"] for result in get_comparison()["results"]]
    assert badges == [["current"], ["loses_social_discount"]]


def test_promotion_adds_a_badge_and_does_not_move_the_rank(supply, get_comparison):
    create_hours(supply, day_count=30)
    TariffFactory(energy_price_p1="0.1")
    Promotion.objects.create(supplier=TariffFactory().supplier, text="500 €", valid_to=NOW.date())

    assert [result["badges"] for result in get_comparison()["results"]] == [[], ["promotion"]]


@pytest.fixture
def prices(pvpc):
    create_market_prices(pvpc="0.15")
    TariffFactory.create_batch(3)
    TariffFactory(type="advanced", special_rule="chosen_weekday")
    TariffFactory(type="tou", energy_price_p3="0.08")
    return PriceSnapshot(NOW)


@settings(max_examples=10, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(random=st.randoms())
def test_catalogue_order_does_not_change_the_ranking(supply, prices, random):
    expected = compare_offers(supply, prices).results

    random.shuffle(prices.get_catalogue("electricity"))

    assert compare_offers(supply, prices).results == expected
