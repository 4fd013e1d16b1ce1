import io
from datetime import timedelta

import pytest
from PIL import Image

from tarifaro.bills.tasks import delete_expired_drafts
from tests.bills.builders import build_qr_text, build_text_pdf, encode_image
from tests.bills.conftest import NOVEMBER_VALUES
from tests.factories import SupplyFactory, UserFactory, create_client

PDF = build_text_pdf("iberdrola", link=build_qr_text())


@pytest.fixture
def bill(upload_file, confirm_draft, django_capture_on_commit_callbacks):
    draft = upload_file(PDF).json()
    with django_capture_on_commit_callbacks(execute=True):
        return confirm_draft(draft).json()


def list_stored_files(settings):
    return list(settings.MEDIA_ROOT.glob("users/*/*"))


def test_owner_downloads_the_unchanged_file(client, bill):
    response = client.get(bill["file_uri"], HTTP_ACCEPT="application/pdf")

    assert (response["Content-Type"], response.content) == ("application/pdf", PDF)


def test_page_is_rendered_as_a_jpeg(client, bill):
    response = client.get(f"/bills/{bill['id']}/pages/0")

    assert Image.open(io.BytesIO(response.content), formats=["JPEG"]).height == 2000


@pytest.mark.parametrize("suffix", ["file", "pages/0"])
def test_bill_without_a_file_has_nothing_to_fetch(client, post_bill, suffix):
    assert client.get(f"/bills/{post_bill().json()['id']}/{suffix}").status_code == 404


def test_unreadable_photo_is_kept_with_the_typed_values(upload_file, post_bill):
    draft = upload_file(encode_image(Image.new("RGB", (300, 400), "white"), "PNG")).json()

    bill = post_bill(draft_id=draft["id"]).json()

    assert (bill["parsed_ok"], bill["file_name"]) == (False, "factura-2026-11-30.png")


def test_another_user_gets_404_for_every_bill_resource(supply, bill, scan_qr):
    other_supply = SupplyFactory(user=UserFactory())
    client, path, draft_id = (
        create_client(other_supply.user),
        f"/bills/{bill['id']}",
        scan_qr()["id"],
    )

    responses = [
        client.get(path),
        client.patch(path, {}),
        client.delete(path),
        client.get(f"{path}/file"),
        client.get(f"{path}/pages/0"),
        client.get("/bills", {"supply_id": supply.id}),
        client.get(f"/bills/drafts/{draft_id}"),
        client.post("/bills/drafts", {"qr_text": "x", "supply_id": supply.id}),
        client.post("/bills", NOVEMBER_VALUES | {"supply_id": supply.id}),
        client.post(
            "/bills", NOVEMBER_VALUES | {"supply_id": other_supply.id, "draft_id": draft_id}
        ),
    ]

    assert {response.status_code for response in responses} == {404}


def test_file_needs_a_token(anonymous_client, bill):
    assert anonymous_client.get(bill["file_uri"]).status_code == 401


@pytest.mark.parametrize("path", ["/bills/{id}", "/supplies/{supply_id}"])
def test_deletion_removes_the_stored_file(
    client, bill, path, settings, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        client.delete(path.format(**bill))

    assert list_stored_files(settings) == []


@pytest.mark.parametrize(("age_hours", "expected_file_count"), [(23, 1), (25, 0)])
def test_unconfirmed_upload_is_deleted_after_a_day(
    upload_file,
    settings,
    time_machine,
    django_capture_on_commit_callbacks,
    age_hours,
    expected_file_count,
):
    upload_file(PDF)
    time_machine.shift(timedelta(hours=age_hours))

    with django_capture_on_commit_callbacks(execute=True):
        delete_expired_drafts()

    assert len(list_stored_files(settings)) == expected_file_count
