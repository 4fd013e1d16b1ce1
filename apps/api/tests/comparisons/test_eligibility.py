import pytest

from tests.factories import TariffFactory, create_hours

FLAGS_BY_CONDITION = {
    "second_home": "second_home",
    "seasonal": "seasonal",
    "solar": "has_solar",
    "electric_vehicle": "has_electric_vehicle",
}


@pytest.fixture(autouse=True)
def create_month_of_hours(supply):
    create_hours(supply, day_count=30)


@pytest.mark.parametrize("condition", FLAGS_BY_CONDITION)
def test_special_offer_is_hidden_without_its_flag(get_comparison, condition):
    TariffFactory(discount_conditions=[condition])

    assert get_comparison()["results"] == []


@pytest.mark.parametrize(("condition", "flag"), FLAGS_BY_CONDITION.items())
def test_special_offer_appears_with_a_badge_once_its_flag_is_set(
    get_comparison, update_supply, condition, flag
):
    TariffFactory(discount_conditions=[condition])

    update_supply(**{flag: True})

    assert get_comparison()["results"][0]["badges"] == [condition]


@pytest.mark.parametrize(
    ("limits", "result_count"),
    [
        ({"max_power_kw": 4.6, "max_annual_kwh": 4380}, 1),
        ({"max_power_kw": 4.5}, 0),
        ({"min_power_kw": 5}, 0),
        ({"max_annual_kwh": 4000}, 0),
        ({"min_annual_kwh": 5000}, 0),
    ],
)
def test_offer_applies_only_within_its_limits(get_comparison, limits, result_count):
    TariffFactory(**limits)

    assert len(get_comparison()["results"]) == result_count
