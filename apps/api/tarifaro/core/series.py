"""Reads a time series as NumPy arrays, without building a Python object for each hour."""

import numpy as np
from django.db.models import Aggregate, BinaryField, FloatField, Func, QuerySet, Value

from tarifaro.pricing.arrays import FloatArray, IntArray

BIG_ENDIAN_FLOAT64 = ">f8"


class PackedFloats(Aggregate):
    """Concatenates a column as big-endian float64 bytes, with NaN for NULL."""

    template = "string_agg(float8send(coalesce((%(expressions)s)::float8, 'NaN')), '')"
    output_field = BinaryField()


def load_series(rows: QuerySet, field_names: list[str]) -> tuple[IntArray, list[FloatArray]]:
    """Return ascending `hour_start` as epoch seconds, and each field with NaN for NULL."""
    epoch = Func(Value("epoch"), "hour_start", function="date_part", output_field=FloatField())
    columns = rows.aggregate(
        epochs=PackedFloats(epoch), **{f"packed_{name}": PackedFloats(name) for name in field_names}
    )
    hour_starts, *values = (
        np.frombuffer(column or b"", BIG_ENDIAN_FLOAT64).astype(np.float64)
        for column in columns.values()
    )
    order = np.argsort(hour_starts, kind="stable")
    return hour_starts[order].astype(np.int64), [column[order] for column in values]
