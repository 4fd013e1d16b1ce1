from django.db import models


class MarketPrice(models.Model):
    """The published prices of one hour, in EUR/kWh before taxes. NULL is not yet imported."""

    hour_start = models.DateTimeField(primary_key=True)
    # PVPC prices include tolls and charges.
    pvpc = models.DecimalField(max_digits=9, decimal_places=7, null=True)
    pvpc_ceuta_melilla = models.DecimalField(max_digits=9, decimal_places=7, null=True)
    wholesale = models.DecimalField(max_digits=9, decimal_places=7, null=True)
    surplus = models.DecimalField(max_digits=9, decimal_places=7, null=True)
    updated_at = models.DateTimeField(auto_now=True, db_index=True)

    def __str__(self) -> str:
        return self.hour_start.isoformat()
