from django.db import models

from tarifaro.core.constraints import build_range_constraint
from tarifaro.supplies.models import Supply

# A 2.0TD supply has at most 15 kW; the margin covers a meter that tolerates an excess.
MAX_HOURLY_KWH = 25


class Source(models.TextChoices):
    METER = "meter"
    INVERTER = "inverter"
    BILL = "bill"


class ConsumptionHour(models.Model):
    """One hour from one source, netted. Readers choose between sources by precedence."""

    pk = models.CompositePrimaryKey("supply_id", "hour_start", "source")
    supply = models.ForeignKey(
        Supply, on_delete=models.CASCADE, related_name="hours", db_index=False
    )
    hour_start = models.DateTimeField()
    source = models.CharField(max_length=8, choices=Source)
    import_kwh = models.FloatField()
    # NULL if the source does not report export.
    export_kwh = models.FloatField(null=True)
    # The distributor estimated the hour instead of reading it from the meter.
    is_estimated = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                name="consumption_hour_is_estimated",
                fields=["supply", "hour_start"],
                condition=models.Q(is_estimated=True),
            ),
        ]
        constraints = [
            build_range_constraint("import_kwh", 0, MAX_HOURLY_KWH),
            build_range_constraint("export_kwh", 0, MAX_HOURLY_KWH),
        ]

    def __str__(self) -> str:
        return f"{self.hour_start.isoformat()} ({self.source})"
