from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from django.db import transaction

from tarifaro.consumption.models import ConsumptionHour, Source
from tarifaro.consumption.parsing.file import parse_consumption_file
from tarifaro.consumption.readings import HourReading
from tarifaro.supplies.models import Supply
from tarifaro.supplies.services import mark_data_changed


@dataclass(frozen=True)
class ImportSummary:
    hour_count: int
    first_hour_start: datetime
    last_hour_start: datetime
    import_kwh: float
    export_kwh: float | None


def import_consumption_file(supply: Supply, content: bytes, now: datetime) -> ImportSummary:
    time_zone = supply.zone.time_zone
    hours = parse_consumption_file(content, cups=supply.cups, time_zone=time_zone, now=now)
    store_hours(supply, hours, Source.METER, now)

    exports = [hour.export_kwh for hour in hours if hour.export_kwh is not None]
    return ImportSummary(
        hour_count=len(hours),
        first_hour_start=hours[0].hour_start.astimezone(time_zone),
        last_hour_start=hours[-1].hour_start.astimezone(time_zone),
        import_kwh=round(sum(hour.import_kwh for hour in hours), 3),
        export_kwh=round(sum(exports), 3) if exports else None,
    )


@transaction.atomic
def store_hours(
    supply: Supply, hours: Sequence[HourReading], source: Source, now: datetime
) -> None:
    """Upsert `hours`. An unknown export keeps the stored one."""
    # Runs first: its row lock serializes concurrent writers of the supply's hours.
    mark_data_changed(supply, now)
    with_export = [hour for hour in hours if hour.export_kwh is not None]
    without_export = [hour for hour in hours if hour.export_kwh is None]
    upsert_hours(supply, with_export, source, ["import_kwh", "export_kwh"])
    upsert_hours(supply, without_export, source, ["import_kwh"])


def upsert_hours(
    supply: Supply, hours: list[HourReading], source: Source, update_fields: list[str]
) -> None:
    ConsumptionHour.objects.bulk_create(
        (ConsumptionHour(supply_id=supply.id, source=source, **hour._asdict()) for hour in hours),
        batch_size=20_000,
        update_conflicts=True,
        unique_fields=["supply", "hour_start", "source"],
        update_fields=update_fields,
    )
