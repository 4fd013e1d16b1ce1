from unittest import mock

from django.db import OperationalError

from tarifaro.core.tasks import record_heartbeat


def test_health_reports_every_dependency_up(anonymous_client):
    record_heartbeat()

    response = anonymous_client.get("/health")

    assert response.json() == {"database": True, "redis": True, "scheduler": True}


def test_scheduler_is_down_without_a_heartbeat(anonymous_client):
    assert anonymous_client.get("/health").json()["scheduler"] is False


def test_unreachable_database_answers_503(anonymous_client):
    with mock.patch("tarifaro.core.health.connection") as connection:
        connection.cursor.side_effect = OperationalError

        response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["database"]) == (503, False)


def test_cache_that_loses_writes_answers_503(anonymous_client, settings):
    settings.CACHES = {"default": {"BACKEND": "django.core.cache.backends.dummy.DummyCache"}}

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["redis"]) == (503, False)
