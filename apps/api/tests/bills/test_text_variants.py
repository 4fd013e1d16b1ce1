"""One plain bill with one line spelled in another way, or one line added."""

from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.bills.extraction.text.bill import read_text_bill
from tests.bills.builders import CUPS, GAS_CUPS

ELECTRICITY_LINES = {
    "header": f"CUPS: {CUPS} Peaje de acceso: 2.0TD",
    "period": "Periodo de facturación: 31/10/2026 - 30/11/2026",
    "power": "Potencia P1 4,6 kW x 30 días x 0,100000 €/kW día 13,80 €\n"
    "Potencia P2 4,6 kW x 30 días x 0,030000 €/kW día 4,14 €",
    "energy": "Energía 300 kWh x 0,150000 €/kWh 45,00 €",
    "total": "Total factura 81,90 €",
}
GAS_LINES = {
    "header": f"CUPS: {GAS_CUPS} Peaje: RL.2",
    "period": "Periodo de facturación: 30/09/2026 - 30/11/2026",
    "energy": "Término variable 1.150 kWh x 0,080000 €/kWh 92,00 €",
    "fixed_term": "Término fijo 61 días x 0,300000 €/día 18,30 €",
}
SPLIT_POWER = """Potencia P1 4,6 kW x 10 días x 0,090000 €/kW día 4,14 €
Potencia P1 4,6 kW x 20 días x 0,100000 €/kW día 9,20 €
Potencia P2 4,6 kW x 10 días x 0,020000 €/kW día 0,92 €
Potencia P2 4,6 kW x 20 días x 0,030000 €/kW día 2,76 €"""


def read_bill(base_lines=ELECTRICITY_LINES, **lines):
    return read_text_bill("\n".join((base_lines | lines).values()))


@pytest.mark.parametrize(
    ("period", "expected_start"),
    [
        ("Periodo de facturación: 2026-10-31 a 2026-11-30", date(2026, 10, 31)),
        ("Período facturado: 31-oct-2026 al 30-nov-2026", date(2026, 10, 31)),
        ("Periodo facturación Desde: 31/10/2026 Hasta: 30/11/2026", date(2026, 10, 31)),
        ("Periodo de facturación: del 1 al 30 de noviembre de 2026", date(2026, 11, 1)),
        ("Periodo de consumo: del 3 de diciembre al 2 de enero de 2027", date(2026, 12, 3)),
    ],
)
def test_date_format_is_read(period, expected_start):
    assert read_bill(period=period).period_start == expected_start


@given(
    day=st.dates(date(2021, 6, 1), date(2026, 11, 29)),
    date_format=st.sampled_from(["%d/%m/%Y", "%d.%m.%y", "%d-%m-%Y", "%Y-%m-%d", "%Y/%m/%d"]),
)
def test_numeric_date_round_trips(day, date_format):
    assert read_bill(period=f"Periodo: {day:{date_format}} - 30/11/2026").period_start == day


@pytest.mark.parametrize(
    ("total", "expected_eur"),
    [
        ("Importe a pagar 81,90 €", 81.9),
        ("Total factura (IVA incluido) € 81,90", 81.9),
        ("Total 67,69 €\nIVA 21% 14,21 €\nTotal a pagar 81,90 €", 81.9),
        ("Total factura 12,30- €", -12.3),
    ],
)
def test_total_is_read(total, expected_eur):
    assert read_bill(total=total).total_eur == expected_eur


def test_bill_with_decimal_points_has_no_thousands_point():
    text = f"CUPS: {CUPS}\nConsumo total: 30.125 kWh\nTotal factura 21.90 €"

    assert read_text_bill(text).energy_kwh == 30.125


def test_price_can_precede_the_kwh():
    assert read_bill(energy="Energía 0,150000 €/kWh x 300 kWh 45,00 €").energy_price_p1 == 0.15


def test_two_power_prices_for_the_same_days_stay_blank():
    bill = read_bill(
        tolls="Peaje P1 4,6 kW x 30 días x 0,075000 €/kW día 10,35 €\n"
        "Peaje P2 4,6 kW x 30 días x 0,002000 €/kW día 0,28 €"
    )

    assert (bill.power_price_p1, bill.has_usable_prices) == (None, False)


def test_repeated_power_lines_count_once():
    summary = ELECTRICITY_LINES["power"].replace("Potencia", "Término fijo")

    assert read_bill(summary=summary).power_price_p1 == 0.1


