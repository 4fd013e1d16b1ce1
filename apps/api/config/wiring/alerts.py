from typing import Any

import environ

_env = environ.Env()

_BEAT_SCHEDULE: dict[str, Any] = {}
_THROTTLE_RATES: dict[str, str] = {}
