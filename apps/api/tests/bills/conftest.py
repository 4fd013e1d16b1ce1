import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from tarifaro.bills.serializers import EDITABLE_FIELDS
from tests.bills.builders import CUPS, build_qr_text
from tests.factories import SupplyFactory

NOVEMBER_VALUES = {
    "period_start": "2026-10-31",
    "period_end": "2026-11-30",
    "total_eur": 74.11,
    "energy_kwh": 300,
}


@pytest.fixture
def supply(user, regulated_rates):
    return SupplyFactory(user=user, cups=CUPS)


@pytest.fixture
def scan_qr(client):
    def post_qr_text(**overrides):
        return client.post("/bills/drafts", {"qr_text": build_qr_text(**overrides)}).json()

    return post_qr_text


@pytest.fixture
def upload_file(client, django_capture_on_commit_callbacks):
    def post_file(content, **fields):
        body = {"file": SimpleUploadedFile("factura.pdf", content), **fields}
        with django_capture_on_commit_callbacks(execute=True):
            return client.post("/bills/drafts", body, format="multipart")

    return post_file


@pytest.fixture
def post_bill(client, supply):
    return lambda **values: client.post(
        "/bills", {"supply_id": supply.id} | NOVEMBER_VALUES | values
    )


@pytest.fixture
def confirm_draft(post_bill):
    def post_draft_values(draft, **overrides):
        values = {name: draft[name] for name in EDITABLE_FIELDS}
        return post_bill(draft_id=draft["id"], **values | overrides)

    return post_draft_values


@pytest.fixture
def get_supply(client, supply):
    return lambda: client.get(f"/supplies/{supply.id}").json()


@pytest.fixture
def get_comparison(client, supply):
    return lambda: client.post("/comparisons", {"supply_id": supply.id}).json()
