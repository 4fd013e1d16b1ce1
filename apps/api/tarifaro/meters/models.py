from django.db import models

from tarifaro.consumption.models import MAX_HOURLY_KWH
from tarifaro.core.constraints import build_range_constraint
from tarifaro.core.fields import EncryptedTextField
from tarifaro.core.models import UuidModel
from tarifaro.supplies.cups import BASE_LENGTH
from tarifaro.supplies.models import Supply

MAX_DEMAND_KW = MAX_HOURLY_KWH


class LinkProblem(models.TextChoices):
    """Why the latest run did not link or sync."""

    AUTHORIZATION_MISSING = "authorization_missing"
    CUPS_NOT_AUTHORIZED = "cups_not_authorized"
    SUPPLY_NOT_LISTED = "supply_not_listed"
    REQUEST_EXPIRED = "request_expired"
    AUTHORIZATION_LOST = "authorization_lost"
    DATADIS_UNAVAILABLE = "datadis_unavailable"


class MeterLink(UuidModel):
    """One request to read a supply from Datadis. Its state is `Supply.meter_status`."""

    supply = models.OneToOneField(Supply, on_delete=models.CASCADE, related_name="meter_link")
    base_cups = models.CharField(max_length=BASE_LENGTH)
    # Erased when the link closes.
    holder_nif = EncryptedTextField(blank=True)
    # The proof of ownership. NULL until the holder's existing authorizations have been read.
    authorization_end = models.DateField(null=True)
    problem = models.CharField(max_length=30, choices=LinkProblem, blank=True)
    requested_at = models.DateTimeField()
    reminded_at = models.DateTimeField(null=True)
    # NULL once the link has closed.
    next_run_at = models.DateTimeField(null=True, db_index=True)
    is_running = models.BooleanField(default=False)
    checked_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="meter_link_end_date_is_unique_per_cups",
                fields=["base_cups", "authorization_end"],
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class MeterMonth(models.Model):
    """The outcome of a link's latest attempt to read one month."""

    link = models.ForeignKey(MeterLink, on_delete=models.CASCADE, related_name="months")
    month = models.DateField()
    attempted_at = models.DateTimeField()
    # Consecutive attempts that failed or lacked hours. 0 means that the month is complete.
    incomplete_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="meter_month_is_unique", fields=["link", "month"]),
        ]

    def __str__(self) -> str:
        return f"{self.month:%Y-%m}"


class MaximumDemand(models.Model):
    """The highest power that the meter registered in a month, by power period."""

    supply = models.ForeignKey(Supply, on_delete=models.CASCADE, related_name="maximum_demands")
    month = models.DateField()
    demand_p1_kw = models.FloatField(null=True)
    demand_p2_kw = models.FloatField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="maximum_demand_is_unique", fields=["supply", "month"]),
            build_range_constraint("demand_p1_kw", 0, MAX_DEMAND_KW),
            build_range_constraint("demand_p2_kw", 0, MAX_DEMAND_KW),
        ]

    def __str__(self) -> str:
        return f"{self.month:%Y-%m}"


class DatadisLogin(models.Model):
    """The state of one set of operator credentials, shared by every worker."""

    credentials_hash = models.CharField(primary_key=True, max_length=64)
    token = EncryptedTextField(blank=True)
    attempted_at = models.DateTimeField(null=True)
    is_refused = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.credentials_hash


class DatadisQuery(models.Model):
    """A query under the 24-hour rule. It is keyed by a hash, because it outlives its link."""

    query_hash = models.CharField(primary_key=True, max_length=64)
    sent_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.query_hash
