import pytest

from dev.demo.stations.files import build_site
from tests.factories import UserFactory, create_client, get_error_code
from tests.stations.imports import import_fuel_rows, import_sites


@pytest.fixture(autouse=True)
def stations(db):
    import_fuel_rows({}, {})
    import_sites(build_site(site_id="1"))


def test_saved_place_has_the_station_of_its_own_kind(client):
    client.put("/saved-places/ev/1")

    [place] = client.get("/saved-places").json()

    assert place["station"]["name"] == "Parking del Faro"


def test_saving_twice_keeps_one_place(client):
    client.put("/saved-places/ev/1")

    response = client.put("/saved-places/ev/1")

    assert (response.status_code, len(client.get("/saved-places").json())) == (204, 1)


def test_saved_place_shows_the_latest_price(client):
    client.put("/saved-places/fuel/1")
    import_fuel_rows({"Precio Gasolina 95 E5": "1,649"})

    [place] = client.get("/saved-places").json()

    assert place["station"]["prices"] == [{"fuel": "gasoline_95", "price_eur": 1.649}]


def test_saved_station_that_leaves_the_data_stays_listed(client):
    client.put("/saved-places/fuel/2")

    import_fuel_rows({})

    assert client.get("/saved-places").json() == [
        {
            "kind": "fuel",
            "external_id": "2",
            "name": "Petrofaro",
            "lat": 40.4,
            "lon": -3.7,
            "station": None,
        }
    ]


def test_place_whose_station_left_the_data_can_be_removed(client):
    client.put("/saved-places/fuel/2")
    import_fuel_rows({})

    client.delete("/saved-places/fuel/2")

    assert client.get("/saved-places").json() == []


def test_unknown_station_cannot_be_saved(client):
    assert client.put("/saved-places/ev/2").status_code == 404


def test_another_user_does_not_see_a_saved_place(client):
    client.put("/saved-places/ev/1")

    assert create_client(UserFactory()).get("/saved-places").json() == []


def test_another_user_cannot_remove_a_saved_place(client):
    client.put("/saved-places/ev/1")

    assert create_client(UserFactory()).delete("/saved-places/ev/1").status_code == 404


def test_place_past_the_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr("tarifaro.stations.saved_places.MAX_SAVED_PLACE_COUNT", 1)
    client.put("/saved-places/fuel/1")

    assert get_error_code(client.put("/saved-places/fuel/2")) == "saved_place_limit"


def test_list_takes_three_queries(client, django_assert_num_queries):
    for path in ("fuel/1", "fuel/2", "ev/1"):
        client.put(f"/saved-places/{path}")

    with django_assert_num_queries(3):
        client.get("/saved-places")
