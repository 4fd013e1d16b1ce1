import pytest

from tarifaro.tariffs.models import Tariff
from tests.factories import (
    SupplyFactory,
    TariffFactory,
    UserFactory,
    create_hours,
    get_error_code,
)

SUPPLY = {
    "cups": "ES0021000000000001RK",
    "alias": "Casa",
    "postcode": "28001",
    "power_p1_kw": 4.6,
    "power_p2_kw": 4.6,
}
PRICES = {
    "energy_price_p1": 0.15,
    "energy_price_p2": 0.15,
    "energy_price_p3": 0.15,
    "power_price_p1": 36.5,
    "power_price_p2": 7.3,
    "power_price_unit": "year",
}


def post_supply(client, **values):
    return client.post("/supplies", {**SUPPLY, **values})


def test_cups_is_accepted_with_spaces_and_lower_case(client):
    response = post_supply(client, cups="es 0291 0000 0000 0001 dn 0f")

    assert response.json()["cups"] == "ES0291000000000001DN0F"


def test_cups_with_wrong_check_letters_is_refused(client):
    assert get_error_code(post_supply(client, cups="ES0291000000000001DX0F")) == "cups_invalid"


def test_cups_that_differs_only_by_suffix_is_a_duplicate(client):
    post_supply(client)

    assert get_error_code(post_supply(client, cups=SUPPLY["cups"] + "0F")) == "cups_duplicate"


@pytest.mark.parametrize("values", [{"postcode": "53001"}, {"power_p1_kw": 15.1}, {"alias": " "}])
def test_invalid_field_is_named(client, values):
    errors = post_supply(client, **values).json()["errors"]

    assert [error["attr"] for error in errors] == list(values)


@pytest.mark.parametrize(("unit", "price"), [("day", 0.12), ("month", 3.65), ("year", 43.8)])
def test_typed_power_price_is_stored_per_day(client, unit, price):
    prices = {**PRICES, "power_price_unit": unit, "power_price_p1": price, "power_price_p2": 0}

    response = post_supply(client, current_prices=prices)

    assert response.json()["current_tariff"]["power_price_p1"] == 0.12


def test_typed_prices_are_returned_in_the_typed_unit(client):
    post_supply(client, current_prices={**PRICES, "power_price_p1": 29.934})

    assert client.get("/supplies").json()[0]["current_prices"]["power_price_p1"] == 29.934


def test_power_price_in_the_wrong_unit_is_refused(client):
    response = post_supply(client, current_prices={**PRICES, "power_price_unit": "month"})

    assert get_error_code(response) == "power_price_implausible"


def test_incomplete_prices_are_refused_on_update(client, user):
    path = f"/supplies/{SupplyFactory(user=user).id}"

    response = client.patch(path, {"current_prices": {"energy_price_p1": 0.1}})

    assert get_error_code(response) == "required"


def test_typed_prices_are_absent_from_the_catalogue(client):
    post_supply(client, current_prices=PRICES)

    assert client.get("/tariffs").json() == []


def test_private_tariff_of_another_user_is_not_found(client):
    tariff = TariffFactory(supplier=None, owner=UserFactory())

    assert post_supply(client, current_tariff_id=tariff.id).status_code == 404


def test_update_without_tariff_fields_keeps_the_tariff(client, user):
    supply = SupplyFactory(user=user, current_tariff=TariffFactory(name="Firmada"))

    response = client.patch(f"/supplies/{supply.id}", {"alias": "Piso"})

    assert response.json()["current_tariff"]["name"] == "Firmada"


def test_postcode_cannot_move_to_another_time_zone(client, user):
    response = client.patch(f"/supplies/{SupplyFactory(user=user).id}", {"postcode": "35001"})

    assert get_error_code(response) == "time_zone_changed"


def test_deletion_removes_the_typed_prices(client, user):
    post_supply(client, current_prices=PRICES)
    supply = user.supplies.get()
    create_hours(supply, day_count=1)

    client.delete(f"/supplies/{supply.id}")

    assert Tariff.objects.count() == 0


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_supply_of_another_user_is_not_found(client, method):
    response = getattr(client, method)(f"/supplies/{SupplyFactory().id}")

    assert response.status_code == 404


def test_supply_above_the_limit_is_refused(client, user):
    SupplyFactory.create_batch(100, user=user)
    body = {"alias": "Otra", "cups": "ES0021000000000001RK", "postcode": "28001", "kind": "gas"}

    assert get_error_code(client.post("/supplies", body)) == "supply_limit"
