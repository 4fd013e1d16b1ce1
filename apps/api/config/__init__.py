# Django must load the Celery app at startup for `shared_task` to bind to it.
from config.celery import app as celery_app

__all__ = ["celery_app"]
