"""Reads a time series as NumPy arrays; one row per hour through the ORM costs ten times more."""

import numpy as np
from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import FloatField, Func, QuerySet, Value

from tarifaro.pricing.arrays import FloatArray, IntArray


def load_series(rows: QuerySet, field_names: list[str]) -> tuple[IntArray, list[FloatArray]]:
    """Return ascending `hour_start` as epoch seconds, and each field with NaN for NULL."""
    epoch = Func(Value("epoch"), "hour_start", function="date_part", output_field=FloatField())
    columns = rows.aggregate(
        epochs=ArrayAgg(epoch), **{f"{name}_values": ArrayAgg(name) for name in field_names}
    )
    hour_starts, *values = (np.array(column or [], np.float64) for column in columns.values())
    order = np.argsort(hour_starts, kind="stable")
    return hour_starts[order].astype(np.int64), [column[order] for column in values]
