from decimal import Decimal

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from tarifaro.core.constraints import build_range_constraint
from tarifaro.core.models import UuidModel

# Far above any real price, so they refuse a price in the wrong unit (cents, or per year).
MAX_ENERGY_PRICE = Decimal(1)
MAX_DAILY_POWER_PRICE = Decimal("0.5")
MAX_MONTHLY_FEE_EUR = Decimal(500)


class EnergyKind(models.TextChoices):
    ELECTRICITY = "electricity"


class TariffType(models.TextChoices):
    FIXED = "fixed"
    TIME_OF_USE = "tou"


class Condition(models.TextChoices):
    SECOND_HOME = "second_home"
    SEASONAL = "seasonal"
    SOLAR = "solar"
    ELECTRIC_VEHICLE = "electric_vehicle"


class PowerPriceUnit(models.TextChoices):
    DAY = "day"
    MONTH = "month"
    YEAR = "year"


class Supplier(UuidModel):
    name = models.CharField(max_length=100, unique=True)
    logo = models.ImageField(upload_to="logos", blank=True)

    class Meta:
        ordering = ["name"]

    def __str__(self) -> str:
        return self.name


class Tariff(UuidModel):
    """A catalogue offer, or the prices that `owner` typed. A price change is a new row.

    Prices exclude taxes. Energy prices are in EUR/kWh and power prices in EUR per kW and day.
    """

    supplier = models.ForeignKey(Supplier, null=True, on_delete=models.PROTECT)
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, editable=False, on_delete=models.CASCADE
    )
    name = models.CharField(max_length=100)
    kind = models.CharField(max_length=16, choices=EnergyKind, default=EnergyKind.ELECTRICITY)
    type = models.CharField(max_length=16, choices=TariffType)

    energy_price_p1 = models.DecimalField(max_digits=9, decimal_places=8, default=0)
    energy_price_p2 = models.DecimalField(max_digits=9, decimal_places=8, default=0)
    energy_price_p3 = models.DecimalField(max_digits=9, decimal_places=8, default=0)
    power_price_p1 = models.DecimalField(max_digits=13, decimal_places=12, default=0)
    power_price_p2 = models.DecimalField(max_digits=13, decimal_places=12, default=0)
    # The unit in which `owner` typed the power prices; they are stored per day regardless.
    power_price_unit = models.CharField(
        max_length=8, choices=PowerPriceUnit, default=PowerPriceUnit.DAY, editable=False
    )
    energy_discount_percent = models.DecimalField(max_digits=5, decimal_places=2, default=0)
    surcharge_price = models.DecimalField(max_digits=9, decimal_places=8, default=0)
    surplus_price = models.DecimalField(
        max_digits=9, decimal_places=8, null=True, blank=True, help_text="Empty if unknown."
    )
    fixed_monthly_eur = models.DecimalField(max_digits=9, decimal_places=6, default=0)

    discount_conditions = ArrayField(
        models.CharField(max_length=20, choices=Condition),
        default=list,
        blank=True,
        help_text=f"A supply must meet all of them. Any of: {', '.join(Condition.values)}.",
    )
    min_power_kw = models.FloatField(null=True, blank=True)
    max_power_kw = models.FloatField(null=True, blank=True)
    min_annual_kwh = models.PositiveIntegerField(null=True, blank=True)
    max_annual_kwh = models.PositiveIntegerField(null=True, blank=True)

    valid_from = models.DateField()
    valid_to = models.DateField(null=True, blank=True, help_text="The last day on offer.")
    checked_on = models.DateField(help_text="When the prices were last verified.")
    url = models.URLField(max_length=300, blank=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="tariff_has_supplier_or_owner",
                condition=Q(supplier__isnull=True) ^ Q(owner__isnull=True),
            ),
            models.CheckConstraint(
                name="tariff_fixed_has_one_energy_price",
                condition=~Q(type=TariffType.FIXED)
                | Q(energy_price_p2=F("energy_price_p1"), energy_price_p3=F("energy_price_p1")),
            ),
            models.CheckConstraint(
                name="tariff_has_energy_prices",
                condition=Q(energy_price_p1__gt=0, energy_price_p2__gt=0, energy_price_p3__gt=0),
            ),
            models.CheckConstraint(
                name="tariff_has_power_price", condition=Q(power_price_p1__gt=0)
            ),
            build_range_constraint("energy_price_p1", 0, MAX_ENERGY_PRICE),
            build_range_constraint("energy_price_p2", 0, MAX_ENERGY_PRICE),
            build_range_constraint("energy_price_p3", 0, MAX_ENERGY_PRICE),
            build_range_constraint("power_price_p1", 0, MAX_DAILY_POWER_PRICE),
            build_range_constraint("power_price_p2", 0, MAX_DAILY_POWER_PRICE),
            build_range_constraint("energy_discount_percent", 0, 100),
            build_range_constraint("surcharge_price", 0, MAX_ENERGY_PRICE),
            build_range_constraint("surplus_price", 0, MAX_ENERGY_PRICE),
            build_range_constraint("fixed_monthly_eur", 0, MAX_MONTHLY_FEE_EUR),
        ]

    def __str__(self) -> str:
        return self.name
