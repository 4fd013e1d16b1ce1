from stdnum.es import cups as stdnum_cups

# The optional two-character suffix identifies a metering point, not the supply.
BASE_LENGTH = 20


def get_base_cups(cups: str) -> str:
    """Return the part of `cups` on which two supplies are compared."""
    return stdnum_cups.compact(cups)[:BASE_LENGTH]
