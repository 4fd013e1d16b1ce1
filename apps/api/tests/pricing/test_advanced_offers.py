import pytest

from tarifaro.pricing.special_hours import SpecialHours
from tests.pricing.builders import (
    JULY_HOUR_COUNT,
    JUNE_HOUR_COUNT,
    build_offer,
    build_scenario,
    get_line_amounts,
)


def choose_schedule(import_kwh, **offer_values):
    usage = build_scenario(import_kwh).usage
    return SpecialHours(usage).choose_schedule(build_offer(**offer_values))


@pytest.mark.parametrize(
    ("schedule", "special_kwh"),
    [
        ({"special_hours": [1, 2, 3, 4, 5, 6]}, 366),
        ({"special_weekdays": [7]}, 192),
        ({"special_months": [7]}, 744),
        ({"special_hours": [0], "special_weekdays": [1], "special_months": [6]}, 5),
    ],
)
def test_scheduled_hours_have_the_special_price(schedule, special_kwh):
    scenario = build_scenario([1] * (JUNE_HOUR_COUNT + JULY_HOUR_COUNT))
    offer = build_offer(special_rule="schedule", special_energy_price=0.01, **schedule)

    amounts = get_line_amounts(scenario, offer)

    assert amounts["energy_special"] == special_kwh / 100
    assert amounts["energy"] == (1464 - special_kwh) / 10


def test_best_consecutive_hours_can_span_midnight():
    schedule = choose_schedule(
        [2, *[1] * 22, 2], special_rule="chosen_consecutive_hours", special_hour_count=2
    )

    assert schedule.hours == [23, 0]


def test_best_hours_save_the_most_money_rather_than_the_most_energy():
    schedule = choose_schedule(
        [2, *[0] * 10, 1, *[0] * 12],
        energy_prices=(0.3, 0.2, 0.1),
        special_rule="chosen_hours",
        special_hour_count=1,
    )

    assert schedule.hours == [11]


def test_best_weekday_is_the_one_with_most_use():
    schedule = choose_schedule([1] * 48 + [2] * 24 + [1] * 96, special_rule="chosen_weekday")

    assert schedule.weekdays == [3]


def test_highest_hours_of_each_month_are_free():
    june_kwh, july_kwh = [1] * 660 + [3] * 60, [1] * JULY_HOUR_COUNT
    offer = build_offer(special_rule="top_hours", special_hour_count=50)

    amounts = get_line_amounts(build_scenario(june_kwh + july_kwh), offer)

    # (840 - 150) + (744 - 50) kWh
    assert amounts["energy"] == 138.40


def test_half_a_month_gets_half_of_the_free_hours():
    offer = build_offer(special_rule="top_hours", special_hour_count=50)

    assert get_line_amounts(build_scenario([1] * 360), offer)["energy"] == 33.50