def test_later_price_is_found_by_date_and_not_by_position():
    bill = read_bill(
        energy="Energía 16/11/2026 - 30/11/2026 200 kWh x 0,150000 €/kWh 30,00 €\n"
        "Energía 01/11/2026 - 15/11/2026 100 kWh x 0,120000 €/kWh 12,00 €"
    )

    assert bill.energy_price_p1 == 0.15


@pytest.mark.parametrize(("label", "expected_price"), [("Energía", 0.08), ("Horas happy", None)])
def test_undated_lines_are_a_price_change_only_under_one_label(label, expected_price):
    bill = read_bill(
        power=SPLIT_POWER,
        energy="Consumo total: 300 kWh\nEnergía 100 kWh x 0,220000 €/kWh 22,00 €\n"
        f"{label} 200 kWh x 0,080000 €/kWh 16,00 €",
    )

    assert bill.energy_price_p1 == expected_price


@pytest.mark.parametrize(
    ("tax", "expected"),
    [("63,68 € 3,26 €", True), ("75,68 € 3,87 €", False), ("54,68 € 2,80 €", False)],
)
def test_prices_are_usable_only_if_they_explain_the_tax_base(tax, expected):
    assert read_bill(tax=f"Impuesto eléctrico 5,11269632 % s/ {tax}").has_usable_prices is expected


def test_monthly_fee_makes_the_prices_unusable():
    bill = read_bill(fee="Cuota de gestión 1 mes x 5,90 €/mes 5,90 €")

    assert (bill.has_usable_prices, bill.warnings) == (False, ["monthly_fee_unknown"])


@pytest.mark.parametrize(
    ("discount", "expected_percent"),
    [
        ("Descuento 10% sobre consumo -4,50 euros", 10),
        ("Bonificación 20% energía -9,00 €", 20),
        ("Promoción de bienvenida -9,00 €", 20),
        ("Descuento de bienvenida -4,50 €\nDescuento por factura electrónica -4,50 €", 20),
        ("Descuentos -4,50 €\nDescuento promocional 10% -4,50 €", 10),
        ("Descuento 50% Servicio Urgencias -2,95 €", None),
        ("Contrata el gas y llévate un descuento de 20,00 €", None),
        ("Descuento plan amigo -20,00 €", None),
        ("Descuento batería virtual -12,00 €", None),
        ("Descuentos acumulados este año: 18,00 €", None),
        ("Descuento ya incluido en el precio: 4,50 €", None),
    ],
)
def test_only_discounts_on_the_tariff_count(discount, expected_percent):
    assert read_bill(discount=discount).energy_discount_percent == expected_percent


@pytest.mark.parametrize(
    "label", ["Energía vertida", "Energía exportada", "Compensación simplificada"]
)
def test_surplus_is_not_taken_as_consumption(label):
    bill = read_bill(surplus=f"{label} 120 kWh x -0,060000 €/kWh -7,20 €")

    assert (bill.energy_kwh, bill.surplus_eur, bill.surplus_price) == (300, 7.2, 0.06)


def test_advertisement_for_panels_is_not_surplus():
    assert read_bill(notice="Te pagamos los excedentes hasta 0,10 €").surplus_eur is None


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Dto. Bono Social 42,5 % -20,10 €", (True, 0.425)),
        ("Bono social vulnerable severo 57,5 % -27,10 €", (True, 0.575)),
        ("Descuento bono social 0,00 €", (False, None)),
        ("Bono social 30 días x 0,019121 €/día 0,57 €", (False, None)),
        ("Regularización financiación bono social -0,57 €", (False, None)),
    ],
)
def test_only_a_granted_social_discount_makes_the_bill_regulated(line, expected):
    bill = read_bill(social_discount=line)

    assert (bill.is_regulated, bill.social_discount_rate) == expected


@pytest.mark.parametrize(
    ("base_lines", "contract"),
    [
        (ELECTRICITY_LINES, "Tipo de contrato: Precio Voluntario para el Pequeño Consumidor"),
        (ELECTRICITY_LINES, "Mercado: regulado"),
        (GAS_LINES, "Tarifa de último recurso: TUR 2"),
    ],
)
def test_regulated_contract_is_recognized(base_lines, contract):
    assert read_bill(base_lines, contract=contract).is_regulated


def test_monthly_gas_fixed_term_is_converted_to_daily():
    bill = read_bill(GAS_LINES, fixed_term="Término fijo 2 meses x 9,125 €/mes 18,25 €")

    assert bill.fixed_daily_eur == 0.3


def test_abbreviated_hydrocarbon_tax_is_not_energy():
    assert read_bill(GAS_LINES, tax="I.E.H. 1.150 kWh x 0,00234 €/kWh 2,69 €").energy_kwh == 1150
