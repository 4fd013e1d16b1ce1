from datetime import date, timedelta

from hypothesis import given
from hypothesis import strategies as st

from tarifaro.core.errors import ApplicationError
from tarifaro.pricing.calendar import get_day_start
from tarifaro.pricing.zones import MADRID
from tests.consumption.files import build_csv, build_day_lines, parse_hours

CLOCK_CHANGE_DAYS = [date(2026, 3, 29), date(2026, 10, 25)]


@given(
    day=st.dates(date(2020, 1, 1), date(2026, 12, 31)) | st.sampled_from(CLOCK_CHANGE_DAYS),
    watt_hours=st.lists(st.integers(0, 15_000), min_size=25, max_size=25),
    separators=st.sampled_from([";,", ";.", ",.", "\t,"]),
    date_format=st.sampled_from(["%d/%m/%Y", "%Y-%m-%d", "%d.%m.%y"]),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
)
def test_any_spelling_gives_the_written_values(day, watt_hours, separators, date_format, encoding):
    delimiter, decimal_mark = separators
    day_length = get_day_start(day + timedelta(days=1), MADRID) - get_day_start(day, MADRID)
    expected = [value / 1000 for value in watt_hours[: day_length // timedelta(hours=1)]]
    rows = [["Consumo eléctrico"], [], ["FECHA", "Hora", "Consumo (kWh)"]] + [
        [day.strftime(date_format), str(index + 1), str(kwh).replace(".", decimal_mark)]
        for index, kwh in enumerate(expected)
    ]

    hours = parse_hours("\r\n".join(map(delimiter.join, rows)).encode(encoding))

    assert [import_kwh for _, import_kwh, _ in hours] == expected


@given(index=st.integers(0, 400), replacement=st.binary(max_size=8))
def test_damaged_file_gives_plausible_hours_or_a_refusal(index, replacement):
    content = build_csv(*build_day_lines("25/10/2026"))

    try:
        hours = parse_hours(content[:index] + replacement + content[index + 3 :])
    except ApplicationError:
        hours = []

    assert all(0 <= import_kwh <= 25 for _, import_kwh, _ in hours)
