from django.db import models


class LinkedScreen(models.TextChoices):
    """The app screen where the user applies what a text explains."""

    ACCOUNT = "account"
    ADD_SUPPLY = "add_supply"
    BILL_IMPORT = "bill_import"
    BILLS = "bills"
    COMPARE = "compare"
    COMPARE_GAS = "compare_gas"
    CONSUMPTION = "consumption"
    CONSUMPTION_IMPORT = "consumption_import"
    MAP = "map"
    METER_LINK = "meter_link"
    POWER = "power"
    PRICES = "prices"
    SOCIAL_DISCOUNT = "social_discount"
    SOLAR = "solar"
    WEATHER = "weather"


class ContentIcon(models.TextChoices):
    """Ionicons glyph names."""

    BULB = "bulb"
    FLAME = "flame"
    HOME = "home"
    PEOPLE = "people"
    PULSE = "pulse"
    QR_CODE = "qr-code"
    RECEIPT = "receipt"
    SHIELD = "shield-checkmark"
    SPEEDOMETER = "speedometer"
    SUN = "sunny"
    SWAP = "swap-horizontal"
    TIME = "time"
