from datetime import timedelta

import pytest

from tarifaro.meters.tasks import run_due_meter_links
from tests.factories import SupplyFactory
from tests.meters.builders import RecordingDatadis, create_linked_supply


@pytest.fixture
def datadis(settings, respx_mock):
    settings.DATADIS_URL = "https://datadis.test"
    fake = RecordingDatadis()
    respx_mock.route(host="datadis.test").mock(side_effect=fake.handle_request)
    return fake


@pytest.fixture
def short_history(monkeypatch):
    """Sync only October to January, for speed."""
    monkeypatch.setattr("tarifaro.meters.months.HISTORY_MONTH_COUNT", 4)


@pytest.fixture
def supply(user):
    return SupplyFactory(user=user)


@pytest.fixture
def meter(datadis, supply):
    return create_linked_supply(datadis, supply)


@pytest.fixture
def run_scheduler(time_machine, django_capture_on_commit_callbacks):
    """Advance the clock by the given timedelta arguments, then run the due links."""

    def run_due_links(**elapsed):
        time_machine.shift(timedelta(**elapsed))
        with django_capture_on_commit_callbacks(execute=True):
            run_due_meter_links()

    return run_due_links
