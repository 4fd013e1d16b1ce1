import tempfile
from collections.abc import AsyncIterator
from contextlib import ExitStack
from typing import IO

from asgiref.sync import sync_to_async
from django.http import StreamingHttpResponse
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tarifaro.accounts.authentication import get_user
from tarifaro.core.file_responses import build_attachment_headers
from tarifaro.core.negotiation import IgnoreAcceptHeader
from tarifaro.privacy.deletion import request_deletion
from tarifaro.privacy.export import write_export

CHUNK_SIZE_BYTES = 256 * 1024


class ExportView(APIView):
    content_negotiation_class = IgnoreAcceptHeader
    throttle_scope = "exports"

    @extend_schema(responses={(200, "application/zip"): bytes})
    def get(self, request: Request) -> StreamingHttpResponse:
        """Export all of the user's data as JSON, consumption CSV and files."""
        with ExitStack() as cleanup:
            archive = cleanup.enter_context(tempfile.TemporaryFile())
            write_export(get_user(request), archive, timezone.now())
            cleanup.pop_all()
        headers = build_attachment_headers("tarifaro.zip") | {
            "Content-Length": str(archive.tell()),
            # Keeps GZipMiddleware from compressing the archive again.
            "Content-Encoding": "identity",
        }
        return StreamingHttpResponse(stream_and_close(archive), "application/zip", headers=headers)


async def stream_and_close(file: IO[bytes]) -> AsyncIterator[bytes]:
    """Under ASGI, a FileResponse would read the whole of `file` into memory."""
    with file:
        file.seek(0)
        while chunk := await sync_to_async(file.read)(CHUNK_SIZE_BYTES):
            yield chunk


class DeletionView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke every token and link now, and schedule the removal of the account's data."""
        request_deletion(get_user(request), timezone.now())
        return Response(status=204)
