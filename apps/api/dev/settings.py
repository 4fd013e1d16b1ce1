"""The production settings with local defaults, console mail and the test logins."""

import os

from dev.wiring import (
    academy_environment,
    alerts_environment,
    bills_environment,
    meters_environment,
    solar_environment,
    stations_environment,
)

ENVIRONMENT_DEFAULTS = {
    **bills_environment.ENVIRONMENT_DEFAULTS,
    **meters_environment.ENVIRONMENT_DEFAULTS,
    **alerts_environment.ENVIRONMENT_DEFAULTS,
    **solar_environment.ENVIRONMENT_DEFAULTS,
    **stations_environment.ENVIRONMENT_DEFAULTS,
    **academy_environment.ENVIRONMENT_DEFAULTS,
    "ENCRYPTION_KEYS": "aW5zZWN1cmUta2V5LWZvci1kZXZlbG9wbWVudC0wMDA=",
    "SECRET_KEY": "insecure-key-for-development-only-0123456789",
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres://127.0.0.1:5432/tarifaro",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_URL": "consolemail://",
    "EMAIL_FROM": "Tarifaro <hola@tarifaro.test>",
}
for name, value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(name, value)

from config import settings as production  # noqa: E402
from config.settings import *  # noqa: E402, F403

DEBUG = True
SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = False
STATIC_ROOT = None
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev"]

# Repeated end-to-end runs sign in with the same test logins.
production.REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"]["email_codes"] = "20/min"

# The browser preview is served from another port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]
