from celery import shared_task

from tarifaro.privacy import deletion


@shared_task
def delete_closed_accounts() -> None:
    deletion.delete_closed_accounts()
