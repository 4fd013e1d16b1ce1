import pytest

from tests.factories import SupplyFactory, TariffFactory, create_hours


@pytest.fixture
def create_supply(user, regulated_rates):
    """The supply pays TariffFactory's prices, plus a fee of 45 EUR a year with VAT."""

    def create_metered_supply():
        tariff = TariffFactory(supplier=None, owner=user, fixed_monthly_eur="3.1")
        supply = SupplyFactory(user=user, current_tariff=tariff)
        create_hours(supply, day_count=31)
        return supply

    return create_metered_supply


@pytest.fixture
def supply(create_supply):
    return create_supply()


@pytest.fixture
def cheaper_offer(db):
    return TariffFactory(name="Sin Cuota")
