"""Schemathesis over openapi.yaml. Set SCHEMATHESIS_EXAMPLE_COUNT for a longer run."""

import os

import hypothesis
import pytest
import schemathesis
from django.apps import apps
from django.core.cache import cache
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tarifaro.accounts.sessions import create_session
from tests.factories import NOW, create_hours
from tests.operations import SCHEMA_PATH
from tests.privacy.user_rows import create_user_rows

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", 10))
ID_MODELS = {
    "alert_id": "alerts.Alert",
    "bill_id": "bills.Bill",
    "certificate_id": "academy.Certificate",
    "course_id": "academy.Course",
    "design_id": "solar.SolarDesign",
    "draft_id": "bills.BillDraft",
    "lesson_id": "academy.Lesson",
    "link_id": "solar.SolarLink",
    "supply_id": "supplies.Supply",
    "tariff_id": "tariffs.Tariff",
}
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SCHEMA_PATH)
schema.app = get_wsgi_application()
schema.config.phases.update(phases=["fuzzing"])


@pytest.fixture(autouse=True)
def keep_test_connection():
    """The WSGI handler would close the connection that holds the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def user(db):
    return create_user_rows()


@pytest.fixture
def record_ids(user, regulated_rates):
    """Ids of existing records, so that generated requests get past the 404."""
    create_hours(user.supplies.get(), 31)
    return {name: apps.get_model(label).objects.first().id for name, label in ID_MODELS.items()}


def replace_ids(case, record_ids):
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            values.update({name: str(record_ids[name]) for name in record_ids.keys() & values})


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")
@schema.parametrize()
@hypothesis.settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(hypothesis.HealthCheck))
def test_response_is_within_the_schema_and_not_a_server_error(case, user, record_ids):
    replace_ids(case, record_ids)
    # Resets the rate limits.
    cache.clear()
    with transaction.atomic():
        token = create_session(user, NOW).access_token
        # The WSGI test client does not decompress.
        headers = {"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"}
        response = case.call(headers=headers)
        transaction.set_rollback(True)

    case.validate_response(response, checks=CHECKS)
