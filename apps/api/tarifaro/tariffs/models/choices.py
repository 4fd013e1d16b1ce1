from django.db import models


class EnergyKind(models.TextChoices):
    ELECTRICITY = "electricity"
    GAS = "gas"


class Condition(models.TextChoices):
    SECOND_HOME = "second_home"
    SEASONAL = "seasonal"
    SOLAR = "solar"
    ELECTRIC_VEHICLE = "electric_vehicle"


class PowerPriceUnit(models.TextChoices):
    DAY = "day"
    MONTH = "month"
    YEAR = "year"
