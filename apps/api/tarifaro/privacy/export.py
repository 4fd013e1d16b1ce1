"""Writes everything that is stored about a user as a ZIP archive."""

import csv
import io
import logging
import shutil
from datetime import datetime
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

import orjson
from django.core.files.storage import default_storage
from django.db.models import Field, QuerySet
from django.utils import timezone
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


class DatedArchive(ZipFile):
    """ZipFile.open would date each entry 1980."""

    def __init__(self, output: IO[bytes], now: datetime) -> None:
        super().__init__(output, "w")
        self.date_time = timezone.localtime(now).timetuple()[:6]

    def open_entry(self, name: str, compress_type: int = ZIP_DEFLATED) -> IO[bytes]:
        info = ZipInfo(name, self.date_time)
        info.compress_type = compress_type
        return self.open(info, "w")


def write_export(user: User, output: IO[bytes], now: datetime) -> None:
    with DatedArchive(output, now) as archive:
        for rows in list_user_rows(user):
            if rows.model is not ConsumptionHour and rows.exists():
                write_json(archive, rows)
        for supply in user.supplies.all():
            write_consumption_csv(archive, supply)
        for file_name in list_user_file_names(user):
            write_stored_file(archive, file_name)


def write_json(archive: DatedArchive, rows: QuerySet) -> None:
    """Write an array with one row per line."""
    options = rows.model._meta
    field_names = [field.attname for field in options.concrete_fields if not is_secret(field)]
    encode_default = JSONEncoder().default
    with archive.open_entry(f"data/{options.label_lower}.json") as entry:
        entry.write(b"[")
        for index, row in enumerate(rows.values(*field_names).iterator()):
            entry.write((b",\n" if index else b"\n") + orjson.dumps(row, default=encode_default))
        entry.write(b"\n]\n")


def is_secret(field: Field) -> bool:
    return isinstance(field, EncryptedTextField) or field.name.endswith(SECRET_NAME_SUFFIXES)


def write_consumption_csv(archive: DatedArchive, supply: Supply) -> None:
    hours = supply.hours.order_by("hour_start", "source").values(*CONSUMPTION_COLUMNS)
    if not hours:
        return
    time_zone = supply.zone.time_zone
    text = io.StringIO()
    writer = csv.DictWriter(text, CONSUMPTION_COLUMNS)
    writer.writeheader()
    for hour in hours:
        writer.writerow(hour | {"hour_start": hour["hour_start"].astimezone(time_zone).isoformat()})
    with archive.open_entry(f"consumption/{supply.cups}.csv") as entry:
        entry.write(text.getvalue().encode())


def write_stored_file(archive: DatedArchive, file_name: str) -> None:
    try:
        # PDFs and photos are already compressed.
        with (
            default_storage.open(file_name) as source,
            archive.open_entry(f"files/{file_name}", ZIP_STORED) as entry,
        ):
            shutil.copyfileobj(source, entry)
    except FileNotFoundError:
        logger.error("File %s is missing from storage and is left out of an export.", file_name)
