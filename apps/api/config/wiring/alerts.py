from typing import Any

import environ
from celery.schedules import crontab

_env = environ.Env()

# A provider is offered only on the platforms whose client id is set.
GOOGLE_ANDROID_CLIENT_ID = _env.str("GOOGLE_ANDROID_CLIENT_ID", default="")
GOOGLE_IOS_CLIENT_ID = _env.str("GOOGLE_IOS_CLIENT_ID", default="")
APPLE_CLIENT_ID = _env.str("APPLE_CLIENT_ID", default="")
JWKS_URLS = {
    "google": _env.str("GOOGLE_JWKS_URL", default="https://www.googleapis.com/oauth2/v3/certs"),
    "apple": _env.str("APPLE_JWKS_URL", default="https://appleid.apple.com/auth/keys"),
}

NIGHTLY_COMPARISON_HOUR = 5

_BEAT_SCHEDULE: dict[str, Any] = {
    "start-nightly-comparison": {
        "task": "tarifaro.alerts.tasks.start_nightly_comparison",
        "schedule": crontab(hour=NIGHTLY_COMPARISON_HOUR, minute=0),
    },
    "resume-nightly-comparison": {
        "task": "tarifaro.alerts.tasks.resume_nightly_comparison",
        "schedule": crontab(minute=50),
        "options": {"expires": 3600},
    },
    "delete-old-alerts": {
        "task": "tarifaro.alerts.tasks.delete_old_alerts",
        "schedule": crontab(hour=2, minute=30),
    },
    "delete-closed-accounts": {
        "task": "tarifaro.privacy.tasks.delete_closed_accounts",
        "schedule": crontab(minute="*/5"),
        "options": {"expires": 300},
    },
}
_THROTTLE_RATES: dict[str, str] = {"exports": "10/hour"}
