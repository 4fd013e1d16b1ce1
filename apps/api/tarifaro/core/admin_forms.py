from typing import Any

from django import forms
from django.contrib.postgres.fields import ArrayField
from django.db import models

WIDE_TEXT_FIELDS: dict[type[models.Field], dict[str, Any]] = {
    models.CharField: {"widget": forms.TextInput({"class": "vLargeTextField"})},
    # The default delimiter, a comma, occurs inside options.
    ArrayField: {
        "delimiter": "\n",
        "widget": forms.Textarea({"class": "vLargeTextField", "rows": 4}),
    },
}
