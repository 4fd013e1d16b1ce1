"""A WebSocket test client. `channels.testing` cannot be imported without Daphne.

A test that uses it needs `django_db(transaction=True)` and the `async_to_sync` wrapper.
"""

import json
from contextlib import asynccontextmanager

from asgiref.testing import ApplicationCommunicator

from config import asgi

TIMEOUT_SECONDS = 10


class SocketClient(ApplicationCommunicator):
    async def send_text(self, text):
        await self.send_input({"type": "websocket.receive", "text": text})

    async def authenticate(self, access_token):
        """Send the first frame and return the answer."""
        await self.send_text(json.dumps({"access_token": access_token}))
        return await self.receive_message()

    async def receive_message(self):
        """Return the next JSON message, or `{"close_code": ...}`."""
        event = await self.receive_output(TIMEOUT_SECONDS)
        if event["type"] == "websocket.close":
            return {"close_code": event["code"]}
        return json.loads(event["text"])


@asynccontextmanager
async def open_socket(path, application=asgi.application):
    socket = SocketClient(application, {"type": "websocket", "path": path, "headers": []})
    await socket.send_input({"type": "websocket.connect"})
    await socket.receive_output(TIMEOUT_SECONDS)
    yield socket
    await socket.send_input({"type": "websocket.disconnect", "code": 1000})
    await socket.wait(TIMEOUT_SECONDS)
