from datetime import UTC, datetime, timedelta

from tarifaro.consumption.readings import HourReading
from tarifaro.pricing.zones import CANARIES, MADRID
from tarifaro.solar.inverters.protocol import PowerFlows
from tarifaro.solar.live.coverage import list_covered_hours
from tarifaro.solar.live.selectors import summarize_day
from tests.factories import NOW


def build_readings(minutes, power_w=1200, start=NOW):
    return [
        PowerFlows(start + timedelta(minutes=minute), power_w, power_w, power_w, None)
        for minute in minutes
    ]


def test_hour_is_interpolated_at_its_boundaries():
    assert list_covered_hours(build_readings(range(-2, 64, 5))) == [HourReading(NOW, 1.2, 0)]


def test_import_and_export_of_one_hour_are_netted():
    readings = build_readings([0, 10, 20], 1200) + build_readings([30, 40, 50, 60], -1200)

    assert list_covered_hours(readings) == [HourReading(NOW, 0, 0.2)]


def test_hour_with_a_gap_is_not_covered():
    assert list_covered_hours(build_readings([0, 10, 26, 40, 50, 60])) == []


def test_hour_with_an_unknown_value_is_not_covered():
    readings = build_readings([0, 10, 25]) + build_readings([30], None)

    assert list_covered_hours(readings + build_readings([35, 50, 60])) == []


def test_hour_above_the_supply_limit_is_dropped():
    assert list_covered_hours(build_readings(range(0, 61, 5), 40_000)) == []


def test_gap_in_readings_is_a_gap_in_the_chart():
    day = summarize_day(build_readings([0, 5, 45, 50]), MADRID, NOW)

    assert [point.pv_w for point in day.points] == [1200, 1200, None, 1200, 1200]


def test_gap_adds_no_energy():
    assert summarize_day(build_readings([0, 5, 45, 50]), MADRID, NOW).production_kwh == 0.2


def test_energy_of_a_single_reading_is_unknown():
    assert summarize_day(build_readings([0]), MADRID, NOW).production_kwh is None


def test_day_starts_at_the_local_midnight_of_the_supply():
    readings = build_readings([-5, 5], start=datetime(2027, 1, 8, tzinfo=UTC))

    day = summarize_day(readings, CANARIES.time_zone, NOW)

    assert [point.clock_minute for point in day.points] == [5]


def test_chart_stays_ascending_over_the_october_clock_change():
    clock_change = datetime(2026, 10, 25, 1, tzinfo=UTC)
    readings = build_readings(range(-15, 61, 15), start=clock_change)

    day = summarize_day(readings, MADRID, clock_change)

    assert [point.clock_minute for point in day.points] == [165, 180]
