"""Stores each user's files in one directory, and deletes a file when its row is deleted."""

from typing import Any
from uuid import UUID

from django.apps import apps
from django.core.files.storage import default_storage
from django.db import models, transaction
from django.db.models.signals import post_delete


def get_user_directory(user_id: UUID) -> str:
    return f"users/{user_id}"


def build_user_file_path(instance: Any, file_name: str) -> str:
    """The `upload_to` of a model that has a `user_id`."""
    return f"{get_user_directory(instance.user_id)}/{file_name}"


def delete_user_directory(user_id: UUID) -> None:
    """This includes a file without a row, which a rolled-back upload leaves."""
    directory = get_user_directory(user_id)
    try:
        _, file_names = default_storage.listdir(directory)
    except FileNotFoundError:
        return
    for file_name in file_names:
        default_storage.delete(f"{directory}/{file_name}")
    default_storage.delete(directory)


def connect_file_deletion() -> None:
    # A receiver turns off bulk deletion for its sender, so only models with files get one.
    for model in apps.get_models():
        if list_file_fields(model):
            post_delete.connect(delete_files_on_commit, sender=model)


def list_file_fields(model: type[models.Model]) -> list[models.FileField]:
    return [field for field in model._meta.fields if isinstance(field, models.FileField)]


def delete_files_on_commit(
    sender: type[models.Model], instance: models.Model, **kwargs: Any
) -> None:
    def delete_files() -> None:
        for field in list_file_fields(sender):
            getattr(instance, field.name).delete(save=False)

    transaction.on_commit(delete_files, robust=True)
