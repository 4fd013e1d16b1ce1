"""Reads an administrator's TOML file whose tables hold the fields of a model."""

import tomllib
from typing import Any, TypeVar

from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.db import models

from tarifaro.core.errors import ApplicationError

ModelT = TypeVar("ModelT", bound=models.Model)
Table = dict[str, Any]


class ContentError(ApplicationError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_content", message)


def parse_document(content: bytes, expected_keys: set[str]) -> Table:
    try:
        document = tomllib.loads(content.decode("utf-8-sig"))
    except (UnicodeDecodeError, tomllib.TOMLDecodeError) as error:
        raise ContentError(f"The file is not valid UTF-8 TOML: {error}") from error
    if not document or not document.keys() <= expected_keys:
        raise ContentError(f"Expected tables {sorted(expected_keys)}; found {sorted(document)}.")
    return document


def pop_tables(parent: Table, key: str) -> list[Table]:
    """Remove the `[[key]]` tables from `parent`. `position` defaults to their order."""
    tables = parent.pop(key, [])
    if not isinstance(tables, list) or not all(isinstance(table, dict) for table in tables):
        raise ContentError(f"{key} must be an array of [[{key}]] tables.")
    slugs = [table.get("slug") for table in tables]
    for slug in slugs:
        if not slug or slugs.count(slug) > 1:
            raise ContentError(f"Each [[{key}]] table needs a unique slug; found {slug!r}.")
    return [{"position": index + 1, **table} for index, table in enumerate(tables)]


def save_table(model: type[ModelT], table: Table, **relations: models.Model) -> ModelT:
    """Create the row, or replace the one with the same slug and `relations`, keeping its id."""
    label = f"{model._meta.verbose_name} {table['slug']!r}"
    value_types = {
        field.name: get_value_type(field)
        for field in model._meta.fields
        if field.editable and not field.is_relation
    }
    for key, value in table.items():
        if key not in value_types:
            raise ContentError(f"{label}: key {key!r} is unknown.")
        if type(value) is not value_types[key]:
            raise ContentError(f"{label}: {key} must be of type {value_types[key].__name__}.")

    instance = model._default_manager.filter(slug=table["slug"], **relations).first()
    instance = instance or model(**relations)
    defaults = model()
    for name in value_types:
        setattr(instance, name, table.get(name, getattr(defaults, name)))
    try:
        instance.full_clean()
    except ValidationError as error:
        raise ContentError(f"{label}: {error}") from error
    instance.save()
    return instance


def get_value_type(field: models.Field) -> type:
    match field:
        case ArrayField():
            return list
        case models.IntegerField():
            return int
        case models.BooleanField():
            return bool
        case _:
            return str
