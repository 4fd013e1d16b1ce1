import asyncio

import httpx
import pytest

from config.asgi import application
from tests.factories import get_error_code

MEGABYTE = b"0" * 1024 * 1024


def post_to_asgi(content):
    client = httpx.AsyncClient(transport=httpx.ASGITransport(application))
    return asyncio.run(client.post("http://testserver/consumption/imports", content=content))


def test_declared_length_above_the_limit_is_refused():
    response = post_to_asgi(MEGABYTE * 22)

    assert (response.status_code, get_error_code(response)) == (413, "file_too_large")


def test_chunked_body_is_read_only_up_to_the_limit():
    sent_chunks = []

    async def generate_chunks():
        for index in range(100):
            sent_chunks.append(index)
            yield MEGABYTE

    response = post_to_asgi(generate_chunks())

    assert (response.status_code, len(sent_chunks)) == (413, 22)


@pytest.mark.parametrize(
    "body",
    ["[" * 500 + "]" * 500, "[" * 100_000, '{"alias": "\\ud800"}', '{"alias": NaN}'],
    ids=["nested", "unclosed", "surrogate", "nan"],
)
def test_malformed_json_is_a_parse_error(client, body):
    response = client.post("/supplies", body, content_type="application/json")

    assert get_error_code(response) == "parse_error"
