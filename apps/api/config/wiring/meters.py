from typing import Any

import environ
from celery.schedules import crontab

_env = environ.Env()

# The operator's own Datadis account, which households authorize.
DATADIS_URL = _env.str("DATADIS_URL", default="")
DATADIS_USERNAME = _env.str("DATADIS_USERNAME", default="")
DATADIS_PASSWORD = _env.str("DATADIS_PASSWORD", default="")
AEMET_URL = _env.str("AEMET_URL", default="")
AEMET_API_KEY = _env.str("AEMET_API_KEY", default="")

_BEAT_SCHEDULE: dict[str, Any] = {
    "run-due-meter-links": {
        "task": "tarifaro.meters.tasks.run_due_meter_links",
        "schedule": crontab(minute="*/5"),
    },
    "send-meter-reminders": {
        "task": "tarifaro.meters.tasks.send_meter_reminders",
        "schedule": crontab(hour="9-20", minute=25),
    },
    "download-recent-weather": {
        "task": "tarifaro.weather.tasks.download_recent_weather",
        "schedule": crontab(hour=7, minute=50),
    },
}
_THROTTLE_RATES: dict[str, str] = {"meter_links": "20/day", "meter_syncs": "30/hour"}
