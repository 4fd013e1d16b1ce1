"""The dev environment defaults, with the production URLs and no shared cache."""

from dev.settings import *  # noqa: F403

ROOT_URLCONF = "config.urls"
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
