"""The periodic tasks, in Madrid time."""

from typing import Any

from celery.schedules import crontab

NIGHTLY_COMPARISON_HOUR = 5


def build_entry(task: str, schedule: crontab, expiry_seconds: int | None = None) -> dict[str, Any]:
    """A frequent task has `expiry_seconds`, so that a worker outage leaves no backlog of it."""
    return {
        "task": f"tarifaro.{task}",
        "schedule": schedule,
        "options": {"expires": expiry_seconds},
    }


ENTRIES = [
    # OMIE publishes at about 13:30, and REE at about 20:15.
    build_entry("tariffs.tasks.download_recent_prices", crontab(hour="6,14,20,22", minute=40)),
    # The ministry publishes every half hour, and DGT once a day at about 10:15.
    build_entry("stations.tasks.download_fuel_prices", crontab(minute="5,35"), 1500),
    build_entry("stations.tasks.download_chargers", crontab(hour=11, minute=15)),
    build_entry("weather.tasks.download_recent_weather", crontab(hour=7, minute=50)),
    build_entry("meters.tasks.run_due_meter_links", crontab(minute="*/5"), 300),
    build_entry("meters.tasks.send_meter_reminders", crontab(hour="9-20", minute=25)),
    build_entry(
        "alerts.tasks.start_nightly_comparison", crontab(hour=NIGHTLY_COMPARISON_HOUR, minute=0)
    ),
    build_entry("alerts.tasks.resume_nightly_comparison", crontab(minute=50), 3600),
    build_entry("support.tasks.send_pending_mail", crontab(minute="*/5"), 300),
    build_entry("privacy.tasks.delete_closed_accounts", crontab(minute="*/5"), 300),
    build_entry("accounts.tasks.delete_expired_credentials", crontab(hour=3, minute=20)),
    build_entry("alerts.tasks.delete_old_alerts", crontab(hour=3, minute=30)),
    build_entry("bills.tasks.requeue_stalled_drafts", crontab(minute="*/2"), 120),
    build_entry("bills.tasks.delete_expired_drafts", crontab(minute=25)),
    build_entry("core.tasks.delete_expired_responses", crontab(minute=10)),
    build_entry("core.tasks.record_heartbeat", crontab(), 60),
]
BEAT_SCHEDULE = {entry["task"]: entry for entry in ENTRIES}
