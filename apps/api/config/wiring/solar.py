from typing import Any

import environ

_env = environ.Env()

# The inverter makers' clouds, called only for a user who links an inverter.
HUAWEI_URL = _env.str("HUAWEI_URL", default="https://{server}.fusionsolar.huawei.com/thirdData")
SOLAX_URL = _env.str("SOLAX_URL", default="https://global.solaxcloud.com")
FOXESS_URL = _env.str("FOXESS_URL", default="https://www.foxesscloud.com")

_BEAT_SCHEDULE: dict[str, Any] = {}
_THROTTLE_RATES = {"inverter_links": "20/hour", "solar_designs": "120/min"}
