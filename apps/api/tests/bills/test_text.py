from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.bills.extraction.results import ExtractedBill
from tarifaro.bills.extraction.text.bill import read_text_bill
from tarifaro.bills.extraction.text.patterns import parse_number
from tests.bills.builders import CUPS, GAS_CUPS, LAYOUTS

ENERGY_LINE = "Energía consumida   286 kWh x 0,148729 €/kWh   42,54 €"


def get_text(layout_name):
    return LAYOUTS[layout_name]["text"].replace("|", " ")


def read_edited_bill(old, new):
    text = get_text("iberdrola")
    assert old in text
    return read_text_bill(text.replace(old, new))


def test_another_kind_of_invoice_is_not_read():
    text = "Agua\nPeriodo de facturación: 01/11/2026 - 30/11/2026\nTotal factura 31,20 €"

    assert read_text_bill(text) == ExtractedBill()


def test_business_toll_is_not_read():
    assert read_edited_bill("2.0TD", "3.0TD").warnings == ["toll_unsupported"]


def test_uncertain_total_stays_blank():
    assert read_edited_bill("85,22", "85,22?").total_eur is None


def test_uncertain_price_counts_when_it_gives_the_amount():
    assert read_edited_bill("0,148729", "0,148729?").energy_price_p1 == 0.148729


def test_price_that_does_not_give_the_amount_stays_blank():
    assert read_edited_bill("0,148729", "0,748729").energy_price_p1 is None


def test_dates_that_contradict_the_day_count_stay_blank():
    assert read_edited_bill("31/10/2026", "21/10/2026").period_start is None


def test_contradictory_powers_stay_blank():
    assert read_edited_bill("Potencia punta: 4,6", "Potencia punta: 9,6").power_p1_kw is None


def test_contradictory_kwh_stay_blank():
    assert read_edited_bill("valle 137 kWh", "valle 737 kWh").energy_kwh is None


def test_meter_readings_are_not_taken_as_consumption():
    bill = read_edited_bill("han sido punta: 78 kWh; llano: 71 kWh; valle 137 kWh", "")

    assert (bill.energy_kwh, bill.energy_p1_kwh) == (286, None)


def test_price_change_adds_the_kwh_and_keeps_the_later_price():
    bill = read_edited_bill(
        ENERGY_LINE,
        "Energía (31/10/2026-10/11/2026) 86 kWh x 0,100000 €/kWh 8,60 €\n"
        "Energía (10/11/2026-30/11/2026) 200 kWh x 0,120000 €/kWh 24,00 €",
    )

    assert (bill.energy_kwh, bill.energy_price_p1, bill.warnings) == (286, 0.12, ["price_changed"])


def test_supplier_time_bands_give_no_prices():
    bill = read_edited_bill(
        ENERGY_LINE,
        "Horas no promocionadas 86 kWh x 0,200000 €/kWh 17,20 €\n"
        "Horas promocionadas 200 kWh x 0,080000 €/kWh 16,00 €",
    )

    assert (bill.energy_kwh, bill.has_usable_prices) == (286, False)


def test_annual_power_price_is_converted_to_daily():
    bill = read_edited_bill("30 días x 0,108192 €/kW día", "39,49008 €/kW y año x (30/365) días")

    assert bill.power_price_p1 == 0.108192


def test_rectifying_bill_is_an_adjustment():
    assert read_edited_bill("IBERDROLA", "Factura rectificativa\nIBERDROLA").is_adjustment


def test_legal_notice_about_gas_does_not_make_a_combined_bill():
    bill = read_edited_bill("IBERDROLA", "Ley 34/1998, del sector de hidrocarburos\nIBERDROLA")

    assert (bill.kind, bill.total_eur) == ("electricity", 85.22)


def test_catalan_labels_are_read():
    bill = read_text_bill(
        "Període de facturació: del 30 d'abril de 2026 al 31 de maig de 2026 (31 dies)\n"
        "Potència contractada: punta 3,45 kW; vall 3,45 kW\n"
        "Consum 200 kWh x 0,150000 Eur/kWh 30,00 €\nTotal import factura 58,10 €"
    )

    assert (bill.period_end, bill.energy_kwh, bill.total_eur) == (date(2026, 5, 31), 200, 58.1)


@pytest.mark.parametrize(
    ("kind", "expected"),
    [
        ("electricity", (CUPS, date(2026, 12, 3), 231, 59.91)),
        ("gas", (GAS_CUPS, date(2026, 10, 30), 355, 49)),
    ],
)
def test_combined_bill_gives_the_part_of_the_preferred_kind(kind, expected):
    bill = read_text_bill(get_text("naturgy_gas") + get_text("naturgy"), kind)

    assert (bill.cups, bill.period_end, bill.energy_kwh, bill.total_eur) == expected


@given(st.decimals(0, 999_999, places=2))
def test_spanish_number_format_round_trips(amount):
    text = f"{amount:,}".translate(str.maketrans(",.", ".,"))

    assert parse_number(text) == float(amount)


@pytest.mark.parametrize("layout_name", LAYOUTS)
@given(lost_indexes=st.sets(st.integers(0, 25), max_size=3))
def test_lost_lines_leave_a_field_blank_or_right(layout_name, lost_indexes):
    lines = get_text(layout_name).splitlines()
    text = "\n".join(line for index, line in enumerate(lines) if index not in lost_indexes)

    bill = read_text_bill(text)

    for name in ("total_eur", "energy_kwh", "energy_p1_kwh", "power_p1_kw"):
        assert getattr(bill, name) in (None, LAYOUTS[layout_name]["expected"].get(name))
