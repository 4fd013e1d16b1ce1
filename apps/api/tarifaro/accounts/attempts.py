"""The limit on wrong codes. Callers hold a row lock on `credential`."""

import math
from datetime import datetime, timedelta

from tarifaro.accounts.models import AttemptLimitedModel
from tarifaro.core.errors import LockedError

MAX_FAILED_ATTEMPT_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)


def check_not_locked(credential: AttemptLimitedModel, now: datetime) -> None:
    if credential.locked_until and now < credential.locked_until:
        raise LockedError(
            "sign_in_locked",
            f"Too many wrong codes; locked until {credential.locked_until.isoformat()}.",
            minutes=math.ceil((credential.locked_until - now) / timedelta(minutes=1)),
        )


def record_failed_attempt(credential: AttemptLimitedModel, now: datetime) -> None:
    credential.failed_attempt_count += 1
    if credential.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        credential.failed_attempt_count = 0
        credential.locked_until = now + LOCK_DURATION
    credential.save()
