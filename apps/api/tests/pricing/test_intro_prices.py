import pytest

from tests.pricing.builders import JUNE_HOUR_COUNT, build_offer, build_scenario, get_line_amounts

LATER_PRICES = {f"later_energy_price_p{period}": 0.2 for period in (1, 2, 3)}
YEAR = build_scenario([1] * 8760, start="2026-01-01", start_month=12)


def test_intro_price_covers_the_first_months_of_the_contract():
    offer = build_offer(intro_month_count=3, **LATER_PRICES)

    # December to February is 2,160 kWh at 0.10, and the rest 6,600 kWh at 0.20.
    assert get_line_amounts(YEAR, offer)["energy"] == 1536.00


def test_intro_price_of_unknown_length_lasts_a_year():
    assert get_line_amounts(YEAR, build_offer(**LATER_PRICES))["energy"] == 876.00


def test_partial_data_is_not_billed_wholly_at_the_intro_price():
    offer = build_offer(intro_month_count=3, **LATER_PRICES)

    assert get_line_amounts(build_scenario([1] * JUNE_HOUR_COUNT), offer)["energy"] == 126.00


@pytest.mark.parametrize(("month_count", "expected_eur"), [(3, 1752.00), (15, 1536.00)])
def test_second_year_has_only_the_remaining_intro_months(month_count, expected_eur):
    offer = build_offer(intro_month_count=month_count, **LATER_PRICES).advance_one_year()

    assert get_line_amounts(YEAR, offer)["energy"] == expected_eur
