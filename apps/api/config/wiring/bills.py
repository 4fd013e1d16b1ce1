from typing import Any

from celery.schedules import crontab as _crontab

_BEAT_SCHEDULE: dict[str, Any] = {
    "delete-expired-bill-drafts": {
        "task": "tarifaro.bills.tasks.delete_expired_drafts",
        "schedule": _crontab(minute=25),
    },
}
_THROTTLE_RATES: dict[str, str] = {"bills": "240/min", "bill_files": "60/min"}
