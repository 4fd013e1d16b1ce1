from datetime import date, datetime
from typing import NamedTuple


class LabelledReading(NamedTuple):
    """An interval as portals label it: a local date and the minute of that day at which it ends."""

    day: date
    end_minute: int
    import_kwh: float
    export_kwh: float | None
    is_estimated: bool = False


class HourReading(NamedTuple):
    hour_start: datetime
    import_kwh: float
    export_kwh: float | None
    is_estimated: bool = False
