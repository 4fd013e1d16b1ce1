from typing import Any

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models

from tarifaro.core.models import UuidModel, list_choices
from tarifaro.pricing.gas import GasBand
from tarifaro.pricing.offers import SpecialRule, TariffType
from tarifaro.tariffs.models.choices import Condition, EnergyKind, PowerPriceUnit
from tarifaro.tariffs.models.supplier import Supplier
from tarifaro.tariffs.models.tariff_constraints import TARIFF_CONSTRAINTS

PRICE_DIGITS: dict[str, Any] = {"max_digits": 11, "decimal_places": 8}


class Tariff(UuidModel):
    """A catalogue offer, or the prices that `owner` typed. A price change is a new row.

    The price fields are those of `pricing.offers.Offer`; docs/catalogue.md describes each field.
    """

    supplier = models.ForeignKey(Supplier, null=True, on_delete=models.PROTECT)
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, editable=False, on_delete=models.CASCADE
    )
    name = models.CharField(max_length=100)
    kind = models.CharField(max_length=16, choices=EnergyKind, default=EnergyKind.ELECTRICITY)
    type = models.CharField(max_length=16, choices=list_choices(TariffType))

    energy_price_p1 = models.DecimalField(default=0, **PRICE_DIGITS)
    energy_price_p2 = models.DecimalField(default=0, **PRICE_DIGITS)
    energy_price_p3 = models.DecimalField(default=0, **PRICE_DIGITS)
    power_price_p1 = models.DecimalField(max_digits=13, decimal_places=12, default=0)
    power_price_p2 = models.DecimalField(max_digits=13, decimal_places=12, default=0)
    # The unit in which `owner` typed the power prices; they are stored per day regardless.
    power_price_unit = models.CharField(
        max_length=8, choices=PowerPriceUnit, default=PowerPriceUnit.DAY, editable=False
    )
    index_margin_price = models.DecimalField(default=0, **PRICE_DIGITS)
    energy_discount_percent = models.DecimalField(max_digits=5, decimal_places=2, default=0)
    surcharge_price = models.DecimalField(default=0, **PRICE_DIGITS)
    fixed_monthly_eur = models.DecimalField(default=0, **PRICE_DIGITS)
    fixed_daily_eur = models.DecimalField(default=0, **PRICE_DIGITS)

    is_introductory = models.BooleanField(default=False)
    intro_month_count = models.PositiveSmallIntegerField(null=True, blank=True)
    later_energy_price_p1 = models.DecimalField(null=True, blank=True, **PRICE_DIGITS)
    later_energy_price_p2 = models.DecimalField(null=True, blank=True, **PRICE_DIGITS)
    later_energy_price_p3 = models.DecimalField(null=True, blank=True, **PRICE_DIGITS)

    special_rule = models.CharField(max_length=30, choices=list_choices(SpecialRule), blank=True)
    special_energy_price = models.DecimalField(default=0, **PRICE_DIGITS)
    special_hour_count = models.PositiveSmallIntegerField(default=0)
    special_hours = ArrayField(models.IntegerField(), default=list, blank=True)
    special_weekdays = ArrayField(models.IntegerField(), default=list, blank=True)
    special_months = ArrayField(models.IntegerField(), default=list, blank=True)

    surplus_price = models.DecimalField(
        null=True, blank=True, help_text="Empty if unknown.", **PRICE_DIGITS
    )
    has_indexed_surplus = models.BooleanField(default=False)
    surplus_fee_price = models.DecimalField(default=0, **PRICE_DIGITS)
    surplus_cap_excludes_tolls = models.BooleanField(default=False)
    virtual_battery_percent = models.DecimalField(max_digits=5, decimal_places=2, default=0)
    virtual_battery_monthly_eur = models.DecimalField(default=0, **PRICE_DIGITS)

    discount_conditions = ArrayField(
        models.CharField(max_length=20, choices=Condition),
        default=list,
        blank=True,
        help_text=f"A supply must meet all of them. Any of: {', '.join(Condition.values)}.",
    )
    gas_toll_band = models.CharField(max_length=3, choices=list_choices(GasBand), blank=True)
    min_power_kw = models.FloatField(null=True, blank=True)
    max_power_kw = models.FloatField(null=True, blank=True)
    min_annual_kwh = models.PositiveIntegerField(null=True, blank=True)
    max_annual_kwh = models.PositiveIntegerField(null=True, blank=True)
    minimum_term_months = models.PositiveSmallIntegerField(
        null=True, blank=True, help_text="0 for none; empty if unknown."
    )
    new_customers_only = models.BooleanField(default=False)

    valid_from = models.DateField()
    valid_to = models.DateField(null=True, blank=True, help_text="The last day on offer.")
    checked_on = models.DateField(help_text="When the prices were last verified.")
    url = models.URLField(max_length=300, blank=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = TARIFF_CONSTRAINTS

    def __str__(self) -> str:
        return self.name
