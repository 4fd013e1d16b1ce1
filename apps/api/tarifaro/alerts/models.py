from django.db import models

from tarifaro.core.models import UuidModel
from tarifaro.supplies.models import Supply
from tarifaro.tariffs.models import Tariff


class Alert(UuidModel):
    """A cheaper offer for a supply, with the annual amounts as they were at `sent_at`."""

    supply = models.ForeignKey(Supply, on_delete=models.CASCADE, related_name="alerts")
    tariff = models.ForeignKey(Tariff, on_delete=models.CASCADE)
    saving_eur = models.FloatField()
    current_annual_eur = models.FloatField()
    sent_at = models.DateTimeField()
    read = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="alert_saving_is_positive", condition=models.Q(saving_eur__gt=0)
            ),
        ]

    def __str__(self) -> str:
        return self.sent_at.isoformat()


class SupplyCheck(models.Model):
    """When the nightly job last handled a supply, so that an interrupted run can resume."""

    supply = models.OneToOneField(
        Supply, primary_key=True, on_delete=models.CASCADE, related_name="last_check"
    )
    checked_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.checked_at.isoformat()
