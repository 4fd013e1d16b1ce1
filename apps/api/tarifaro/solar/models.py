from decimal import Decimal

from django.core.validators import BaseValidator, MaxValueValidator, MinValueValidator
from django.db import models

from tarifaro.core.constraints import build_range_constraint
from tarifaro.core.fields import EncryptedTextField
from tarifaro.core.models import UuidModel, list_choices
from tarifaro.solar.inverters.makers import Maker
from tarifaro.supplies.models import Supply

MAX_KWP = 15
MAX_TILT = 90
MAX_AZIMUTH = 360
MAX_BATTERY_KWH = 30
MAX_COST_EUR = 200_000


class SolarLinkStatus(models.TextChoices):
    OK = "ok"
    AUTH_FAILED = "auth_failed"
    UNREACHABLE = "unreachable"


class SolarLink(UuidModel):
    supply = models.OneToOneField(Supply, on_delete=models.CASCADE, related_name="solar_link")
    maker = models.CharField(max_length=16, choices=list_choices(Maker))
    # Credentials and ClientState, as JSON.
    credentials = EncryptedTextField()
    client_state = EncryptedTextField(default="{}")
    status = models.CharField(max_length=16, choices=SolarLinkStatus, default=SolarLinkStatus.OK)
    polled_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.maker} ({self.status})"


class SolarReading(models.Model):
    """A stored PowerFlows."""

    pk = models.CompositePrimaryKey("link_id", "ts")
    link = models.ForeignKey(
        SolarLink, on_delete=models.CASCADE, related_name="readings", db_index=False
    )
    ts = models.DateTimeField()
    pv_w = models.FloatField(null=True)
    load_w = models.FloatField(null=True)
    grid_w = models.FloatField(null=True)
    battery_pct = models.FloatField(null=True)

    class Meta:
        constraints = [build_range_constraint("battery_pct", 0, 100)]

    def __str__(self) -> str:
        return self.ts.isoformat()


def build_validators(maximum: int) -> list[BaseValidator]:
    return [MinValueValidator(Decimal(0)), MaxValueValidator(Decimal(maximum))]


class SolarDesign(UuidModel):
    supply = models.ForeignKey(Supply, on_delete=models.CASCADE, related_name="solar_designs")
    kwp = models.DecimalField(max_digits=4, decimal_places=2, validators=build_validators(MAX_KWP))
    tilt = models.PositiveSmallIntegerField(
        validators=[MaxValueValidator(MAX_TILT)], help_text="Degrees from horizontal."
    )
    azimuth = models.PositiveSmallIntegerField(
        validators=[MaxValueValidator(MAX_AZIMUTH)],
        help_text="Degrees clockwise from north: 180 is south.",
    )
    battery_kwh = models.DecimalField(
        max_digits=4, decimal_places=2, validators=build_validators(MAX_BATTERY_KWH)
    )
    cost_eur = models.DecimalField(
        max_digits=8,
        decimal_places=2,
        null=True,
        validators=build_validators(MAX_COST_EUR),
        help_text="Null selects an indicative cost.",
    )
    # The SolarDesignSummary at calculated_at.
    results = models.JSONField()
    calculated_at = models.DateTimeField()

    class Meta:
        ordering = ["-calculated_at"]
        constraints = [
            build_range_constraint("kwp", 0, MAX_KWP),
            build_range_constraint("tilt", 0, MAX_TILT),
            build_range_constraint("azimuth", 0, MAX_AZIMUTH),
            build_range_constraint("battery_kwh", 0, MAX_BATTERY_KWH),
            build_range_constraint("cost_eur", 0, MAX_COST_EUR),
        ]

    def __str__(self) -> str:
        return f"{self.kwp} kWp, {self.battery_kwh} kWh"
