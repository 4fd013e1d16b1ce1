from django.db import models


class RateCode(models.TextChoices):
    """A `*_rate` is a fraction of 1. The other codes name their unit."""

    ELECTRICITY_TAX = "electricity_tax_rate"
    ELECTRICITY_TAX_MINIMUM = "electricity_tax_minimum_eur_per_kwh"
    VAT_UP_TO_10_KW = "vat_up_to_10_kw_rate"
    VAT_ABOVE_10_KW = "vat_above_10_kw_rate"
    IGIC_UP_TO_10_KW = "igic_up_to_10_kw_rate"
    IGIC_ABOVE_10_KW = "igic_above_10_kw_rate"
    IGIC_SERVICES = "igic_services_rate"
    IPSI_SUPPLY = "ipsi_supply_rate"
    IPSI_SERVICES = "ipsi_services_rate"
    SOCIAL_FINANCING = "social_financing_eur_per_year"
    METER_RENTAL = "meter_rental_eur_per_month"


class RegulatedRate(models.Model):
    code = models.CharField(max_length=50, choices=[(code, code) for code in RateCode.values])
    value = models.DecimalField(max_digits=16, decimal_places=10)
    valid_from = models.DateField()
    valid_to = models.DateField(
        null=True, blank=True, help_text="The last day known. Later, the app shows this date."
    )
    source = models.CharField(max_length=200)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="rate_is_unique_per_date", fields=["code", "valid_from"]),
            models.CheckConstraint(name="rate_is_not_negative", condition=models.Q(value__gte=0)),
            models.CheckConstraint(
                name="rate_is_a_fraction",
                condition=~models.Q(code__endswith="_rate") | models.Q(value__lt=1),
                violation_error_message="A rate is a fraction of 1: enter 21% as 0.21.",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.code} from {self.valid_from}"
