from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.core.errors import ApplicationError
from tarifaro.tariffs.market.parsing import parse_price_file
from tarifaro.tariffs.market.services import import_price_file
from tarifaro.tariffs.models import MarketPrice
from tests.tariffs.price_files import build_omie_file, build_pvpc_file, build_surplus_file

TODAY = date(2027, 1, 8)


@pytest.mark.parametrize("build_file", [build_pvpc_file, build_surplus_file, build_omie_file])
@pytest.mark.parametrize(
    ("day", "hour_count", "last_utc_hour"),
    [(date(2026, 3, 29), 23, 21), (date(2026, 10, 25), 25, 22)],
)
def test_clock_change_day_ends_at_local_midnight(db, build_file, day, hour_count, last_utc_hour):
    import_price_file(build_file(day, range(hour_count)))

    expected = datetime(day.year, day.month, day.day, last_utc_hour, tzinfo=UTC)
    assert MarketPrice.objects.last().hour_start == expected


@given(st.lists(st.decimals(-500, 3000, places=2), min_size=4, max_size=4).filter(any))
def test_hourly_price_is_the_mean_of_spains_four_quarters(quarter_prices):
    [day_prices] = parse_price_file(build_omie_file(TODAY, quarter_prices * 24))

    assert day_prices.prices == [sum(quarter_prices) / 4000] * 24


def test_revision_replaces_only_its_own_series(db):
    import_price_file(build_pvpc_file(TODAY, [100] * 24))
    import_price_file(build_omie_file(TODAY, [50] * 24))

    import_price_file(build_pvpc_file(TODAY, [195] * 24))

    stored = set(MarketPrice.objects.values_list("pvpc", "wholesale"))
    assert stored == {(Decimal("0.195"), Decimal("0.05"))}


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (build_pvpc_file(TODAY, [0] * 24), "is zero"),
        (build_pvpc_file(TODAY, [100] * 23), "23 prices for 24 hours"),
        (build_omie_file(TODAY, [100] * 24)[:-1], "line is missing"),
        (b"<html>Forbidden</html>", "Not a valid"),
    ],
    ids=["all_zero", "incomplete", "truncated", "html"],
)
def test_invalid_file_is_refused_with_its_cause(content, cause):
    with pytest.raises(ApplicationError, match=cause):
        parse_price_file(content)


def test_unpublished_day_has_no_prices():
    assert parse_price_file(b'{"message":"No values for specified archive"}') == []


@pytest.mark.parametrize(("province", "expected"), [("28", (14, 17)), ("35", (13, 16))])
def test_cheapest_run_is_given_in_local_time(client, province, expected):
    import_price_file(build_pvpc_file(TODAY, [100] * 4 + [10] + [100] * 9 + [50] * 3 + [100] * 7))

    [day] = client.get("/market-prices", {"province": province}).json()

    assert (day["cheapest_start_hour"], day["cheapest_end_hour"]) == expected
