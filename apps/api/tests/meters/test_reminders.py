from datetime import UTC, datetime, timedelta
from unittest import mock

import pytest

from tarifaro.meters.reminders import send_due_reminders
from tests.factories import NOW
from tests.meters.builders import get_meter_state

pytestmark = pytest.mark.usefixtures("meter")

# 30 days before the link's end date.
RENEWAL_TIME = datetime(2028, 8, 2, 10, tzinfo=UTC)


def test_no_reminder_is_sent_31_days_before_the_end_date(mailoutbox):
    send_due_reminders(RENEWAL_TIME - timedelta(days=1))

    assert mailoutbox == []


def test_one_reminder_names_the_end_date(mailoutbox):
    send_due_reminders(RENEWAL_TIME)

    send_due_reminders(RENEWAL_TIME + timedelta(days=1))

    [message] = mailoutbox
    assert "termina el 01/09/2028" in message.body


def test_state_asks_for_renewal_30_days_before_the_end_date(supply, time_machine):
    time_machine.move_to(RENEWAL_TIME)

    assert get_meter_state(supply)["link"]["needs_renewal"] is True


def test_reminder_is_sent_after_an_smtp_failure(mailoutbox):
    with mock.patch("tarifaro.meters.reminders.send_mail", side_effect=ConnectionRefusedError):
        send_due_reminders(RENEWAL_TIME)

    send_due_reminders(RENEWAL_TIME)

    assert len(mailoutbox) == 1


def test_lost_authorization_is_reported_by_email(datadis, run_scheduler, mailoutbox):
    datadis.authorizations[0].is_cancelled = True
    run_scheduler()

    send_due_reminders(NOW)

    assert [message.subject for message in mailoutbox] == ["Tu contador se ha desconectado"]
