"""Builds consumption files in the portals' layouts."""

import io
import zipfile

import openpyxl

from tarifaro.consumption.parsing.file import parse_consumption_file
from tarifaro.pricing.zones import MADRID
from tests.factories import NOW

CUPS = "ES0021000000000001RK"
HEADER = "CUPS;Fecha;Hora;Consumo_kWh;Metodo_obtencion"


def build_csv(*lines, header=HEADER):
    return "\n".join([header, *lines]).encode()


def build_day_lines(day, labels=range(1, 25)):
    """Give row `i` a consumption of `i` Wh, counting from 1."""
    return [f"{CUPS};{day};{label};0,{index + 1:03};R" for index, label in enumerate(labels)]


def build_zip(members):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return output.getvalue()


def build_xlsx(rows, extra_cells=()):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    for reference in extra_cells:
        workbook.active[reference] = 1
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def parse_hours(content, time_zone=MADRID):
    """Return (local start, import, export) for each hour."""
    hours = parse_consumption_file(content, cups=CUPS, time_zone=time_zone, now=NOW)
    return [
        (start.astimezone(time_zone).isoformat(timespec="minutes"), import_kwh, export_kwh)
        for start, import_kwh, export_kwh, _ in hours
    ]
