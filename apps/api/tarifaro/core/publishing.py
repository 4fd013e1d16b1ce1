"""Sends messages to groups of open WebSockets."""

import logging
from typing import Any

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from redis import RedisError

from tarifaro.core.renderers import OrjsonRenderer

logger = logging.getLogger(__name__)

# Has a `type`, and may hold dataclasses.
Message = dict[str, Any]


def publish_message(group_name: str, message: Message) -> None:
    publish_messages([(group_name, message)])


@async_to_sync
async def publish_messages(messages: list[tuple[str, Message]]) -> None:
    """Send each message to the sockets of its group, over one Redis connection.

    A Redis failure is logged, not raised: it also closes the sockets, and a client refetches
    when it reconnects.
    """
    try:
        for group_name, message in messages:
            event = {"type": "forward.message", "text": OrjsonRenderer().render(message).decode()}
            await get_channel_layer().group_send(group_name, event)
    except RedisError as error:
        logger.error("Publishing to group %s failed: %r", group_name, error)
