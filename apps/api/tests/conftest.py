import hypothesis
import pytest
from django.core.cache import cache
from django.core.management import call_command

from tarifaro.tariffs.market.history import read_market_history
from tests.factories import NOW, UserFactory, create_client

hypothesis.settings.register_profile(
    "seeded", derandomize=True, max_examples=50, deadline=None, database=None
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_test(settings, tmp_path, time_machine):
    """Freeze the clock at NOW, and start with empty caches and no stored files."""
    time_machine.move_to(NOW, tick=False)
    settings.MEDIA_ROOT = tmp_path / "media"
    cache.clear()
    read_market_history.cache_clear()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def client(user):
    """An API client signed in as `user`."""
    return create_client(user)


@pytest.fixture
def anonymous_client(db):
    return create_client(None)


@pytest.fixture
def regulated_rates(db):
    call_command("import_rates")
