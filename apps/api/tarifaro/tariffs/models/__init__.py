from tarifaro.tariffs.models.choices import Condition, EnergyKind, PowerPriceUnit
from tarifaro.tariffs.models.market import MarketPrice
from tarifaro.tariffs.models.rates import RateCode, RegulatedRate
from tarifaro.tariffs.models.supplier import Promotion, Supplier
from tarifaro.tariffs.models.tariff import Tariff

__all__ = [
    "Condition",
    "EnergyKind",
    "MarketPrice",
    "PowerPriceUnit",
    "Promotion",
    "RateCode",
    "RegulatedRate",
    "Supplier",
    "Tariff",
]
