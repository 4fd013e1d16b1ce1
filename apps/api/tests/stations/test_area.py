import pytest

from dev.demo.stations.files import build_site
from tests.stations.imports import import_fuel_rows, import_sites

MADRID = {"kind": "fuel", "south": 40, "west": -4, "north": 41, "east": -3}
PRICE = "Precio Gasolina 95 E5"
TYPE_2, CCS2 = "iec62196T2", "iec62196T2COMBO"


def get_area(client, **parameters):
    return client.get("/stations", MADRID | parameters).json()


def list_ids(client, **parameters):
    return [station["external_id"] for station in get_area(client, **parameters)["stations"]]


def test_only_stations_inside_the_box_are_listed(client):
    import_fuel_rows({}, {"Latitud": "41,1"}, {"Longitud (WGS84)": "-2,9"})

    assert list_ids(client) == ["1"]


def test_only_stations_that_sell_the_fuel_are_listed(client):
    import_fuel_rows({}, {"Precio Gasoleo A": "1,789"})

    assert list_ids(client, fuel="diesel") == ["2"]


def test_cheapest_station_comes_first(client):
    import_fuel_rows({PRICE: "10,000"}, {PRICE: "1,499"}, {PRICE: "2,099"})

    assert list_ids(client) == ["2", "3", "1"]


def test_distance_allows_for_the_shorter_degree_of_longitude(client):
    import_fuel_rows({"Latitud": "40,5"}, {"Longitud (WGS84)": "-3,58"})

    assert list_ids(client, order="distance", lat=40.4, lon=-3.7) == ["2", "1"]


def test_distance_defaults_to_the_centre_of_the_box(client):
    import_fuel_rows({"Latitud": "40,1"}, {"Latitud": "40,6"})

    assert list_ids(client, order="distance") == ["2", "1"]


def test_tiny_distance_does_not_underflow(client):
    import_fuel_rows({"Longitud (WGS84)": "0"})

    assert list_ids(client, east=1, order="distance", lat=40.4, lon=1e-300) == ["1"]


def test_minimum_power_applies_to_the_chosen_connector(client):
    import_sites(
        build_site(site_id="A", connectors=[(TYPE_2, 7400), (CCS2, 50000)]),
        build_site(site_id="B", connectors=[(TYPE_2, 22000)]),
    )

    assert list_ids(client, kind="ev", connector="type_2", min_power_kw=22) == ["B"]


def test_minimum_power_does_not_filter_fuel_stations(client):
    import_fuel_rows({})

    assert list_ids(client, min_power_kw=50) == ["1"]


def test_chargers_sort_by_descending_power_with_unknown_power_last(client):
    import_sites(
        build_site(site_id="A", connectors=[(TYPE_2, 60)]),
        build_site(site_id="B", connectors=[(TYPE_2, 22000)]),
        build_site(site_id="C", connectors=[(TYPE_2, 7400), (CCS2, 50000)]),
    )

    assert list_ids(client, kind="ev") == ["C", "B", "A"]


def test_nearby_stations_share_a_cell_with_their_lowest_price(client):
    import_fuel_rows({}, {"Latitud": "40,402", PRICE: "1,549"})

    assert get_area(client)["cells"] == [
        {
            "lat": pytest.approx(40.401),
            "lon": -3.7,
            "south": 40.4,
            "west": -3.7,
            "north": 40.402,
            "east": -3.7,
            "station_count": 2,
            "best_value": 1.549,
            "external_id": "1",
        }
    ]


def test_box_of_one_point_lists_the_stations_on_it(client):
    import_fuel_rows({}, {})

    assert list_ids(client, south=40.4, north=40.4, west=-3.7, east=-3.7) == ["1", "2"]


def test_dense_area_gives_a_bounded_response_that_counts_every_station(client):
    import_fuel_rows(
        *(
            {"Latitud": str(40 + row / 32), "Longitud (WGS84)": str(-4 + column / 32)}
            for row in range(32)
            for column in range(32)
        )
    )

    area = get_area(client)

    assert (area["station_count"], len(area["cells"]), len(area["stations"])) == (1024, 256, 50)


def test_area_takes_three_queries(client, django_assert_num_queries):
    import_fuel_rows(*[{}] * 20)

    with django_assert_num_queries(3):
        get_area(client)


def test_empty_area_still_has_the_time_of_the_data(client):
    import_fuel_rows({"Latitud": "42"})

    assert get_area(client)["published_at"] == "2027-01-08T08:05:41+00:00"


def test_time_is_null_before_the_first_import(client):
    assert get_area(client) == {
        "station_count": 0,
        "published_at": None,
        "cells": [],
        "stations": [],
    }


@pytest.mark.parametrize(
    "parameters",
    [{"south": 42}, {"west": 0}, {"north": "nan"}, {"east": 181}, {"fuel": "coal"}, {"kind": "\0"}],
)
def test_invalid_query_is_refused(client, parameters):
    assert client.get("/stations", MADRID | parameters).status_code == 400


def test_area_needs_a_token(anonymous_client):
    assert anonymous_client.get("/stations", MADRID).status_code == 401
