from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import models

from tarifaro.bills.documents.content import FILE_EXTENSIONS, MAX_SCANNED_PAGE_COUNT
from tarifaro.core.constraints import build_range_constraint
from tarifaro.core.files import build_user_file_path
from tarifaro.core.models import UuidModel
from tarifaro.supplies.models import Supply

MAX_TOTAL_EUR = 50_000
MAX_ENERGY_KWH = 50_000
KWH_DIGITS: dict[str, Any] = {"max_digits": 9, "decimal_places": 3}


class StoredDocument(UuidModel):
    """A row that may have an uploaded PDF or photo."""

    file = models.FileField(upload_to=build_user_file_path, blank=True)
    content_type = models.CharField(max_length=30, blank=True)
    page_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        abstract = True

    def read_file(self) -> bytes:
        with self.file.open("rb") as file:
            return file.read()


class BillDraft(StoredDocument):
    """What was read from a QR code or a file, until the user confirms it."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="bill_drafts"
    )
    # The supply from which the user started, which the bill may not belong to.
    supply = models.ForeignKey(Supply, null=True, on_delete=models.CASCADE)
    # A serialized ExtractedBill.
    extracted = models.JSONField(default=dict)
    is_recognizing = models.BooleanField(default=False)
    recognized_page_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return str(self.id)

    @property
    def scanned_page_count(self) -> int:
        return min(self.page_count, MAX_SCANNED_PAGE_COUNT)


class Bill(StoredDocument):
    supply = models.ForeignKey(Supply, on_delete=models.CASCADE, related_name="bills")
    supplier_name = models.CharField(max_length=100, blank=True)
    parsed_ok = models.BooleanField(default=False)
    # A cancelling, rectifying, complementary or regularising bill is not the cost of its period.
    is_adjustment = models.BooleanField(default=False)

    # The dates as printed. `period_end` is always billed; see `first_day`.
    period_start = models.DateField()
    period_end = models.DateField()
    includes_start_day = models.BooleanField(default=False)

    total_eur = models.DecimalField(max_digits=7, decimal_places=2)
    energy_kwh = models.DecimalField(**KWH_DIGITS)
    energy_p1_kwh = models.DecimalField(null=True, **KWH_DIGITS)
    energy_p2_kwh = models.DecimalField(null=True, **KWH_DIGITS)
    energy_p3_kwh = models.DecimalField(null=True, **KWH_DIGITS)
    # EUR per kWh, before taxes.
    mean_energy_price = models.FloatField(null=True)
    surplus_eur = models.FloatField(null=True)

    # The consumption after `accumulated_start`, through `accumulated_end`.
    accumulated_start = models.DateField(null=True)
    accumulated_end = models.DateField(null=True)
    accumulated_p1_kwh = models.FloatField(null=True)
    accumulated_p2_kwh = models.FloatField(null=True)
    accumulated_p3_kwh = models.FloatField(null=True)

    # The highest demand in the year that ends at `period_end`.
    max_demand_p1_kw = models.FloatField(null=True)
    max_demand_p2_kw = models.FloatField(null=True)
    contract_end = models.DateField(null=True)
    penalty_end = models.DateField(null=True)

    class Meta:
        ordering = ["-period_end", "-created_at"]
        constraints = [
            models.UniqueConstraint(
                name="bill_period_is_unique_per_supply",
                fields=["supply", "period_start", "period_end"],
                condition=models.Q(is_adjustment=False),
            ),
            models.CheckConstraint(
                name="bill_period_has_a_day",
                condition=models.Q(period_end__gt=models.F("period_start"))
                | models.Q(period_end=models.F("period_start"), includes_start_day=True),
            ),
            models.CheckConstraint(
                name="bill_energy_is_negative_only_in_adjustment",
                condition=models.Q(energy_kwh__gte=0) | models.Q(is_adjustment=True),
            ),
            build_range_constraint("total_eur", -MAX_TOTAL_EUR, MAX_TOTAL_EUR),
            build_range_constraint("energy_kwh", -MAX_ENERGY_KWH, MAX_ENERGY_KWH),
        ]

    def __str__(self) -> str:
        return f"{self.period_start} to {self.period_end}"

    @property
    def user_id(self) -> UUID:
        return self.supply.user_id

    @property
    def first_day(self) -> date:
        """The first billed day. Most suppliers print the day before it."""
        return self.period_start + timedelta(days=0 if self.includes_start_day else 1)

    @property
    def day_count(self) -> int:
        return (self.period_end - self.first_day).days + 1

    @property
    def file_name(self) -> str | None:
        """The name under which the file is downloaded."""
        if not self.file:
            return None
        return f"factura-{self.period_end}.{FILE_EXTENSIONS[self.content_type]}"
