from typing import Any

import environ
from celery.schedules import crontab

_env = environ.Env()

SUPPORT_EMAIL = _env.str("SUPPORT_EMAIL")
# Without these, the app hides the chat link and the webhook refuses every request.
ASSISTANT_URL = _env.str("ASSISTANT_URL", default="")
TELEGRAM_WEBHOOK_SECRET = _env.str("TELEGRAM_WEBHOOK_SECRET", default="")

_BEAT_SCHEDULE: dict[str, Any] = {
    "send-pending-ticket-mail": {
        "task": "tarifaro.support.tasks.send_pending_mail",
        "schedule": crontab(minute="*/5"),
    },
}
_THROTTLE_RATES: dict[str, str] = {"tickets": "10/hour"}
