"""Reads a time series as NumPy arrays, without building a Python object for each hour."""

import numpy as np
from django.db.models import Aggregate, BinaryField, QuerySet

from tarifaro.pricing.arrays import FloatArray, IntArray

BIG_ENDIAN_FLOAT64 = ">f8"
BIG_ENDIAN_INT64 = ">i8"
MICROSECONDS_PER_SECOND = 1_000_000
# 2000-01-01T00:00:00Z
POSTGRESQL_EPOCH_SECONDS = 946_684_800


class PackedInstants(Aggregate):
    """Concatenates a column as big-endian int64 microseconds since PostgreSQL's epoch."""

    template = "string_agg(timestamptz_send(%(expressions)s), '')"
    output_field = BinaryField()


class PackedFloats(Aggregate):
    """Concatenates a column as big-endian float64 bytes, with NaN for NULL."""

    template = "string_agg(float8send(coalesce((%(expressions)s)::float8, 'NaN')), '')"
    output_field = BinaryField()


def load_series(rows: QuerySet, field_names: list[str]) -> tuple[IntArray, list[FloatArray]]:
    """Return ascending `hour_start` as epoch seconds, and each field with NaN for NULL."""
    packed_instants, *packed_columns = rows.aggregate(
        instants=PackedInstants("hour_start"),
        **{f"packed_{name}": PackedFloats(name) for name in field_names},
    ).values()
    microseconds = np.frombuffer(packed_instants or b"", BIG_ENDIAN_INT64)
    hour_starts = microseconds // MICROSECONDS_PER_SECOND + POSTGRESQL_EPOCH_SECONDS
    order = np.argsort(hour_starts, kind="stable")
    return hour_starts[order], [
        np.frombuffer(column or b"", BIG_ENDIAN_FLOAT64).astype(np.float64)[order]
        for column in packed_columns
    ]
