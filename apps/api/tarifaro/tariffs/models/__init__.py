from tarifaro.tariffs.models.catalogue import (
    Condition,
    EnergyKind,
    PowerPriceUnit,
    Supplier,
    Tariff,
    TariffType,
)
from tarifaro.tariffs.models.rates import RateCode, RegulatedRate

__all__ = [
    "Condition",
    "EnergyKind",
    "PowerPriceUnit",
    "RateCode",
    "RegulatedRate",
    "Supplier",
    "Tariff",
    "TariffType",
]
