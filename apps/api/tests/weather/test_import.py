import contextlib

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.core.errors import ApplicationError
from tarifaro.weather.models import DailyTemperature, WeatherStation
from tarifaro.weather.parsing import parse_weather_file
from tarifaro.weather.services import import_weather_file
from tests.weather.files import DAY, STATION, build_file

pytestmark = pytest.mark.django_db


def list_temperatures():
    return list(DailyTemperature.objects.values_list("mean_c", "min_c", "max_c"))


@pytest.mark.parametrize("encoding", ["utf-8", "iso-8859-15"])
def test_inventory_is_read_in_either_encoding(encoding):
    import_weather_file(build_file(STATION, encoding=encoding))

    assert WeatherStation.objects.values_list().get() == ("8293X", "XÀTIVA", 39, -0.5)


def test_daily_values_have_decimal_commas():
    import_weather_file(build_file(DAY))

    assert list_temperatures() == [(4.2, -1.5, 9.9)]


def test_table_of_daily_temperatures_is_read():
    import_weather_file(b"station_id,date,mean_temperature_c\n3195,2026-12-01,5.8\n")

    assert list_temperatures() == [(5.8, None, None)]


def test_record_without_a_mean_is_skipped():
    import_weather_file(build_file({"indicativo": "3195", "fecha": "2026-12-01", "tmax": "9,0"}))

    assert list_temperatures() == []


def test_revision_replaces_the_day():
    import_weather_file(build_file(DAY))

    import_weather_file(build_file(DAY | {"tmed": "5,0"}))

    assert list_temperatures() == [(5, -1.5, 9.9)]


def test_bad_record_is_named_and_nothing_is_stored():
    with pytest.raises(ApplicationError, match=r"Record 2.*'420'"):
        import_weather_file(build_file(DAY, DAY | {"tmed": "420"}))

    assert list_temperatures() == []


def test_saved_error_response_is_refused_with_its_description():
    with pytest.raises(ApplicationError, match="estado 401: API key invalido"):
        import_weather_file(b'{"descripcion": "API key invalido", "estado": 401}')


@given(st.integers(-500, 600))
def test_any_temperature_in_tenths_is_read_exactly(tenths):
    content = build_file(DAY | {"tmed": f"{tenths / 10:.1f}".replace(".", ",")})

    [day] = parse_weather_file(content).temperatures.values()

    assert day.mean_c == tenths / 10


@given(st.sampled_from(list(DAY)), st.none() | st.text() | st.floats() | st.lists(st.integers()))
def test_corrupt_field_is_refused_or_leaves_a_plausible_day(key, value):
    with contextlib.suppress(ApplicationError):
        days = parse_weather_file(build_file(DAY | {key: value})).temperatures.values()
        assert all(-50 <= day.mean_c <= 60 for day in days)
