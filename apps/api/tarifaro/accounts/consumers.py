"""Live updates over a WebSocket.

The client's first frame is `{"access_token": ...}`, because a token in the URL would reach the
access logs. The server answers `{"type": "ready"}` and then only sends.
"""

import asyncio
import logging
from enum import IntEnum
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import OperationalError
from django.http import Http404
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed

from tarifaro.accounts.authentication import BearerAuthentication
from tarifaro.accounts.models import Session, User

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 30


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    NOT_FOUND = 4404


class AuthenticatedConsumer(AsyncJsonWebsocketConsumer):
    """Forwards the messages of one group for as long as the client's session exists.

    The two hooks run in a thread, so they may query the database.
    """

    user: User
    session_id: str
    group_name: str | None = None
    is_closed = False

    def get_group_name(self) -> str:
        """Name the group that `self.user` listens to, or raise Http404."""
        raise NotImplementedError

    def handle_heartbeat(self) -> None:
        """Runs on subscription, and then every HEARTBEAT_INTERVAL_SECONDS."""

    async def __call__(self, *args: Any) -> None:
        heartbeats = asyncio.create_task(self.send_heartbeats())
        try:
            await super().__call__(*args)
        except (RedisError, OperationalError) as error:
            await self.close_unavailable(error)
        finally:
            heartbeats.cancel()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.group_name:
            return
        try:
            await database_sync_to_async(self.authenticate)(text_data or "")
            self.group_name = await database_sync_to_async(self.get_group_name)()
        except AuthenticationFailed:
            await self.close(CloseCode.UNAUTHORIZED)
        except Http404:
            await self.close(CloseCode.NOT_FOUND)
        else:
            await self.renew_subscription()
            await self.send_json({"type": "ready"})

    def authenticate(self, frame: str) -> None:
        try:
            raw_token = str(orjson.loads(frame)["access_token"])
        except (orjson.JSONDecodeError, KeyError, TypeError) as error:
            raise AuthenticationFailed("The first frame has no access_token.") from error
        authentication = BearerAuthentication()
        token = authentication.get_validated_token(raw_token.encode())
        self.user = authentication.get_user(token)
        self.session_id = token["session_id"]

    async def renew_subscription(self) -> None:
        # A group membership expires after a day, and a Redis restart can drop it sooner.
        await self.channel_layer.group_add(self.group_name, self.channel_name)
        await database_sync_to_async(self.handle_heartbeat)()

    async def send_heartbeats(self) -> None:
        try:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            while await self.verify_session():
                await self.send_json({"type": "heartbeat"})
                await self.renew_subscription()
                await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        except (RedisError, OperationalError) as error:
            await self.close_unavailable(error)

    async def forward_message(self, event: dict[str, str]) -> None:
        if await self.verify_session():
            await self.send(event["text"])

    async def verify_session(self) -> bool:
        """Close the socket if it is unauthenticated or revoked. Return whether it is open."""
        if not self.group_name or not await database_sync_to_async(self.has_session)():
            await self.close(CloseCode.UNAUTHORIZED)
        return not self.is_closed

    def has_session(self) -> bool:
        return Session.objects.filter(id=self.session_id).exists()

    async def close_unavailable(self, error: Exception) -> None:
        logger.error("A WebSocket dependency is unavailable: %r", error)
        await self.close(CloseCode.TRY_AGAIN_LATER)

    async def close(self, code: int | None = None, reason: str | None = None) -> None:
        if not self.is_closed:
            self.is_closed = True
            await super().close(code, reason)

    async def disconnect(self, code: int) -> None:
        self.is_closed = True
        if self.group_name:
            await self.channel_layer.group_discard(self.group_name, self.channel_name)
