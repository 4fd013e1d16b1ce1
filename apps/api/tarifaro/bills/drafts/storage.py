"""Converts an ExtractedBill to and from `BillDraft.extracted`."""

from typing import Any

import orjson
from rest_framework_dataclasses.serializers import DataclassSerializer

from tarifaro.bills.extraction.results import ExtractedBill
from tarifaro.bills.models import BillDraft
from tarifaro.core.validation import validate_input


def serialize_extracted(bill: ExtractedBill) -> dict[str, Any]:
    return orjson.loads(orjson.dumps(bill))


def load_extracted(draft: BillDraft) -> ExtractedBill:
    return validate_input(DataclassSerializer, draft.extracted, dataclass=ExtractedBill)
