from datetime import date, time, timedelta

import pytest

from tarifaro.pricing.zones import CANARIES
from tests.consumption.files import (
    CUPS,
    build_csv,
    build_day_lines,
    build_xlsx,
    build_zip,
    parse_hours,
)

LAST_HOUR = "2026-12-01T23:00+01:00"
IMPORT_LAYOUTS = {
    "cnmc": f"CUPS;Fecha;Hora;Consumo_kWh;Metodo_obtencion\n{CUPS};01/12/2026;24;0,250;R",
    "ufd": f"\ufeffCUPS;Fecha;Hora;Consumo;Metodo_obtencion\n{CUPS}1P;01/12/2026;24;0,25;R",
    "datadis": f'cups;fecha;hora;consumo_kWh\n"{CUPS}";"2026/12/01";"24:00";"0,250"',
    "datadis_after_excel": f"cups;fecha;hora;consumo_kWh\r\n{CUPS};01/12/2026;24:00:00;0,25",
    "endesa": (
        f"CUPS:,{CUPS}\nTarifa:,2.0TD\n\nFecha,Hora,Consumo (Wh),Precio (€/kWh)\n"
        "2026-12-01,23:00-00:00,250,0.15\n,Total (Wh):,250"
    ),
    "endesa_html": (
        "<table><tr><th>Fecha</th><th>Hora</th><th>Consumo (Wh)</th></tr>"
        "<tr><td>2026-12-01</td><td>23:00-00:00</td><td><b>250</b></td></tr></table>"
    ),
}
SOLAR_LAYOUTS = {
    "ide": f"CUPS;FECHA-HORA;CONSUMO Wh;GENERACION Wh;\n{CUPS};2026/12/02 00:00;250;1.000;",
    "edistribucion": "Fecha;Hora;AE_kWh;AS_KWh;AE_AUTOCONS_kWh\n01/12/2026;24;0,25;1;9",
    "edistribucion_catalan": "Data;Hora;AE_kWh;AS_KWh\n01/12/2026;24;0,25;1",
    "ufd": "Fecha;Hora;EHCR (kWh);EHEX (kWh)\n01/12/2026;24;Sin dato;0,75",
    "datadis": "fecha;hora;consumo_kWh;energiaVertida_kWh\n2026/12/01;24:00;0,25;1",
    "anell": "Fecha;Hora;Minuto;ActivaEntrante;ActivaSaliente;R1\n01/12/2026;24;0;0,25;1;0",
}


@pytest.mark.parametrize("text", IMPORT_LAYOUTS.values(), ids=IMPORT_LAYOUTS.keys())
def test_last_label_of_a_day_is_the_hour_from_23(text):
    assert parse_hours(text.encode()) == [(LAST_HOUR, 0.25, None)]


@pytest.mark.parametrize("text", SOLAR_LAYOUTS.values(), ids=SOLAR_LAYOUTS.keys())
def test_import_and_export_are_netted(text):
    assert parse_hours(text.encode()) == [(LAST_HOUR, 0, 0.75)]


def test_excel_date_time_and_number_cells_are_read():
    content = build_xlsx(
        [
            ["Código universal de punto de suministro", "Fecha", "Hora", "Consumo"],
            [CUPS, date(2026, 12, 1), time(23), "0,138"],
            [CUPS, date(2026, 12, 1), timedelta(hours=24), 0.25],
        ]
    )

    assert parse_hours(content) == [
        ("2026-12-01T22:00+01:00", 0.138, None),
        (LAST_HOUR, 0.25, None),
    ]


def test_archive_prefers_the_copy_with_export():
    members = {
        "1_Horario.csv": SOLAR_LAYOUTS["edistribucion"],
        "1_CCH_CONS.csv": IMPORT_LAYOUTS["cnmc"],
        "ayuda.pdf": "%PDF",
    }

    assert parse_hours(build_zip(members)) == [(LAST_HOUR, 0, 0.75)]


def test_quarters_are_added_and_an_incomplete_hour_is_missing():
    lines = build_day_lines("01/12/2026", ["00:15", "00:30", "00:45", "01:00", "01:15"])

    assert parse_hours(build_csv(*lines)) == [("2026-12-01T00:00+01:00", 0.01, None)]


def test_minute_column_splits_the_labelled_hour():
    lines = [f"01/12/2026;24;{minute};0,1" for minute in (0, 15, 30, 45)]

    content = build_csv(*lines, header="Fecha;Hora;Minuto;ActivaEntrante")

    assert parse_hours(content) == [(LAST_HOUR, 0.4, None)]


@pytest.mark.parametrize("labels", [range(24), [*range(1, 24), "0:00"]], ids=["starts", "wrapped"])
def test_other_hour_numbering_gives_the_same_hours(labels):
    hours = parse_hours(build_csv(*build_day_lines("01/12/2026", labels)))

    assert hours == parse_hours(build_csv(*build_day_lines("01/12/2026")))


def test_empty_value_is_a_missing_hour():
    content = build_csv(f"{CUPS};01/12/2026;23;;R", f"{CUPS};01/12/2026;24;0;R")

    assert parse_hours(content) == [(LAST_HOUR, 0, None)]


def test_rows_of_another_supply_are_ignored():
    content = build_csv("ES1234123456789012JY;01/12/2026;24;3;R", f"{CUPS};01/12/2026;24;1;R")

    assert parse_hours(content) == [(LAST_HOUR, 1, None)]


def test_canary_labels_are_canary_time():
    hours = parse_hours(IMPORT_LAYOUTS["cnmc"].encode(), CANARIES.time_zone)

    assert hours == [("2026-12-01T23:00+00:00", 0.25, None)]
