import pytest

from tests.factories import SupplyFactory, TariffFactory
from tests.solar.installations import INSTALLATION
from tests.solar.maker_mocks import SOLAX_CREDENTIALS, build_solax_body


@pytest.fixture
def supply(user):
    """A supply in Madrid that pays 0.20 EUR/kWh and is paid 0.05 for its surplus."""
    tariff = TariffFactory(
        supplier=None, owner=user, name="", energy_price_p1="0.2", surplus_price="0.05"
    )
    return SupplyFactory(user=user, current_tariff=tariff)


@pytest.fixture
def solax(respx_mock):
    return respx_mock.post(path__regex="/realtimeInfo/get$").respond(json=build_solax_body())


@pytest.fixture
def post_link(client, supply, solax):
    def post_solax_link(**overrides):
        body = {"supply_id": supply.id, "maker": "solax", **SOLAX_CREDENTIALS}
        return client.post("/solar-links", body | overrides)

    return post_solax_link


@pytest.fixture
def post_simulation(client, supply, regulated_rates):
    def post_installation(**overrides):
        return client.post(f"/supplies/{supply.id}/solar-simulations", INSTALLATION | overrides)

    return post_installation


@pytest.fixture
def get_estimate(post_simulation):
    return lambda **overrides: post_simulation(**overrides).json()["estimate"]
