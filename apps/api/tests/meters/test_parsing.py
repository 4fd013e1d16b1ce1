from datetime import date, timedelta
from decimal import Decimal

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from dev.fakes.datadis.supplies import FakeSupply
from tarifaro.meters.datadis import parsing
from tarifaro.meters.datadis.hours import parse_hours
from tarifaro.pricing.zones import CANARIES, MADRID, MAINLAND
from tests.factories import build_cups
from tests.meters.builders import HOLDER_NIF, build_hours

CUPS = build_cups(1)


def build_rows(day, labels, kwh=0.5):
    return [{"date": day, "time": f"{label:02}:00", "consumptionKWh": kwh} for label in labels]


def list_local_starts(rows):
    return [hour.hour_start.astimezone(MADRID).isoformat() for hour in parse_hours(rows, MADRID)]


def test_time_label_is_the_end_of_the_hour():
    starts = list_local_starts(build_rows("2026/12/01", [10, 24]))

    assert starts == ["2026-12-01T09:00:00+01:00", "2026-12-01T23:00:00+01:00"]


@pytest.mark.parametrize("repeated_label", [2, 3])
def test_october_clock_change_keeps_25_hours_in_its_day(repeated_label):
    starts = list_local_starts(build_rows("2026/10/25", sorted([repeated_label, *range(1, 25)])))

    assert (len(set(starts)), starts[-1]) == (25, "2026-10-25T23:00:00+01:00")


def test_extra_midnight_row_leaves_the_previous_day_unchanged():
    rows = build_rows("2026/11/30", [24], kwh=0.9) + build_rows("2026/12/01", range(25))

    assert [hour.import_kwh for hour in parse_hours(rows, MADRID)] == [0.9] + [0.5] * 24


@pytest.mark.parametrize("kwh", [None, "", -1, 372, float("nan")])
def test_row_without_a_plausible_reading_is_a_missing_hour(kwh):
    assert parse_hours(build_rows("2026/12/01", [1], kwh), MADRID) == []


def test_day_with_conflicting_rows_leaves_the_other_days():
    conflict = build_rows("2026/12/01", [1], kwh=0.1) + build_rows("2026/12/01", [1], kwh=0.2)

    starts = list_local_starts(conflict + build_rows("2026/12/02", [1]))

    assert starts == ["2026-12-02T00:00:00+01:00"]


@given(st.dates(date(2025, 1, 1), date(2027, 1, 1)), st.sampled_from([MAINLAND, CANARIES]))
@example(date(2026, 3, 29), MAINLAND)
@example(date(2026, 10, 25), CANARIES)
def test_labelled_hours_parse_to_the_original_hours(day, zone):
    hours = [
        hour._replace(import_kwh=index / 100, is_estimated=index % 5 == 0)
        for index, hour in enumerate(build_hours(day - timedelta(days=1), day_count=3))
    ]
    rows = list(map(FakeSupply(CUPS, HOLDER_NIF, zone=zone).build_hour_row, hours))

    assert parse_hours(rows, zone.time_zone) == hours


def test_open_ended_supply_row_is_chosen():
    rows = [
        {"cups": CUPS, "validDateTo": "2021/12/31", "distributorCode": "2", "pointType": 5},
        {"cups": f"{CUPS}0F", "validDateTo": "", "distributorCode": "2", "pointType": 5},
    ]

    assert parsing.parse_supply_point(rows, CUPS).cups == f"{CUPS}0F"


def test_contracted_power_is_read_by_period():
    rows = [{"cups": CUPS, "endDate": "", "contractedPowerkW": [3.45, 5.75]}]

    assert parsing.parse_contracted_power(rows, CUPS) == (Decimal("3.45"), Decimal("5.75"))


@pytest.mark.parametrize(("cups", "powers"), [("", []), (CUPS, [10] * 6), (CUPS, [3450, 3450])])
def test_blank_or_non_household_contract_has_no_power(cups, powers):
    rows = [{"cups": cups, "endDate": "", "contractedPowerkW": powers}]

    assert parsing.parse_contracted_power(rows, CUPS) is None


def test_maximum_demand_of_p1_spans_two_energy_periods():
    rows = [
        {"date": "2026/07/16", "period": period, "maxPower": demand_kw}
        for period, demand_kw in [("1", 2.5), ("2", 3.5), ("3", 2.9)]
    ]

    assert parsing.parse_maximum_demand(rows, date(2026, 7, 1)) == (3.5, 2.9)
