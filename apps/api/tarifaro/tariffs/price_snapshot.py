from datetime import datetime
from functools import cached_property

from django.utils import timezone

from tarifaro.pricing.zones import Zone
from tarifaro.tariffs.market.history import MarketHistory, get_pvpc_field_name, load_market_history
from tarifaro.tariffs.rates import DatedValue, RateTable, load_rates
from tarifaro.tariffs.selectors import TariffOffer, list_catalogue, list_promotions, load_offers


class PriceSnapshot:
    """The catalogue, rates and market prices at `now`, each read once and only if needed.

    Share one instance between the supplies of a batch.
    """

    def __init__(self, now: datetime) -> None:
        self.now = now
        self.today = timezone.localdate(now)
        self.catalogues: dict[str, list[TariffOffer]] = {}
        self.histories: dict[str, MarketHistory] = {}

    def get_catalogue(self, kind: str) -> list[TariffOffer]:
        if kind not in self.catalogues:
            self.catalogues[kind] = load_offers(list_catalogue(kind, self.today))
        return self.catalogues[kind]

    def get_market_history(self, zone: Zone) -> MarketHistory:
        pvpc_field_name = get_pvpc_field_name(zone)
        if pvpc_field_name not in self.histories:
            self.histories[pvpc_field_name] = load_market_history(pvpc_field_name, self.now)
        return self.histories[pvpc_field_name]

    def create_rate_table(self) -> RateTable:
        return RateTable(self.rates, self.today)

    @cached_property
    def rates(self) -> dict[str, DatedValue]:
        return load_rates(self.today)

    @cached_property
    def promoted_supplier_names(self) -> set[str]:
        return set(list_promotions(self.today).values_list("supplier__name", flat=True))
