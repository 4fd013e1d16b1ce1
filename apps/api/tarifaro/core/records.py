"""Reads an administrator's CSV file whose columns are the fields of a model."""

import re
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, TypeVar

from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import NON_FIELD_ERRORS, ValidationError
from django.db import models

from tarifaro.core.cells import (
    normalize_decimal,
    normalize_header,
    parse_boolean,
    parse_date,
    parse_integer,
)
from tarifaro.core.errors import ApplicationError
from tarifaro.core.tables.reader import read_tables

ModelT = TypeVar("ModelT", bound=models.Model)


@dataclass(frozen=True)
class Record:
    """The non-empty cells of one row, by field name."""

    line_number: int
    cells: dict[str, str]

    def validate_instance(self, instance: models.Model) -> None:
        internal_names = [field.name for field in instance._meta.fields if not field.editable]
        try:
            instance.full_clean(exclude=internal_names)
        except ValidationError as error:
            problems = " ".join(
                message if name == NON_FIELD_ERRORS else f"{name}: {message}"
                for name, messages in error.message_dict.items()
                for message in messages
            )
            raise ApplicationError("invalid_row", f"Line {self.line_number}: {problems}") from error


def read_records(content: bytes, model: type[models.Model]) -> list[Record]:
    names_by_header = {
        normalize_header(field.name): field.name for field in model._meta.fields if field.editable
    }
    table = next(iter(read_tables(content)), [])
    rows = ((index + 1, row) for index, row in enumerate(table) if any(row))
    # The generator resumes after the header, so title rows are skipped.
    for _, header in rows:
        if sum(normalize_header(cell) in names_by_header for cell in header) > 1:
            break
    else:
        expected_names = ", ".join(names_by_header.values())
        raise ApplicationError("header_not_found", f"No header row. Columns: {expected_names}.")

    names = [names_by_header.get(normalize_header(cell)) for cell in header]
    for cell, name in zip(header, names, strict=True):
        if cell and (name is None or names.count(name) > 1):
            raise ApplicationError("invalid_column", f"Column {cell!r} is unknown or repeated.")
    return [build_record(line_number, names, row) for line_number, row in rows if row != header]


def build_record(line_number: int, names: list[str | None], row: list[str]) -> Record:
    if any(row[len(names) :]):
        raise ApplicationError("invalid_row", f"Line {line_number}: more cells than columns.")
    cells = {
        name: " ".join(cell.replace("\0", "").split())
        for name, cell in zip(names, row, strict=False)
        if name and cell
    }
    return Record(line_number, cells)


def build_instance(model: type[ModelT], record: Record) -> ModelT:
    """Build an unsaved instance. An empty cell takes the default; relations are left unset."""
    values = {}
    for field in model._meta.fields:
        if field.name in record.cells and not field.is_relation:
            try:
                values[field.name] = parse_cell(field, record.cells[field.name])
            except ValueError as error:
                message = f"Line {record.line_number}: {field.name}: {error}."
                raise ApplicationError("invalid_row", message) from error
    return model(**values)


def parse_cell(field: models.Field, text: str) -> Any:
    match field:
        case ArrayField():
            return [parse_cell(field.base_field, item) for item in re.findall(r"[^\s,;]+", text)]
        case models.DecimalField() | models.FloatField():
            return Decimal(normalize_decimal(text)).normalize()
        case models.IntegerField():
            return parse_integer(text)
        case models.BooleanField():
            return parse_boolean(text)
        case models.DateField():
            return parse_date(text)
        case _:
            return text.lower() if field.choices else text
