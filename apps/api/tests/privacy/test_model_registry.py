"""Fails if a model that holds user data is missing from the export or survives deletion."""

import json
from dataclasses import dataclass
from pathlib import Path

import pytest
from django.conf import settings

from tarifaro.core.files import list_file_fields
from tarifaro.privacy.tasks import delete_closed_accounts
from tests.factories import create_client
from tests.privacy.user_rows import SECRET, USER_MODELS, create_user_rows


@dataclass
class Snapshot:
    row_ids: dict[str, set]
    file_paths: set[Path]


def take_snapshot():
    return Snapshot(
        {
            model._meta.label_lower: set(model.objects.values_list("pk", flat=True))
            for model in USER_MODELS
        },
        {path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()},
    )


def count_added_rows(baseline):
    row_ids = take_snapshot().row_ids
    return {label: len(ids - baseline.row_ids[label]) for label, ids in row_ids.items()}


def count_exported_rows(archive):
    row_counts = {}
    for name in archive.namelist():
        if name.startswith("data/"):
            row_counts[Path(name).stem] = len(json.loads(archive.read(name)))
        elif name.startswith("consumption/"):
            row_counts["consumption.consumptionhour"] = len(archive.read(name).splitlines()) - 1
    return row_counts


@pytest.fixture
def baseline(db):
    """The state with only another user's data."""
    create_user_rows()
    return take_snapshot()


@pytest.fixture
def user(baseline):
    return create_user_rows()


def test_user_has_a_row_in_every_model_that_is_not_shared(user, baseline):
    empty_labels = [label for label, count in count_added_rows(baseline).items() if count == 0]

    assert empty_labels == [], "Add these models to tests/privacy/user_rows.py."


def test_user_has_a_file_in_every_file_field(user):
    empty_fields = [
        str(field)
        for model in USER_MODELS
        for field in list_file_fields(model)
        if not any(model.objects.values_list(field.name, flat=True))
    ]

    assert empty_fields == []


def test_export_has_exactly_the_users_rows_of_every_model(user, baseline, download_export):
    assert count_exported_rows(download_export(user)) == count_added_rows(baseline)


def test_export_has_exactly_the_users_files(user, baseline, download_export):
    archive = download_export(user)

    files = {name: archive.read(name) for name in archive.namelist() if name.startswith("files/")}
    assert files == {
        f"files/{path.relative_to(settings.MEDIA_ROOT)}": path.read_bytes()
        for path in take_snapshot().file_paths - baseline.file_paths
    }


def test_export_has_no_secret(user, download_export):
    archive = download_export(user)

    assert [name for name in archive.namelist() if SECRET.encode() in archive.read(name)] == []


def test_deletion_removes_exactly_the_users_rows_and_files(user, baseline):
    create_client(user).post("/account/deletion")

    delete_closed_accounts()

    assert take_snapshot() == baseline
