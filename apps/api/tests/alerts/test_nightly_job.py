from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier
from unittest.mock import DEFAULT, AsyncMock, Mock

import pytest
from asgiref.sync import async_to_sync, sync_to_async
from channels.layers import InMemoryChannelLayer
from django.db import connection
from redis import RedisError

from tarifaro.accounts.sessions import create_session
from tarifaro.alerts import nightly
from tarifaro.alerts.models import Alert
from tarifaro.alerts.tasks import resume_nightly_comparison, start_nightly_comparison
from tarifaro.comparisons.models import Comparison
from tests.factories import NOW, SupplyFactory, UserFactory
from tests.sockets import open_socket

pytestmark = pytest.mark.usefixtures("supply", "cheaper_offer")


@async_to_sync
async def listen_during_run(tokens, timeout_seconds=10):
    async with open_socket("/alerts/live") as socket:
        await socket.authenticate(tokens.access_token)
        await sync_to_async(start_nightly_comparison)()
        is_silent = await socket.receive_nothing(timeout_seconds)
        return None if is_silent else await socket.receive_message()


def run_before_recording(monkeypatch, action):
    """Run `action` between a batch's comparisons and its final transaction."""
    record_checks = nightly.record_checks

    def record_after_action(*args):
        action()
        return record_checks(*args)

    monkeypatch.setattr(nightly, "record_checks", record_after_action)


def test_batches_cover_every_supply(monkeypatch):
    monkeypatch.setattr(nightly, "BATCH_SIZE", 2)
    SupplyFactory.create_batch(4)

    start_nightly_comparison()

    assert Comparison.objects.count() == 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_one_alert(supply, monkeypatch):
    barrier = Barrier(3)
    run_before_recording(monkeypatch, lambda: barrier.wait(timeout=30))

    def run_worker(_):
        nightly.check_supplies([supply.id], NOW, NOW)
        connection.close()

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(run_worker, range(3)))

    assert Alert.objects.count() == 1


def test_supply_edited_during_its_comparison_gets_no_stale_alert(
    client, supply, cheaper_offer, monkeypatch, time_machine
):
    time_machine.shift(timedelta(minutes=1))
    changes = {"current_tariff_id": cheaper_offer.id}
    run_before_recording(monkeypatch, lambda: client.patch(f"/supplies/{supply.id}", changes))

    start_nightly_comparison()

    assert not Alert.objects.exists()


def test_home_reads_the_stored_result(client, time_machine):
    start_nightly_comparison()
    time_machine.shift(timedelta(minutes=1))

    client.get("/summary")

    assert Comparison.objects.get().run_at == NOW


def test_only_the_latest_comparison_is_kept(time_machine):
    start_nightly_comparison()
    time_machine.shift(timedelta(days=1))

    start_nightly_comparison()

    assert Comparison.objects.get().run_at == NOW + timedelta(days=1)


def test_resuming_makes_up_for_a_missed_night(time_machine):
    time_machine.shift(timedelta(days=1))

    resume_nightly_comparison()

    assert Alert.objects.count() == 1


def test_resuming_skips_a_supply_that_was_checked(time_machine):
    time_machine.shift(timedelta(days=1))
    start_nightly_comparison()
    time_machine.shift(timedelta(hours=1))

    resume_nightly_comparison()

    assert Comparison.objects.get().run_at == NOW + timedelta(days=1)


def test_resuming_skips_a_supply_added_since_the_night():
    resume_nightly_comparison()

    assert not Comparison.objects.exists()


def test_failing_supply_does_not_stop_its_batch(create_supply, monkeypatch):
    create_supply()
    fail_once = Mock(wraps=nightly.run_comparison, side_effect=[ValueError, DEFAULT])
    monkeypatch.setattr(nightly, "run_comparison", fail_once)

    start_nightly_comparison()

    assert Alert.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_open_socket_receives_the_alert(client, user):
    message = listen_during_run(create_session(user, NOW))

    assert message == {"type": "alert", "alert": client.get("/alerts").json()[0]}


@pytest.mark.django_db(transaction=True)
def test_socket_of_another_user_receives_nothing():
    assert listen_during_run(create_session(UserFactory(), NOW), timeout_seconds=0.3) is None


@pytest.mark.django_db(transaction=True)
def test_alert_is_listed_although_redis_is_down(client, monkeypatch):
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", AsyncMock(side_effect=RedisError))

    start_nightly_comparison()

    assert len(client.get("/alerts").json()) == 1
