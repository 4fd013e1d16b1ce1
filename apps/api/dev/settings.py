"""The production settings with local defaults, console mail and the test logins."""

import os

from dev.fakes import datadis

# The development API also serves the fake outside services.
FAKES_URL = os.environ.get("DEV_API_URL", "http://127.0.0.1:8000") + "/fakes"

ENVIRONMENT_DEFAULTS = {
    "ENCRYPTION_KEYS": "aW5zZWN1cmUta2V5LWZvci1kZXZlbG9wbWVudC0wMDA=",
    "SECRET_KEY": "insecure-key-for-development-only-0123456789",
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres://127.0.0.1:5432/tarifaro",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_URL": "consolemail://",
    "EMAIL_FROM": "Tarifaro <hola@tarifaro.test>",
    "DATADIS_URL": f"{FAKES_URL}/datadis/",
    "DATADIS_USERNAME": datadis.OPERATOR_NIF,
    "DATADIS_PASSWORD": datadis.OPERATOR_PASSWORD,
    "GOOGLE_ANDROID_CLIENT_ID": "fake-google-android-client",
    "GOOGLE_IOS_CLIENT_ID": "fake-google-ios-client",
    "APPLE_CLIENT_ID": "fake-apple-client",
    "GOOGLE_JWKS_URL": f"{FAKES_URL}/id-provider/keys",
    "APPLE_JWKS_URL": f"{FAKES_URL}/id-provider/keys",
    "HUAWEI_URL": f"{FAKES_URL}/huawei",
    "SOLAX_URL": f"{FAKES_URL}/solax",
    "FOXESS_URL": f"{FAKES_URL}/foxess",
    "SUPPORT_EMAIL": "soporte@tarifaro.test",
    "ASSISTANT_URL": f"{FAKES_URL}/telegram",
    "TELEGRAM_WEBHOOK_SECRET": "insecure-secret-for-development",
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
