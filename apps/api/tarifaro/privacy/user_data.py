"""Finds a user's rows by following the foreign keys that cascade from User."""

from collections.abc import Iterator

from django.apps import apps
from django.db.models import CASCADE, ForeignKey, Model, Q, QuerySet

from tarifaro.accounts.models import User
from tarifaro.core.files import list_file_fields


def list_user_rows(user: User) -> list[QuerySet]:
    """Return one queryset for each model that can hold data of `user`."""
    return [
        model._base_manager.filter(Q(*((lookup, user.id) for lookup in lookups), _connector=Q.OR))
        for model in apps.get_models()
        if (lookups := list(iterate_owner_lookups(model)))
    ]


def iterate_owner_lookups(model: type[Model], *descendants: type[Model]) -> Iterator[str]:
    """Yield each lookup from `model` to its user's id, such as `supply__user__id`."""
    if model is User:
        yield "id"
    elif model not in descendants:
        for field in model._meta.fields:
            if isinstance(field, ForeignKey) and field.remote_field.on_delete is CASCADE:
                for lookup in iterate_owner_lookups(field.remote_field.model, model, *descendants):
                    yield f"{field.name}__{lookup}"


def list_user_file_names(user: User) -> list[str]:
    file_names = {
        file_name
        for rows in list_user_rows(user)
        for field in list_file_fields(rows.model)
        for file_name in rows.values_list(field.name, flat=True)
    }
    return sorted(filter(None, file_names))
