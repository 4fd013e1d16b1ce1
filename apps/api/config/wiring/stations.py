from typing import Any

import environ
from celery.schedules import crontab

_env = environ.Env()

FUEL_PRICES_URL = _env.str("FUEL_PRICES_URL", default="")
CHARGERS_URL = _env.str("CHARGERS_URL", default="")

_BEAT_SCHEDULE: dict[str, Any] = {
    # The ministry publishes every half hour, and DGT once a day at about 10:15.
    "download-fuel-prices": {
        "task": "tarifaro.stations.tasks.download_fuel_prices",
        "schedule": crontab(minute="5,35"),
        "options": {"expires": 25 * 60},
    },
    "download-chargers": {
        "task": "tarifaro.stations.tasks.download_chargers",
        "schedule": crontab(hour=11, minute=15),
    },
}
_THROTTLE_RATES: dict[str, str] = {}
