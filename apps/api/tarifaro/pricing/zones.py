from dataclasses import dataclass
from enum import StrEnum
from zoneinfo import ZoneInfo

MADRID = ZoneInfo("Europe/Madrid")


class IndirectTax(StrEnum):
    VAT = "vat"
    IGIC = "igic"
    IPSI = "ipsi"


@dataclass(frozen=True)
class Zone:
    time_zone: ZoneInfo
    indirect_tax: IndirectTax
    peak_clock_hours: tuple[int, ...]


MAINLAND = Zone(MADRID, IndirectTax.VAT, (10, 11, 12, 13, 18, 19, 20, 21))
CANARIES = Zone(ZoneInfo("Atlantic/Canary"), IndirectTax.IGIC, MAINLAND.peak_clock_hours)
CEUTA_AND_MELILLA = Zone(MADRID, IndirectTax.IPSI, (11, 12, 13, 14, 19, 20, 21, 22))

ZONES_BY_PROVINCE = {
    "35": CANARIES,
    "38": CANARIES,
    "51": CEUTA_AND_MELILLA,
    "52": CEUTA_AND_MELILLA,
}


def get_zone(postcode: str) -> Zone:
    return ZONES_BY_PROVINCE.get(postcode[:2], MAINLAND)
