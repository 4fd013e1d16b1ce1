"""Production settings. Every deployment-specific value comes from the environment."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ

from config import schedule

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
REDIS_URL = env.str("REDIS_URL")
# Fernet keys of EncryptedTextField. The first encrypts, and any of them decrypts.
ENCRYPTION_KEYS = env.list("ENCRYPTION_KEYS")

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "drf_standardized_errors",
    "tarifaro.core",
    "tarifaro.accounts",
    "tarifaro.tariffs",
    "tarifaro.supplies",
    "tarifaro.consumption",
    "tarifaro.meters",
    "tarifaro.bills",
    "tarifaro.comparisons",
    "tarifaro.alerts",
    "tarifaro.solar",
    "tarifaro.stations",
    "tarifaro.weather",
    "tarifaro.academy",
    "tarifaro.support",
    "tarifaro.privacy",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "tarifaro.core.cache_control.forbid_caching",
    "django.middleware.gzip.GZipMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "tarifaro.core.idempotency.IdempotencyMiddleware",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]
AUTH_USER_MODEL = "accounts.User"
# Only administrators have a password.
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "Europe/Madrid"

# HTTPS. uvicorn takes the scheme from the reverse proxy's X-Forwarded-Proto header.
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 10,
    # The default lets reconnection back off for minutes. After this, the next request reconnects.
    "reconnect_timeout": 3,
}

# The cache holds only rate-limit counters, so requests are served while Redis is down.
CACHES: dict[str, Any] = {
    "default": {
        "BACKEND": "django_redis.cache.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"IGNORE_EXCEPTIONS": True, "SOCKET_CONNECT_TIMEOUT": 1, "SOCKET_TIMEOUT": 1},
    },
}
DJANGO_REDIS_LOG_IGNORED_EXCEPTIONS = True
CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # A receive blocks for 5 seconds, so socket_timeout must be longer.
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 2, "socket_timeout": 15}]
        },
    },
}

STATIC_URL = "static/"
STATIC_ROOT: Path | None = BASE_DIR / "static"
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
# Files go to MEDIA_ROOT, or to an S3-compatible bucket if one is named.
AWS_STORAGE_BUCKET_NAME = env.str("AWS_STORAGE_BUCKET_NAME", default="")
AWS_S3_ENDPOINT_URL = env.str("AWS_S3_ENDPOINT_URL", default=None)
STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage"
        if AWS_STORAGE_BUCKET_NAME
        else "django.core.files.storage.FileSystemStorage"
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")

# Outside data is downloaded only from the publishers whose URL is set.
ESIOS_URL = env.str("ESIOS_URL", default="")
ESIOS_TOKEN = env.str("ESIOS_TOKEN", default="")
OMIE_URL = env.str("OMIE_URL", default="")
AEMET_URL = env.str("AEMET_URL", default="")
AEMET_API_KEY = env.str("AEMET_API_KEY", default="")
FUEL_PRICES_URL = env.str("FUEL_PRICES_URL", default="")
CHARGERS_URL = env.str("CHARGERS_URL", default="")

# The operator's own Datadis account, which households authorize.
DATADIS_URL = env.str("DATADIS_URL", default="")
DATADIS_USERNAME = env.str("DATADIS_USERNAME", default="")
DATADIS_PASSWORD = env.str("DATADIS_PASSWORD", default="")

# The inverter makers' clouds, called only for a user who links an inverter.
HUAWEI_URL = env.str("HUAWEI_URL", default="https://{server}.fusionsolar.huawei.com/thirdData")
SOLAX_URL = env.str("SOLAX_URL", default="https://global.solaxcloud.com")
FOXESS_URL = env.str("FOXESS_URL", default="https://www.foxesscloud.com")

# A sign-in provider is offered only on the platforms whose client id is set.
GOOGLE_ANDROID_CLIENT_ID = env.str("GOOGLE_ANDROID_CLIENT_ID", default="")
GOOGLE_IOS_CLIENT_ID = env.str("GOOGLE_IOS_CLIENT_ID", default="")
APPLE_CLIENT_ID = env.str("APPLE_CLIENT_ID", default="")
JWKS_URLS = {
    "google": env.str("GOOGLE_JWKS_URL", default="https://www.googleapis.com/oauth2/v3/certs"),
    "apple": env.str("APPLE_JWKS_URL", default="https://appleid.apple.com/auth/keys"),
}

# Without these, the app hides the chat link and the webhook refuses every request.
ASSISTANT_URL = env.str("ASSISTANT_URL", default="")
TELEGRAM_WEBHOOK_SECRET = env.str("TELEGRAM_WEBHOOK_SECRET", default="")

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["tarifaro.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["tarifaro.core.parsers.OrjsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["tarifaro.core.renderers.OrjsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["rest_framework.throttling.ScopedRateThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        "sign_in": "30/min",
        "email_codes": "10/hour",
        "uploads": "60/hour",
        "comparisons": "120/min",
        "bills": "240/min",
        "bill_files": "60/min",
        "meter_links": "20/day",
        "meter_syncs": "30/hour",
        "inverter_links": "20/hour",
        "solar_designs": "120/min",
        "tickets": "10/hour",
        "exports": "10/hour",
    },
    "NUM_PROXIES": 0,
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "COERCE_DECIMAL_TO_STRING": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
DRF_STANDARDIZED_ERRORS = {"EXCEPTION_HANDLER_CLASS": "tarifaro.core.error_handler.ErrorHandler"}
SPECTACULAR_SETTINGS = {
    "TITLE": "Tarifaro API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": ["tarifaro.core.openapi.add_error_responses"],
}
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
}

CELERY_BROKER_URL = REDIS_URL
CELERY_TIMEZONE = TIME_ZONE
# A task is redelivered if its worker dies, so every task must be idempotent.
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BEAT_SCHEDULE = schedule.BEAT_SCHEDULE
NIGHTLY_COMPARISON_HOUR = schedule.NIGHTLY_COMPARISON_HOUR

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "{asctime} {levelname} {name} {message}", "style": "{"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": []},
        "tarifaro": {"level": "INFO"},
        # At INFO, httpx logs request URLs, whose query can hold an ID number or a token.
        "httpx": {"level": "WARNING"},
    },
}
