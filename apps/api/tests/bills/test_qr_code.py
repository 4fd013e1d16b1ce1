from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.bills.drafts.storage import load_extracted, serialize_extracted
from tarifaro.bills.extraction.reader import read_qr_text
from tarifaro.bills.models import BillDraft
from tests.bills.builders import QR_PARAMETERS, build_qr_text


def read_qr(**overrides):
    return read_qr_text(build_qr_text(**overrides))


def test_byte_order_mark_is_ignored():
    assert read_qr_text("\ufeff" + build_qr_text(imp="72.78")).total_eur == 72.78


@pytest.mark.parametrize(
    "text",
    [
        build_qr_text().replace("/QRE?", "/QRE2?"),
        build_qr_text().replace("&", "&amp;").upper(),
        build_qr_text(imp="74,11", pP1="4,6"),
        build_qr_text(imp="74.11eur", pP1="4.6kW", cfP1="80kWh"),
        build_qr_text(exc="", cambio="", cfP1Flex=""),
        build_qr_text(prP1="0.1", prP2="0.02"),
    ],
)
def test_supplier_deviation_gives_the_same_bill(text):
    assert read_qr_text(text) == read_qr()


@pytest.mark.parametrize(
    "text",
    [
        "hola",
        "https://comparador.cnmc.gob.es/?a=1",
        build_qr_text().replace(".es/", ".es.example/"),
    ],
)
def test_other_qr_code_is_not_a_bill(text):
    assert read_qr_text(text).warnings == ["qr_unrecognized"]


def test_annual_off_peak_power_price_under_one_euro_is_not_taken_as_daily():
    assert read_qr(prP2="0.73").power_price_p2 == 0.002


def test_power_price_without_its_decimal_point_stays_blank():
    bill = read_qr(prP1="36500000", prP2="7300000")

    assert (bill.power_price_p1, bill.has_usable_prices) == (None, False)


@pytest.mark.parametrize(("subtotal", "expected"), [("16.56", False), ("17.11", True)])
def test_power_subtotal_determines_whether_the_start_date_is_billed(subtotal, expected):
    assert read_qr(impPot=subtotal).includes_start_day is expected


def test_single_price_fills_the_empty_periods():
    bill = read_qr(tc="F0", prE2="0", prE3="", impEner="60")

    assert (bill.energy_price_p2, bill.energy_price_p3, bill.has_usable_prices) == (0.2, 0.2, True)


@pytest.mark.parametrize("contract_type", ["A0", "B0", "C0", "D0", "G0", "H0", "E1", "0"])
def test_only_fixed_prices_without_a_fee_are_usable(contract_type):
    assert not read_qr(tc=contract_type).has_usable_prices


@pytest.mark.parametrize("overrides", [{"impEner": "55"}, {"impPot": "12"}, {"dto": "30"}])
def test_prices_that_do_not_reproduce_the_bill_are_not_usable(overrides):
    assert not read_qr(**overrides).has_usable_prices


def test_small_surcharge_in_the_subtotal_leaves_the_prices_usable():
    assert read_qr(impEner="41.85").has_usable_prices


def test_whole_kwh_rounding_is_not_a_discount():
    bill = read_qr(impEner="41.20")

    assert (bill.energy_discount_percent, bill.has_usable_prices) == (None, True)


@pytest.mark.parametrize(
    "overrides", [{"dto": "4.08"}, {"impEner": "36.72"}, {"dto": "4.08", "impEner": "36.72"}]
)
def test_discount_becomes_a_share_of_the_energy(overrides):
    assert read_qr(**overrides).energy_discount_percent == 10


def test_price_change_warns_instead_of_failing_the_subtotal_check():
    bill = read_qr(cambio="1", impEner="55")

    assert (bill.warnings, bill.has_usable_prices) == (["price_changed"], True)


def test_free_market_contract_has_no_social_discount():
    bill = read_qr(dtoBS="0.74")

    assert (bill.is_regulated, bill.social_discount_rate) == (False, None)


def test_flat_rate_has_no_mean_energy_price():
    assert read_qr(tc="H0").mean_energy_price is None


def test_zero_demand_is_unknown():
    assert read_qr(pmaxP2="0.0").max_demand_p2_kw is None


def test_cups_with_wrong_check_letters_stays_blank():
    assert read_qr(cups="ES0021000000000001AA").cups is None


def test_2021_code_ends_the_accumulated_year_at_its_own_date():
    assert read_qr(tc="0", finA="2026-10-31").accumulated.end == date(2026, 10, 31)


def test_low_bill_keeps_a_printed_accumulation_start():
    bill = read_qr(iniA="2026-05-31", cfP1="1", cfP2="1", cfP3="1")

    assert bill.accumulated.start == date(2026, 5, 31)


def test_business_toll_is_not_read():
    bill = read_qr(peaje="19")

    assert (bill.warnings, bill.total_eur) == (["toll_unsupported"], None)


@given(st.permutations(build_qr_text().split("?")[1].split("&")))
def test_parameter_order_is_irrelevant(pairs):
    url = build_qr_text().split("?")[0]

    assert read_qr_text(f"{url}?{'&'.join(pairs)}") == read_qr()


@given(
    st.dictionaries(
        st.sampled_from([*QR_PARAMETERS, "dto", "dtoBS", "exc", "finA"]),
        st.text() | st.floats() | st.integers(-5, 5) | st.dates() | st.none(),
    )
)
def test_any_values_give_a_bill_that_a_draft_can_store(overrides):
    bill = read_qr(**overrides)

    assert load_extracted(BillDraft(extracted=serialize_extracted(bill))) == bill
