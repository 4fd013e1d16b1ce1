"""Writes everything that is stored about a user as a ZIP archive."""

import csv
import io
import logging
import shutil
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

import orjson
from django.core.files.storage import default_storage
from django.db.models import Field, QuerySet
from rest_framework.utils.encoders import JSONEncoder

from tarifaro.accounts.models import User
from tarifaro.consumption.models import ConsumptionHour
from tarifaro.core.fields import EncryptedTextField
from tarifaro.privacy.user_data import list_user_file_names, list_user_rows
from tarifaro.supplies.models import Supply

logger = logging.getLogger(__name__)

SECRET_NAME_SUFFIXES = ("password", "_hash", "_hashes")
CONSUMPTION_COLUMNS = [
    field.name for field in ConsumptionHour._meta.concrete_fields if not field.is_relation
]


def write_export(user: User, output: IO[bytes]) -> None:
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for rows in list_user_rows(user):
            if rows.model is not ConsumptionHour and rows.exists():
                write_json(archive, rows)
        for supply in user.supplies.all():
            write_consumption_csv(archive, supply)
        for file_name in list_user_file_names(user):
            write_stored_file(archive, file_name)


def write_json(archive: ZipFile, rows: QuerySet) -> None:
    """Write an array one row at a time: an inverter stores 100,000 readings a year."""
    options = rows.model._meta
    field_names = [field.attname for field in options.concrete_fields if not is_secret(field)]
    encode_default = JSONEncoder().default
    with archive.open(f"data/{options.label_lower}.json", "w") as entry:
        entry.write(b"[")
        for index, row in enumerate(rows.values(*field_names).iterator()):
            entry.write((b",\n" if index else b"\n") + orjson.dumps(row, default=encode_default))
        entry.write(b"\n]\n")


def is_secret(field: Field) -> bool:
    return isinstance(field, EncryptedTextField) or field.name.endswith(SECRET_NAME_SUFFIXES)


def write_consumption_csv(archive: ZipFile, supply: Supply) -> None:
    hours = supply.hours.order_by("hour_start", "source").values(*CONSUMPTION_COLUMNS)
    if not hours:
        return
    time_zone = supply.zone.time_zone
    text = io.StringIO()
    writer = csv.DictWriter(text, CONSUMPTION_COLUMNS)
    writer.writeheader()
    for hour in hours:
        writer.writerow(hour | {"hour_start": hour["hour_start"].astimezone(time_zone).isoformat()})
    archive.writestr(f"consumption/{supply.cups}.csv", text.getvalue())


def write_stored_file(archive: ZipFile, file_name: str) -> None:
    try:
        # A ZipInfo defaults to no compression, which PDFs and photos already have.
        with (
            default_storage.open(file_name) as source,
            archive.open(ZipInfo(f"files/{file_name}"), "w") as entry,
        ):
            shutil.copyfileobj(source, entry)
    except FileNotFoundError:
        logger.error("File %s is missing from storage and is left out of an export.", file_name)
