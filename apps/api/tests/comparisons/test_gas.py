import pytest

from tests.factories import SupplyFactory, TariffFactory


@pytest.fixture
def supply(user, regulated_rates):
    TariffFactory(kind="gas", name="TUR", type="regulated", energy_price_p1=0)
    return SupplyFactory(user=user, kind="gas", power_p1_kw=None, power_p2_kw=None)


def test_gas_supply_is_asked_for_its_annual_consumption(get_comparison):
    assert get_comparison()["missing_data"] == "annual_gas_kwh"


@pytest.mark.parametrize(
    ("annual_kwh", "band", "expected_eur"),
    # For 5,000 kWh: (45.96 fixed + 262.63 energy + 11.70 tax + 6.96 rental) x 1.21
    [(5000, "rl1", 395.97), (5001, "rl2", 446.36), (20_000, "rl3", 1482.69)],
)
def test_tur_is_priced_in_the_band_of_the_annual_consumption(
    get_comparison, update_supply, annual_kwh, band, expected_eur
):
    update_supply(annual_gas_kwh=annual_kwh)

    comparison = get_comparison()

    assert comparison["gas_year"]["gas_toll_band"] == band
    assert comparison["results"][0]["annual_eur"] == expected_eur


def test_only_gas_offers_of_the_band_are_ranked(get_comparison, update_supply):
    TariffFactory(name="Electricity")
    TariffFactory(name="Small", kind="gas", gas_toll_band="rl1")
    TariffFactory(name="Medium", kind="gas", gas_toll_band="rl2")

    update_supply(annual_gas_kwh=8000)

    assert [result["name"] for result in get_comparison()["results"]] == ["TUR", "Medium"]


def test_typed_gas_prices_give_the_current_cost(get_comparison, update_supply):
    prices = {f"energy_price_p{period}": 0.075 for period in (1, 2, 3)} | {"fixed_daily_eur": 0.3}

    update_supply(annual_gas_kwh=8000, current_prices=prices)

    # (109.50 fixed + 600.00 energy + 18.72 tax + 6.96 rental) x 1.21
    assert get_comparison()["current_annual_eur"] == 889.57


def test_current_tariff_is_priced_in_the_band_of_the_consumption(get_comparison, update_supply):
    signed = TariffFactory(name="Hogar", kind="gas", gas_toll_band="rl2", fixed_monthly_eur=20)
    TariffFactory(name="Hogar", kind="gas", gas_toll_band="rl1", supplier=signed.supplier)

    update_supply(annual_gas_kwh=3000, current_tariff_id=signed.id)

    assert get_comparison()["results"][-1]["saving_eur"] == 0


def test_current_tariff_without_the_band_gives_no_saving(get_comparison, update_supply):
    signed = TariffFactory(kind="gas", gas_toll_band="rl2")

    update_supply(annual_gas_kwh=3000, current_tariff_id=signed.id)

    assert get_comparison()["missing_data"] == "current_tariff"
