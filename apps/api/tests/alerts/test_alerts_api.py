from datetime import date, timedelta

import pytest

from tarifaro.alerts.models import Alert
from tarifaro.alerts.tasks import delete_old_alerts
from tests.alerts.factories import AlertFactory
from tests.factories import NOW


def list_field(client, field_name):
    return [alert[field_name] for alert in client.get("/alerts").json()]


def test_list_has_the_users_own_alerts_newest_first(client, user):
    AlertFactory(supply__user=user, saving_eur=50, sent_at=NOW - timedelta(days=7))
    AlertFactory(supply__user=user, saving_eur=40)
    AlertFactory(saving_eur=60)

    assert list_field(client, "saving_eur") == [40, 50]


def test_list_query_count_is_constant(client, user, django_assert_num_queries):
    AlertFactory.create_batch(10, supply__user=user)

    with django_assert_num_queries(5):
        client.get("/alerts")


@pytest.mark.parametrize(
    ("valid_to", "expected"), [(None, False), (date(2027, 1, 8), False), (date(2027, 1, 7), True)]
)
def test_alert_reports_whether_its_offer_has_ended(client, user, valid_to, expected):
    AlertFactory(supply__user=user, tariff__valid_to=valid_to)

    assert list_field(client, "has_offer_ended") == [expected]


def test_reading_an_alert_leaves_the_others_unread(client, user):
    alert = AlertFactory(supply__user=user)
    AlertFactory(supply__user=user, sent_at=NOW - timedelta(days=7))

    client.post(f"/alerts/{alert.id}/read")

    assert list_field(client, "read") == [True, False]


def test_alert_of_another_user_is_not_found(client):
    assert client.post(f"/alerts/{AlertFactory().id}/read").status_code == 404


def test_reading_all_affects_only_the_users_own_alerts(client, user):
    AlertFactory(supply__user=user)
    other_alert = AlertFactory()

    client.post("/alerts/read-all")

    assert Alert.objects.get(read=False) == other_alert


def test_threshold_defaults_to_thirty_euros(client):
    assert client.get("/account").json()["alert_threshold_eur"] == 30


@pytest.mark.parametrize("threshold_eur", [0, -5, 1001, 30.5, "NaN", None])
def test_threshold_outside_its_range_is_refused(client, threshold_eur):
    assert client.patch("/account", {"alert_threshold_eur": threshold_eur}).status_code == 400


def test_alerts_older_than_ninety_days_are_deleted(db):
    AlertFactory(sent_at=NOW - timedelta(days=91))
    recent_alert = AlertFactory(sent_at=NOW - timedelta(days=90))

    delete_old_alerts()

    assert Alert.objects.get() == recent_alert
