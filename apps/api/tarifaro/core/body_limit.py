"""Refuses an oversized request before Django spools its body to disk."""

from collections.abc import Awaitable, Callable
from typing import Any

import orjson

from tarifaro.core.tables.limits import MAX_SIZE_MB

# Leaves room for the multipart envelope around the largest file.
MAX_BODY_BYTES = (MAX_SIZE_MB + 1) * 1024 * 1024

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class BodyLimitMiddleware:
    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        if int(dict(scope["headers"]).get(b"content-length", 0)) > MAX_BODY_BYTES:
            await send_refusal(send)
            return
        byte_count = 0

        # A chunked body declares no length, so its bytes are counted.
        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count <= MAX_BODY_BYTES:
                return message
            await send_refusal(send)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


async def send_refusal(send: Send) -> None:
    error = {
        "code": "file_too_large",
        "detail": f"The request body exceeds {MAX_BODY_BYTES} bytes.",
        "attr": None,
        "params": {"max_size_mb": MAX_SIZE_MB},
    }
    headers = [(b"content-type", b"application/json")]
    body = orjson.dumps({"type": "client_error", "errors": [error]})
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})
