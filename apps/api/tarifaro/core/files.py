"""Deletes a stored file when its row is deleted, which Django does not do."""

from typing import Any

from django.apps import apps
from django.db import models, transaction
from django.db.models.signals import post_delete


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
