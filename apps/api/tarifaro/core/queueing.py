import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError as BrokerUnavailableError

logger = logging.getLogger(__name__)


def queue_on_commit(task: Task, *args: Any) -> None:
    """Queue `task` after the current transaction, or at once outside one.

    A broker failure is only logged, because the caller's data is already committed. The caller
    must therefore have a periodic task that queues the work again.
    """

    def send_task() -> None:
        try:
            task.delay(*args)
        except BrokerUnavailableError as error:
            logger.error("Queueing %s failed: %r", task.name, error)

    transaction.on_commit(send_task)
