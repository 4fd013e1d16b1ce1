import httpx
import pytest
from django.db import connection

from tarifaro.solar.models import SolarLink, SolarReading
from tests.factories import SupplyFactory, UserFactory, create_client, get_error_code
from tests.solar.maker_mocks import HUAWEI_CREDENTIALS, SOLAX_REFUSAL


def test_linked_inverter_fills_all_four_values(client, supply, post_link):
    post_link()

    live = client.get(f"/supplies/{supply.id}/solar-live").json()

    assert live["link"]["last_reading"] == {
        "ts": "2027-01-08T10:00:00+00:00",
        "pv_w": 3000,
        "load_w": 800,
        "grid_w": -2100,
        "battery_pct": 84,
    }


def test_unlinked_supply_has_no_link(client, supply):
    assert client.get(f"/supplies/{supply.id}/solar-live").json() == {"link": None}


def test_credentials_are_encrypted_in_the_database(post_link):
    post_link()

    with connection.cursor() as cursor:
        cursor.execute("SELECT link::text FROM solar_solarlink link")
        assert "secret-token-42" not in cursor.fetchone()[0]


def test_credentials_are_not_returned(post_link):
    assert b"secret-token-42" not in post_link().content


def test_token_echoed_by_the_maker_is_not_returned(post_link, solax):
    solax.respond(json=SOLAX_REFUSAL)

    assert b"secret-token-42" not in post_link().content


def test_refused_credentials_are_not_saved(post_link, solax):
    solax.respond(json=SOLAX_REFUSAL)

    assert get_error_code(post_link()) == "inverter_credentials_refused"
    assert not SolarLink.objects.exists()


def test_failed_relink_keeps_the_working_credentials(post_link, solax):
    post_link()
    solax.mock(side_effect=httpx.ConnectError)

    assert post_link(token="other").status_code == 424
    assert "secret-token-42" in SolarLink.objects.get().credentials


def test_relink_clears_auth_failed(post_link):
    post_link()
    SolarLink.objects.update(status="auth_failed")

    assert post_link(token="new").json()["link"]["status"] == "ok"


def test_inverter_without_current_values_can_be_linked(post_link, solax):
    solax.respond(json={"success": True, "result": {}})

    link = post_link().json()["link"]

    assert (link["status"], link["last_reading"]) == ("unreachable", None)


@pytest.mark.parametrize(
    ("overrides", "expected_attr"),
    [
        ({"maker": "huawei"}, "username"),
        ({"maker": "huawei", **HUAWEI_CREDENTIALS, "server": "eu5.example.test/"}, "server"),
        ({"token": "contraseña"}, "token"),
        ({"serial_number": "SW\x00"}, "serial_number"),
    ],
)
def test_invalid_field_is_named_before_any_request(post_link, solax, overrides, expected_attr):
    assert post_link(**overrides).json()["errors"][0]["attr"] == expected_attr
    assert not solax.called


def test_unlinking_erases_credentials_and_readings(client, post_link):
    client.delete(f"/solar-links/{post_link().json()['link']['id']}")

    assert (SolarLink.objects.count(), SolarReading.objects.count()) == (0, 0)


def test_another_users_supply_cannot_be_linked(post_link):
    assert post_link(supply_id=SupplyFactory().id).status_code == 404


def test_another_user_cannot_read_or_delete_the_link(supply, post_link):
    link_id = post_link().json()["link"]["id"]
    other_client = create_client(UserFactory())

    assert other_client.get(f"/supplies/{supply.id}/solar-live").status_code == 404
    assert other_client.delete(f"/solar-links/{link_id}").status_code == 404
