from datetime import datetime
from io import BytesIO

from dev.demo.stations.files import build_fuel_file, generate_charger_file
from dev.demo.stations.generation import generate_fuel_rows, generate_sites
from tarifaro.pricing.zones import MADRID
from tarifaro.stations.importing import import_charger_file, import_fuel_file
from tarifaro.stations.models import Station

STATION_COUNT = 1200


def seed_stations(now: datetime) -> None:
    """Publish the demo stations as of `now`, unless real ones have been imported."""
    if Station.objects.exclude(external_id__startswith="demo-").exists():
        return
    local_time = f"{now.astimezone(MADRID):%d/%m/%Y %H:%M:%S}"
    import_fuel_file(BytesIO(build_fuel_file(list(generate_fuel_rows(STATION_COUNT)), local_time)))
    chunks = generate_charger_file(generate_sites(STATION_COUNT), now.isoformat())
    import_charger_file(BytesIO(b"".join(chunks)))
