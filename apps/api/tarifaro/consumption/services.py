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
    """Upsert `hours`, except where the stored hour is the better reading."""
    # Runs first: its row lock serializes concurrent writers of the supply's hours.
    mark_data_changed(supply, now)
    retained_starts = list_better_stored_hours(supply, hours, source)
    ConsumptionHour.objects.bulk_create(
        (
            ConsumptionHour(supply_id=supply.id, source=source, **hour._asdict())
            for hour in hours
            if hour.hour_start not in retained_starts
        ),
        batch_size=20_000,
        update_conflicts=True,
        unique_fields=["supply", "hour_start", "source"],
        update_fields=["import_kwh", "export_kwh", "is_estimated"],
    )


def list_better_stored_hours(
    supply: Supply, hours: Sequence[HourReading], source: Source
) -> set[datetime]:
    """An unknown export never replaces a surplus, nor an estimate a measurement."""
    stored_starts = supply.hours.filter(source=source).values_list("hour_start", flat=True)
    without_export = {hour.hour_start for hour in hours if hour.export_kwh is None}
    estimated = [hour.hour_start for hour in hours if hour.is_estimated]
    return without_export.intersection(stored_starts.filter(export_kwh__gt=0)).union(
        stored_starts.filter(hour_start__in=estimated, is_estimated=False)
    )
