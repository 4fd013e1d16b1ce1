from dataclasses import fields
from datetime import timedelta
from uuid import uuid4

from django.db import transaction

from tarifaro.core.errors import ApplicationError
from tarifaro.core.records import Record, build_instance, read_records
from tarifaro.pricing.offers import Offer
from tarifaro.tariffs.models import RegulatedRate, Supplier, Tariff

PRICE_FIELD_NAMES = [field.name for field in fields(Offer)]


@transaction.atomic
def import_rates(content: bytes) -> int:
    """Store the rates of a CSV file, or none of them. Return the row count."""
    records = read_records(content, RegulatedRate)
    for record in records:
        rate = build_instance(RegulatedRate, record)
        RegulatedRate.objects.filter(code=rate.code, valid_from=rate.valid_from).delete()
        record.validate_instance(rate)
        rate.save()
    return len(records)


@transaction.atomic
def import_tariffs(content: bytes) -> int:
    """Store the offers of a CSV file, or none of them. Return the row count."""
    records = read_records(content, Tariff)
    for record in records:
        import_tariff(record)
    return len(records)


def import_tariff(record: Record) -> None:
    tariff = build_instance(Tariff, record)
    if supplier_name := record.cells.get("supplier"):
        tariff.supplier, _ = Supplier.objects.get_or_create(
            name__iexact=supplier_name, defaults={"name": supplier_name}
        )
    record.validate_instance(tariff)

    versions = Tariff.objects.filter(
        supplier=tariff.supplier,
        name__iexact=tariff.name,
        kind=tariff.kind,
        gas_toll_band=tariff.gas_toll_band,
    )
    latest = versions.order_by("valid_from", "updated_at").last()
    if latest and tariff.valid_from < latest.valid_from:
        raise ApplicationError(
            "invalid_row",
            f"Line {record.line_number}: valid_from {tariff.valid_from} precedes that of the "
            f"stored version, {latest.valid_from}.",
        )
    save_tariff_version(tariff, latest)


@transaction.atomic
def save_tariff_version(tariff: Tariff, previous: Tariff | None) -> None:
    """Overwrite `previous` if the prices are equal; otherwise close it and insert a new row.

    A supply that references `previous` thus keeps the prices it signed.
    """
    if previous and has_equal_prices(tariff, previous):
        tariff.id = previous.id
        tariff.save(force_update=True)
        return
    if previous:
        last_day = tariff.valid_from - timedelta(days=1)
        previous.valid_to = min(previous.valid_to or last_day, last_day)
        previous.save()
    tariff.id = uuid4()
    tariff.save(force_insert=True)


def has_equal_prices(first: Tariff, second: Tariff) -> bool:
    return all(getattr(first, name) == getattr(second, name) for name in PRICE_FIELD_NAMES)
