from io import BytesIO

import pytest
from django.core.management import call_command

from dev.demo.stations.files import build_fuel_file, build_fuel_row, build_site
from tarifaro.core.errors import ApplicationError
from tarifaro.stations.importing import import_fuel_file
from tarifaro.stations.models import Station, StationProduct
from tests.stations.imports import import_fuel_rows, import_sites

pytestmark = pytest.mark.django_db


def list_ids():
    return sorted(Station.objects.values_list("external_id", flat=True))


def test_imported_station_is_served_with_its_address_hours_and_prices(client):
    import_fuel_rows({"Precio Gasoleo A": "1,789", "Horario": "L-S: 07:00-22:00"})

    assert client.get("/stations/fuel/1").json() == {
        "kind": "fuel",
        "external_id": "1",
        "name": "Petrofaro",
        "operator": "",
        "address": "Calle del Faro, 1",
        "postcode": "28012",
        "municipality": "Madrid",
        "lat": 40.4,
        "lon": -3.7,
        "opening_hours": [{"first_weekday": 1, "last_weekday": 6, "intervals": ["07:00-22:00"]}],
        "prices": [
            {"fuel": "gasoline_95", "price_eur": 1.599},
            {"fuel": "diesel", "price_eur": 1.789},
        ],
        "connectors": [],
        "published_at": "2027-01-08T08:05:41+00:00",
    }


@pytest.mark.parametrize(
    ("lat", "lon"), [("0,000000", "0,000000"), ("-3,7", "40,4"), ("", ""), ("nan", "-3,7")]
)
def test_bad_coordinates_are_skipped_and_counted(lat, lon):
    report = import_fuel_rows({}, {"Latitud": lat, "Longitud (WGS84)": lon})

    assert (list_ids(), report.bad_coordinate_count) == (["1"], 1)


@pytest.mark.parametrize("external_id", ["1", "", "a/b", "9" * 65])
def test_repeated_or_invalid_id_is_skipped_and_counted(external_id):
    report = import_fuel_rows({}, {"IDEESS": external_id})

    assert (list_ids(), report.bad_id_count) == (["1"], 1)


@pytest.mark.parametrize("price", ["0,000", "-1,5", "1789", "n/d"])
def test_impossible_price_counts_as_not_sold(price):
    import_fuel_rows({"Precio Gasoleo A": price})

    assert Station.objects.get().prices == [{"fuel": "gasoline_95", "price_eur": 1.599}]


def test_importing_twice_changes_nothing():
    import_fuel_rows({}, {"IDProvincia": "39"})
    expected = list(Station.objects.order_by("id").values())

    import_fuel_rows({}, {"IDProvincia": "39"})

    assert list(Station.objects.order_by("id").values()) == expected


def test_later_file_updates_the_prices():
    import_fuel_rows({"Precio Gasoleo A": "1,789"})

    import_fuel_rows({"Precio Gasolina 95 E5": "1,649"})

    assert list(StationProduct.objects.values_list("product", "value")) == [("gasoline_95", 1.649)]


def test_national_file_removes_every_station_that_it_lacks():
    import_fuel_rows({}, {"IDProvincia": "39"}, {"IDProvincia": "52"})

    import_fuel_rows({}, {"IDProvincia": "39"})

    assert list_ids() == ["1", "2"]


def test_provincial_file_replaces_only_its_province():
    import_fuel_rows({}, {"IDProvincia": "39"})

    import_fuel_rows({"IDEESS": "3", "IDProvincia": "39"})

    assert list_ids() == ["1", "3"]


def test_fuel_file_keeps_the_chargers():
    import_sites(build_site())

    import_fuel_rows({}, {"IDProvincia": "39"})

    assert list_ids() == ["1", "2", "A1"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"<html>503</html>", "invalid_file"),
        (b"[]", "invalid_file"),
        (build_fuel_file([build_fuel_row({})])[:-40], "invalid_file"),
        (build_fuel_file([{"IDEESS": "2"}]), "invalid_file"),
        (build_fuel_file([]), "empty_file"),
        (
            build_fuel_file([build_fuel_row({"IDEESS": "2", "Precio Gasolina 95 E5": ""})]),
            "empty_file",
        ),
    ],
    ids=["html", "array", "truncated", "missing keys", "no stations", "no prices"],
)
def test_refused_file_keeps_the_previous_data(content, expected_code):
    import_fuel_rows({})

    with pytest.raises(ApplicationError) as error:
        import_fuel_file(BytesIO(content))

    assert (error.value.code, list_ids()) == (expected_code, ["1"])


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_command_reports_its_counts(tmp_path, capsys, encoding):
    rows = [build_fuel_row({}), build_fuel_row({"IDEESS": "2", "Latitud": "0"})]
    path = tmp_path / "fuel.json"
    path.write_text(build_fuel_file(rows).decode(), encoding)

    call_command("import_fuel_prices", path)

    assert capsys.readouterr().out == (
        "fuel.json: imported 1 stations and removed 0; "
        "skipped 1 with bad coordinates and 0 with an invalid or repeated id.\n"
    )
