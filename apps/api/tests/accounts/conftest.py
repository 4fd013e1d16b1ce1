from unittest.mock import Mock

import pytest
from jwt import PyJWKClient

from dev.fakes.id_provider import build_key_set
from tarifaro.accounts.id_tokens import get_jwks_client


@pytest.fixture
def fetch_jwks(monkeypatch, db):
    """Answers every JWKS download with the fake provider's key set."""
    mock = Mock(return_value=build_key_set())
    monkeypatch.setattr(PyJWKClient, "fetch_data", mock)
    get_jwks_client.cache_clear()
    return mock
