import pytest

from tests.factories import SupplyFactory, TariffFactory


@pytest.fixture
def supply(user, regulated_rates):
    """A supply with no readings, on typed prices of 0.20 EUR/kWh."""
    tariff = TariffFactory(supplier=None, owner=user, name="", energy_price_p1="0.2")
    return SupplyFactory(user=user, current_tariff=tariff)


@pytest.fixture
def get_comparison(client, supply):
    return lambda: client.post("/comparisons", {"supply_id": supply.id}).json()


@pytest.fixture
def update_supply(client, supply):
    def patch_supply(**changes):
        response = client.patch(f"/supplies/{supply.id}", changes)
        assert response.status_code == 200, response.json()

    return patch_supply
