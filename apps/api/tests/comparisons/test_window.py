from datetime import date

import pytest

from tarifaro.consumption.models import Source
from tests.factories import TariffFactory, create_hours


def test_20_days_of_data_ask_for_more_instead_of_ranking(supply, get_comparison):
    create_hours(supply, day_count=20)
    TariffFactory()

    comparison = get_comparison()

    assert (comparison["missing_data"], comparison["results"]) == ("consumption", [])


def test_window_is_the_365_days_that_end_at_the_newest_reading(supply, get_comparison):
    create_hours(supply, day_count=400, end=date(2026, 7, 1))

    window = get_comparison()["window"]

    assert (window["start"], window["end"]) == ("2025-07-01", "2026-06-30")


@pytest.mark.parametrize(("day_count", "is_partial"), [(330, True), (362, False)])
def test_only_a_substantial_gap_is_partial_data(supply, get_comparison, day_count, is_partial):
    create_hours(supply, day_count)

    assert get_comparison()["window"]["is_partial"] is is_partial


def test_missing_hours_do_not_count_as_zero(supply, get_comparison):
    create_hours(supply, day_count=20, end=date(2026, 6, 1))
    create_hours(supply, day_count=20, end=date(2026, 12, 1))

    assert get_comparison()["window"]["annual_kwh"] == 4380


def test_meter_reading_takes_precedence_over_other_sources(supply, get_comparison):
    create_hours(supply, day_count=30)
    create_hours(supply, day_count=30, import_kwh=2, source=Source.BILL)
    create_hours(supply, day_count=40, import_kwh=3, source=Source.INVERTER)

    assert get_comparison()["window"]["annual_kwh"] == 4380
