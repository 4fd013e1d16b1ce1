import pytest

from tests.factories import SupplyFactory, TariffFactory, create_hours


@pytest.fixture
def breakdown(client, supply):
    create_hours(supply, day_count=100, import_kwh=0.337)
    tariff = TariffFactory(type="tou", energy_price_p3="0.081", fixed_monthly_eur="2.5")
    return client.get(f"/supplies/{supply.id}/offers/{tariff.id}").json()


def test_breakdown_agrees_with_the_ranking(breakdown, get_comparison):
    assert breakdown["offer"] == get_comparison()["results"][0]


@pytest.mark.parametrize(("key", "amount_key"), [("lines", "amount_eur"), ("months", "offer_eur")])
def test_parts_add_up_to_the_window_total(breakdown, key, amount_key):
    assert round(sum(part[amount_key] for part in breakdown[key]), 2) == breakdown["window_eur"]


def test_supply_of_another_user_is_not_found(client):
    response = client.get(f"/supplies/{SupplyFactory().id}/offers/{TariffFactory().id}")

    assert response.status_code == 404
