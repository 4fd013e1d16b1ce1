import pytest

from tests.consumption.files import build_csv, build_day_lines, parse_hours

MARCH_DAY = "29/03/2026"
OCTOBER_DAY = "25/10/2026"


def parse_start_times(day, labels):
    return [start[11:] for start, _, _ in parse_hours(build_csv(*build_day_lines(day, labels)))]


@pytest.mark.parametrize("labels", [range(1, 24), [1, *range(3, 25)], [1, 2, *range(4, 25)]])
def test_march_day_has_23_hours_in_every_convention(labels):
    expected = ["00:00+01:00", "01:00+01:00", *(f"{hour:02}:00+02:00" for hour in range(3, 24))]

    assert parse_start_times(MARCH_DAY, labels) == expected


@pytest.mark.parametrize(
    "labels", [range(1, 26), [1, 2, *range(2, 25)], [1, 2, 3, *range(3, 25)], range(25)]
)
def test_october_day_has_25_hours_in_every_convention(labels):
    expected = [
        *(f"{hour:02}:00+02:00" for hour in range(3)),
        *(f"{hour:02}:00+01:00" for hour in range(2, 24)),
    ]

    assert parse_start_times(OCTOBER_DAY, labels) == expected


def test_october_day_with_24_rows_lacks_one_hour():
    start_times = parse_start_times(OCTOBER_DAY, range(1, 25))

    assert (len(start_times), start_times[-1]) == (24, "23:00+01:00")


@pytest.mark.parametrize(
    ("day", "labels", "expected"),
    [
        (MARCH_DAY, [3, 24], ["01:00+01:00", "23:00+02:00"]),
        (MARCH_DAY, [2, 3, 23], ["01:00+01:00", "03:00+02:00", "23:00+02:00"]),
        (OCTOBER_DAY, [2, 2, 4], ["01:00+02:00", "02:00+02:00", "03:00+01:00"]),
        (OCTOBER_DAY, [3, 3, 4], ["02:00+02:00", "02:00+01:00", "03:00+01:00"]),
        (OCTOBER_DAY, [4, 25], ["02:00+01:00", "23:00+01:00"]),
    ],
)
def test_incomplete_day_follows_its_labels(day, labels, expected):
    assert parse_start_times(day, labels) == expected


@pytest.mark.parametrize(
    ("day", "labels"), [("01/12/2026", range(1, 25)), (OCTOBER_DAY, [1, 2, *range(2, 25)])]
)
def test_day_listed_twice_counts_once(day, labels):
    lines = build_day_lines(day, labels)

    assert parse_hours(build_csv(*lines, *lines)) == parse_hours(build_csv(*lines))
