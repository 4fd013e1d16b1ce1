from django.db import models

from tarifaro.core.models import UuidModel


class Supplier(UuidModel):
    name = models.CharField(max_length=100, unique=True)
    logo = models.ImageField(upload_to="logos", blank=True)

    class Meta:
        ordering = ["name"]

    def __str__(self) -> str:
        return self.name


class Promotion(UuidModel):
    """Shown on every offer of `supplier`. It never changes a cost or a rank."""

    supplier = models.ForeignKey(Supplier, on_delete=models.CASCADE)
    text = models.CharField(max_length=300, help_text="In Spanish.")
    text_en = models.CharField(max_length=300, blank=True, help_text="Empty shows the Spanish.")
    referral_code = models.CharField(max_length=60, blank=True)
    valid_to = models.DateField()

    def __str__(self) -> str:
        return self.text
