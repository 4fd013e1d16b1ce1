import re
from typing import NamedTuple


class KnownSupplier(NamedTuple):
    name: str
    # The numbers after "R2-" in the CNMC's register.
    codes: tuple[int, ...]
    # Specific enough not to match the group's distributor, which other suppliers' bills name.
    name_pattern: str


SUPPLIERS = (
    KnownSupplier("Endesa", (1,), r"endesa energia\b(?! xxi)"),
    KnownSupplier("Iberdrola", (515,), r"iberdrola clientes"),
    KnownSupplier("Naturgy", (911,), r"naturgy (?:clientes|iberia)"),
    KnownSupplier("Repsol", (243,), r"repsol comercializadora"),
    KnownSupplier("TotalEnergies", (182, 687), r"totalenergies"),
    KnownSupplier("Octopus Energy", (760,), r"octopus energy"),
    KnownSupplier("Holaluz", (408,), r"holaluz"),
    KnownSupplier("Energía XXI", (292,), r"energia xxi"),
    KnownSupplier("Curenergía", (329,), r"curenergia"),
)


def find_supplier_by_code(code: str) -> str | None:
    match = re.fullmatch(r"R2-(\d{3,4})", code)
    names = (supplier.name for supplier in SUPPLIERS if match and int(match[1]) in supplier.codes)
    return next(names, None)


def find_supplier_in_text(text: str) -> str | None:
    names = [supplier.name for supplier in SUPPLIERS if re.search(supplier.name_pattern, text)]
    return names[0] if len(names) == 1 else None
