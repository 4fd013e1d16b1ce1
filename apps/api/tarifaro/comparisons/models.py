from django.db import models

from tarifaro.core.models import UuidModel
from tarifaro.supplies.models import Supply


class MissingData(models.TextChoices):
    """What is needed before a saving can be claimed."""

    CONSUMPTION = "consumption"
    ANNUAL_GAS_KWH = "annual_gas_kwh"
    MARKET_PRICES = "market_prices"
    CURRENT_TARIFF = "current_tariff"
    CURRENT_SURPLUS_PRICE = "current_surplus_price"
    EXPORT_READINGS = "export_readings"


class Comparison(UuidModel):
    """The latest comparison of a supply. Each run replaces the previous one."""

    supply = models.OneToOneField(Supply, on_delete=models.CASCADE)
    run_at = models.DateTimeField()
    # The value of Supply.data_changed_at that this run read.
    data_changed_at = models.DateTimeField()
    missing_data = models.CharField(max_length=30, choices=MissingData, blank=True)
    window_start = models.DateField(null=True)
    window_end = models.DateField(null=True)
    # Some hours of the window come from bills.
    has_estimates = models.BooleanField(default=False)
    current_annual_eur = models.FloatField(null=True)
    best_saving_eur = models.FloatField(null=True)
    # What an hourly-priced best offer saves at the market level of the last 90 days.
    best_recent_saving_eur = models.FloatField(null=True)
    last_month = models.DateField(null=True)
    last_month_eur = models.FloatField(null=True)
    # [{tariff_id, annual_eur, saving_eur}], cheapest first.
    results = models.JSONField(default=list)

    def __str__(self) -> str:
        return self.run_at.isoformat()
