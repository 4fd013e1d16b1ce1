from datetime import timedelta
from unittest.mock import patch

import pytest
from celery import Task
from kombu.exceptions import OperationalError

from tarifaro.bills.tasks import requeue_stalled_drafts
from tests.bills.builders import LAYOUTS, build_scanned_pdf, build_text_pdf


@pytest.fixture
def response_without_broker(upload_file):
    with patch.object(Task, "apply_async", side_effect=OperationalError):
        return upload_file(build_scanned_pdf(build_text_pdf("iberdrola")))


def test_upload_is_kept_while_the_broker_is_down(response_without_broker):
    assert response_without_broker.json()["has_file"] is True


def test_recognition_resumes_after_the_outage(response_without_broker, client, time_machine):
    time_machine.shift(timedelta(minutes=3))
    page_text = LAYOUTS["iberdrola"]["text"]

    with patch("tarifaro.bills.drafts.recognition.recognize_page", return_value=page_text):
        requeue_stalled_drafts()

    draft_id = response_without_broker.json()["id"]
    assert client.get(f"/bills/drafts/{draft_id}").json()["parsed_ok"] is True
