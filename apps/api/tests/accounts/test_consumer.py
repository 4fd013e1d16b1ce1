from unittest.mock import AsyncMock, Mock

import pytest
from asgiref.sync import async_to_sync, sync_to_async
from channels.layers import InMemoryChannelLayer
from django.http import Http404
from redis import RedisError

from tarifaro.accounts import consumers
from tarifaro.accounts.consumers import AuthenticatedConsumer
from tarifaro.accounts.sessions import create_session, revoke_session
from tarifaro.core.publishing import publish_message
from tests.factories import NOW
from tests.sockets import open_socket

pytestmark = pytest.mark.django_db(transaction=True)


class NewsConsumer(AuthenticatedConsumer):
    def get_group_name(self):
        return "news"


@pytest.fixture
def tokens(user):
    return create_session(user, NOW)


def open_news_socket():
    return open_socket("/", NewsConsumer.as_asgi())


@async_to_sync
async def exchange_first_frame(text):
    async with open_news_socket() as socket:
        await socket.send_text(text)
        return await socket.receive_message()


@async_to_sync
async def authenticate(tokens):
    async with open_news_socket() as socket:
        return await socket.authenticate(tokens.access_token)


@async_to_sync
async def receive_after(tokens, *actions):
    """Subscribe, run `actions` and return the next message that is not a heartbeat."""
    async with open_news_socket() as socket:
        await socket.authenticate(tokens.access_token)
        for action in actions:
            await sync_to_async(action)()
        while (message := await socket.receive_message()) == {"type": "heartbeat"}:
            pass
        return message


def publish_news():
    publish_message("news", {"type": "news", "sent_at": NOW})


def test_valid_token_is_acknowledged(tokens):
    assert authenticate(tokens) == {"type": "ready"}


def test_subscriber_receives_published_messages(tokens):
    message = receive_after(tokens, publish_news)

    assert message == {"type": "news", "sent_at": "2027-01-08T10:00:00+00:00"}


@pytest.mark.parametrize("text", ["", "hello", "[]", "{}", '{"access_token": 1}'])
def test_first_frame_without_a_valid_token_closes_the_socket(text):
    assert exchange_first_frame(text) == {"close_code": 4401}


def test_missing_resource_closes_the_socket(tokens, monkeypatch):
    monkeypatch.setattr(NewsConsumer, "get_group_name", Mock(side_effect=Http404))

    assert authenticate(tokens) == {"close_code": 4404}


def test_revoked_session_receives_no_further_message(tokens):
    message = receive_after(tokens, lambda: revoke_session(tokens.refresh_token), publish_news)

    assert message == {"close_code": 4401}


def test_idle_socket_of_a_revoked_session_closes_at_the_next_heartbeat(tokens, monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 1)

    message = receive_after(tokens, lambda: revoke_session(tokens.refresh_token))

    assert message == {"close_code": 4401}


def test_redis_failure_asks_the_client_to_reconnect(tokens, monkeypatch):
    monkeypatch.setattr(InMemoryChannelLayer, "group_add", AsyncMock(side_effect=RedisError))

    assert authenticate(tokens) == {"close_code": 1013}
