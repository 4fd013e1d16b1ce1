from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.demo.stations.files import (
    build_fuel_file,
    build_fuel_row,
    build_site,
    generate_charger_file,
)
from tarifaro.stations.parsing.chargers import parse_charger_file
from tarifaro.stations.parsing.fuel import parse_fuel_file
from tarifaro.stations.parsing.opening_hours import parse_charger_hours, parse_fuel_hours
from tarifaro.stations.parsing.values import clean_municipality, convert_upper_case
from tarifaro.stations.records import OpeningHours


def parse_fuel_row(values):
    [(_, record)] = parse_fuel_file(build_fuel_file([build_fuel_row(values)])).entries
    return record


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("L-D: 24H", [(1, 7, ["00:00-24:00"])]),
        ("L-D: 06:00-00:00", [(1, 7, ["06:00-24:00"])]),
        ("L\N{EN DASH}V:\N{NO-BREAK SPACE}24H", [(1, 5, ["00:00-24:00"])]),
        ("L: 24H", [(1, 1, ["00:00-24:00"])]),
        ("S: 08:00-14:00 y 16:00-20:00", [(6, 6, ["08:00-14:00", "16:00-20:00"])]),
        ("L-V: 06:00-22:00; D: 24H", [(1, 5, ["06:00-22:00"]), (7, 7, ["00:00-24:00"])]),
        ("S-L: 24H", [(1, 1, ["00:00-24:00"]), (6, 7, ["00:00-24:00"])]),
        ("L-V: 24H; festivos cerrado", []),
    ],
)
def test_fuel_hours_are_grouped_by_weekday(text, expected):
    assert parse_fuel_hours(text) == [OpeningHours(*values) for values in expected]


@given(st.permutations(["Lunes", "Martes", "Miercoles", "Jueves", "Viernes"]))
def test_charger_hours_are_independent_of_the_order_of_the_days(names):
    text = " ".join(f"{name} (08:30 - 17:30)" for name in names)

    assert parse_charger_hours(text) == [OpeningHours(1, 5, ["08:30-17:30"])]


def test_charger_is_closed_on_a_day_with_an_empty_interval():
    text = "Sábado (00:00 - 23:59) Domingo (00:00 - 00:00)"

    assert parse_charger_hours(text) == [OpeningHours(6, 6, ["00:00-24:00"])]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("BP NARANJO", "BP Naranjo"),
        ("CARRETERA DE LEÓN N-260 KM. 18,2", "Carretera de León N-260 km. 18,2"),
        ("EcoFaro SUR", "EcoFaro SUR"),
    ],
)
def test_upper_case_text_becomes_title_case(text, expected):
    assert convert_upper_case(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Coruña (A)", "A Coruña"), ("Ejido, El", "El Ejido"), ("Escala (l')", "L'Escala")],
)
def test_trailing_article_moves_to_the_front(text, expected):
    assert clean_municipality(text) == expected


def test_decomposed_accents_are_composed():
    assert parse_fuel_row({"Rótulo": "LA PEN\N{COMBINING TILDE}A"}).name == "La Peña"


@given(st.integers(100, 30_000))
def test_price_keeps_its_three_decimals(thousandths):
    text = f"{thousandths // 1000},{thousandths % 1000:03}"

    record = parse_fuel_row({"Precio Gasolina 95 E5": text})

    assert record.prices[0].price_eur == thousandths / 1000


@given(st.sampled_from(list(build_fuel_row({}))), st.text())
def test_any_text_in_a_fuel_row_parses_without_a_nul_character(key, text):
    record = parse_fuel_row({key: f"{text}\0"})

    assert "\0" not in "".join(map(str, vars(record).values()))


@given(st.lists(st.tuples(st.sampled_from(["iec62196T2", "chademo", "unknown"]), st.floats())))
def test_every_connector_is_counted_once(connectors):
    content = b"".join(generate_charger_file([build_site(connectors=connectors)]))

    [(_, record)] = parse_charger_file(BytesIO(content)).entries

    assert sum(group.count for group in record.connectors) == len(connectors)
