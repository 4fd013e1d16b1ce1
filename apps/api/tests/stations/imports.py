from io import BytesIO

from dev.demo.stations.files import build_fuel_file, build_fuel_row, generate_charger_file
from tarifaro.stations.importing import import_charger_file, import_fuel_file


def import_fuel_rows(*rows):
    """Import one station for each dict of overrides. Ids count from 1."""
    rows = [build_fuel_row({"IDEESS": str(index + 1)} | row) for index, row in enumerate(rows)]
    return import_fuel_file(BytesIO(build_fuel_file(rows)))


def import_sites(*sites):
    return import_charger_file(BytesIO(b"".join(generate_charger_file(sites))))
