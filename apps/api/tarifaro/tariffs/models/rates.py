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
    ENERGY_TOLL_P1 = "energy_toll_p1_eur_per_kwh"
    ENERGY_TOLL_P2 = "energy_toll_p2_eur_per_kwh"
    ENERGY_TOLL_P3 = "energy_toll_p3_eur_per_kwh"
    POWER_TOLL_P1 = "power_toll_p1_eur_per_kw_year"
    POWER_TOLL_P2 = "power_toll_p2_eur_per_kw_year"
    PVPC_MARGIN = "pvpc_margin_eur_per_kw_year"
    POWER_EXTENSION_FEE = "power_extension_fee_eur_per_kw"
    POWER_ACCESS_FEE = "power_access_fee_eur_per_kw"
    POWER_CONNECTION_FEE = "power_connection_fee_eur"
    POWER_VERIFICATION_FEE = "power_verification_fee_eur"
    SYSTEM_COSTS = "system_costs_eur_per_kwh"
    LOSS_P1 = "loss_p1_rate"
    LOSS_P2 = "loss_p2_rate"
    LOSS_P3 = "loss_p3_rate"
    EFFICIENCY_FUND = "efficiency_fund_eur_per_kwh"
    MUNICIPAL_TAX = "municipal_tax_rate"
    SOCIAL_DISCOUNT_VULNERABLE = "social_discount_vulnerable_rate"
    SOCIAL_DISCOUNT_SEVERELY_VULNERABLE = "social_discount_severely_vulnerable_rate"
    IPREM = "iprem_eur_per_year"
    GAS_VAT = "gas_vat_rate"
    HYDROCARBON_TAX = "hydrocarbon_tax_eur_per_kwh"
    GAS_METER_RENTAL = "gas_meter_rental_eur_per_month"
    TUR_RL1_FIXED = "tur_rl1_eur_per_month"
    TUR_RL2_FIXED = "tur_rl2_eur_per_month"
    TUR_RL3_FIXED = "tur_rl3_eur_per_month"
    TUR_RL1_ENERGY = "tur_rl1_eur_per_kwh"
    TUR_RL2_ENERGY = "tur_rl2_eur_per_kwh"
    TUR_RL3_ENERGY = "tur_rl3_eur_per_kwh"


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
