from decimal import Decimal

from django.conf import settings
from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator
from django.db import models
from django.db.models.functions import Left

from tarifaro.core.constraints import build_range_constraint
from tarifaro.core.models import UuidModel, list_choices
from tarifaro.pricing import power
from tarifaro.pricing.gas import MAX_ANNUAL_GAS_KWH
from tarifaro.pricing.social_discount import ANNUAL_LIMITS_KWH, DiscountCategory
from tarifaro.pricing.zones import Zone, get_zone
from tarifaro.supplies.cups import BASE_LENGTH
from tarifaro.tariffs.models import EnergyKind, Tariff

POSTCODE_PATTERN = r"^(0[1-9]|[1-4][0-9]|5[0-2])[0-9]{3}$"
SPAIN_LATITUDE_RANGE = (27, 44)
SPAIN_LONGITUDE_RANGE = (-19, 5)
# The range of the 2.0TD access tariff.
MIN_POWER_KW = Decimal("0.1")
MAX_POWER_KW = Decimal(power.MAX_POWER_KW)
POWER_VALIDATORS = [MinValueValidator(MIN_POWER_KW), MaxValueValidator(MAX_POWER_KW)]


class MeterStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    LINKED = "linked"
    ERROR = "error"


class Supply(UuidModel):
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="supplies"
    )
    kind = models.CharField(max_length=16, choices=EnergyKind, default=EnergyKind.ELECTRICITY)
    cups = models.CharField(max_length=22)
    alias = models.CharField(max_length=60)
    postcode = models.CharField(max_length=5, validators=[RegexValidator(POSTCODE_PATTERN)])
    power_p1_kw = models.DecimalField(
        max_digits=5, decimal_places=3, null=True, validators=POWER_VALIDATORS
    )
    power_p2_kw = models.DecimalField(
        max_digits=5, decimal_places=3, null=True, validators=POWER_VALIDATORS
    )
    annual_gas_kwh = models.PositiveIntegerField(
        null=True, validators=[MaxValueValidator(MAX_ANNUAL_GAS_KWH)]
    )
    current_tariff = models.ForeignKey(Tariff, null=True, on_delete=models.RESTRICT)
    seasonal = models.BooleanField(default=False)
    second_home = models.BooleanField(default=False)
    has_solar = models.BooleanField(default=False)
    has_electric_vehicle = models.BooleanField(default=False)
    social_discount = models.CharField(
        max_length=20, choices=list_choices(DiscountCategory), blank=True
    )
    social_discount_limit_kwh = models.PositiveSmallIntegerField(
        choices=[(limit, str(limit)) for limit in ANNUAL_LIMITS_KWH], default=ANNUAL_LIMITS_KWH[0]
    )
    # Written only by the meters app.
    meter_status = models.CharField(max_length=8, choices=MeterStatus, default=MeterStatus.NONE)
    last_sync_at = models.DateTimeField(null=True)
    # A stored comparison older than this is recomputed.
    data_changed_at = models.DateTimeField()
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.UniqueConstraint(
                "user", Left("cups", BASE_LENGTH), name="supply_cups_is_unique_per_user"
            ),
            models.CheckConstraint(
                name="supply_postcode_is_spanish",
                condition=models.Q(postcode__regex=POSTCODE_PATTERN),
            ),
            models.CheckConstraint(
                name="supply_electricity_has_power",
                condition=models.Q(kind=EnergyKind.GAS)
                | models.Q(power_p1_kw__isnull=False, power_p2_kw__isnull=False),
            ),
            build_range_constraint("annual_gas_kwh", 0, MAX_ANNUAL_GAS_KWH),
            build_range_constraint("power_p1_kw", MIN_POWER_KW, MAX_POWER_KW),
            build_range_constraint("power_p2_kw", MIN_POWER_KW, MAX_POWER_KW),
        ]

    def __str__(self) -> str:
        return self.alias

    @property
    def zone(self) -> Zone:
        return get_zone(self.postcode)


class Postcode(models.Model):
    code = models.CharField(primary_key=True, max_length=5)
    latitude = models.FloatField()
    longitude = models.FloatField()

    class Meta:
        constraints = [
            build_range_constraint("latitude", *SPAIN_LATITUDE_RANGE),
            build_range_constraint("longitude", *SPAIN_LONGITUDE_RANGE),
        ]

    def __str__(self) -> str:
        return self.code
