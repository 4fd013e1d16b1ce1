import io
from zipfile import ZipFile

import pytest
from asgiref.sync import async_to_sync
from rest_framework.test import APIClient


@async_to_sync
async def read_stream(response):
    return b"".join([chunk async for chunk in response])


@pytest.fixture
def download_export():
    def download_archive(user):
        # Signing in would add a Session row.
        client = APIClient()
        client.force_authenticate(user)
        return ZipFile(io.BytesIO(read_stream(client.get("/account/export"))))

    return download_archive
