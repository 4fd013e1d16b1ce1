from datetime import timedelta
from unittest.mock import Mock

import pytest
from asgiref.sync import async_to_sync
from kombu.exceptions import OperationalError

from tarifaro.accounts.sessions import create_session
from tarifaro.solar.tasks import poll_inverter
from tests.factories import NOW, UserFactory
from tests.sockets import open_socket
from tests.solar.maker_mocks import build_solax_body

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def path(supply, post_link, solax):
    post_link()
    solax.reset()
    return f"/supplies/{supply.id}/solar-live"


@pytest.fixture
def access_token(user):
    return create_session(user, NOW).access_token


@async_to_sync
async def authenticate(path, access_token):
    async with open_socket(path) as socket:
        return await socket.authenticate(access_token)


def test_open_sockets_share_one_poll(path, access_token, solax, time_machine):
    solax.respond(json=build_solax_body(soc=90))

    @async_to_sync
    async def receive_on_two_devices():
        async with open_socket(path) as phone, open_socket(path) as tablet:
            await phone.authenticate(access_token)
            time_machine.shift(timedelta(minutes=5))
            await tablet.authenticate(access_token)
            return [await phone.receive_message(), await tablet.receive_message()]

    readings = [message["live"]["link"]["last_reading"] for message in receive_on_two_devices()]
    authenticate(path, access_token)

    assert [reading["battery_pct"] for reading in readings] == [90, 90]
    assert solax.call_count == 1


def test_broker_failure_keeps_the_socket_open(path, access_token, monkeypatch, time_machine):
    monkeypatch.setattr(poll_inverter, "delay", Mock(side_effect=OperationalError))
    time_machine.shift(timedelta(minutes=5))

    assert authenticate(path, access_token) == {"type": "ready"}


def test_another_user_cannot_subscribe(path):
    other_token = create_session(UserFactory(), NOW).access_token

    assert authenticate(path, other_token) == {"close_code": 4404}
