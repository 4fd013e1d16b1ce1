from dataclasses import asdict
from unittest.mock import patch

import pytest
from celery import Task
from django.core.files.storage import FileSystemStorage
from django.db import transaction
from kombu.exceptions import OperationalError

from tarifaro.accounts.models import EmailCode, User
from tarifaro.accounts.sessions import create_session
from tarifaro.meters.models import MeterLink
from tarifaro.privacy.tasks import delete_closed_accounts
from tarifaro.solar.models import SolarLink
from tests.factories import NOW, create_client
from tests.privacy.user_rows import build_file, create_user_rows
from tests.sign_in import create_session_client, sign_in_with_email


@pytest.fixture
def user(db):
    return create_user_rows()


def test_signing_in_again_gives_an_empty_account(client, user):
    client.post("/account/deletion")

    new_client = create_session_client(sign_in_with_email(user.email))

    assert new_client.get("/summary").json() == {"supplies": []}
    assert new_client.get("/alerts").json() == []


def test_access_token_of_another_device_is_revoked_at_once(client, user):
    other_client = create_client(user)

    client.post("/account/deletion")

    assert other_client.get("/account").status_code == 401


def test_refresh_token_is_revoked_at_once(client, anonymous_client, user):
    tokens = asdict(create_session(user, NOW))

    client.post("/account/deletion")

    assert anonymous_client.post("/auth/refresh", tokens).status_code == 401


def test_sign_in_that_overlaps_the_deletion_gets_no_access(client, user):
    client.post("/account/deletion")

    assert create_client(user).get("/account").status_code == 401


@pytest.mark.parametrize("link_model", [MeterLink, SolarLink])
def test_link_is_revoked_at_once(client, link_model):
    client.post("/account/deletion")

    assert not link_model.objects.exists()


def test_pending_email_code_is_deleted_at_once(client, user):
    client.post("/auth/email-codes", {"email": user.email})

    client.post("/account/deletion")

    assert not EmailCode.objects.exists()


def test_job_keeps_the_new_account_of_the_same_email(client, user):
    client.post("/account/deletion")
    sign_in_with_email(user.email)

    delete_closed_accounts()

    assert User.objects.get().email == user.email


def test_request_survives_a_broker_outage(client, django_capture_on_commit_callbacks):
    with (
        patch.object(Task, "apply_async", side_effect=OperationalError),
        django_capture_on_commit_callbacks(execute=True),
    ):
        client.post("/account/deletion")

    delete_closed_accounts()

    assert not User.objects.exists()


def test_next_run_deletes_the_files_that_a_storage_failure_left(client, settings):
    client.post("/account/deletion")
    with patch.object(FileSystemStorage, "delete", side_effect=OSError):
        delete_closed_accounts()

    delete_closed_accounts()

    assert list(settings.MEDIA_ROOT.rglob("*.pdf")) == []


def test_file_of_a_rolled_back_upload_is_deleted(client, user, settings):
    with transaction.atomic():
        user.bill_drafts.create(file=build_file(user))
        transaction.set_rollback(True)
    client.post("/account/deletion")

    delete_closed_accounts()

    assert list(settings.MEDIA_ROOT.rglob("*.pdf")) == []
