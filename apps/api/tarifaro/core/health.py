from dataclasses import dataclass

from django.core.cache import cache
from django.db import OperationalError, connection

HEARTBEAT_KEY = "scheduler_heartbeat"
HEARTBEAT_TIMEOUT_SECONDS = 15 * 60
PROBE_KEY = "health_probe"


@dataclass(frozen=True)
class Health:
    database: bool
    redis: bool
    # Beat sent a heartbeat task and a worker ran it, within HEARTBEAT_TIMEOUT_SECONDS.
    scheduler: bool


def check_health() -> Health:
    return Health(
        database=is_database_reachable(),
        redis=is_redis_reachable(),
        scheduler=bool(cache.get(HEARTBEAT_KEY)),
    )


def is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except OperationalError:
        return False
    return True


def is_redis_reachable() -> bool:
    # The cache ignores connection errors, so a failure shows as a lost write.
    cache.set(PROBE_KEY, True)
    return bool(cache.get(PROBE_KEY))
