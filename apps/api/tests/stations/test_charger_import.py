from io import BytesIO

import pytest

from dev.demo.stations.files import build_site, generate_charger_file
from tarifaro.core.errors import ApplicationError
from tarifaro.stations.importing import import_charger_file
from tarifaro.stations.models import Station
from tests.stations.imports import import_sites

pytestmark = pytest.mark.django_db

FILE = b"".join(generate_charger_file([build_site(site_id="B2")]))


def test_imported_site_is_served_with_its_connectors_grouped_in_kw(client):
    connectors = [("iec62196T2", 22170.0), ("iec62196T2COMBO", 150000.0), ("iec62196T2", 22170.0)]

    import_sites(build_site(connectors=connectors))

    assert client.get("/stations/ev/A1").json() == {
        "kind": "ev",
        "external_id": "A1",
        "name": "Parking del Faro",
        "operator": "Voltia",
        "address": "Calle del Faro, 1",
        "postcode": "28012",
        "municipality": "Madrid",
        "lat": 40.4,
        "lon": -3.7,
        "opening_hours": [{"first_weekday": 1, "last_weekday": 7, "intervals": ["00:00-24:00"]}],
        "prices": [],
        "connectors": [
            {"type": "ccs2", "power_kw": 150, "count": 1},
            {"type": "type_2", "power_kw": 22.2, "count": 2},
        ],
        "published_at": "2027-01-08T09:16:18+00:00",
    }


def test_postcode_regains_its_leading_zero():
    import_sites(build_site(postcode="7011"))

    assert Station.objects.get().postcode == "07011"


@pytest.mark.parametrize("name", ["21XP22T3AAAAA00001", "MU-Playa-002", ""])
def test_site_named_by_a_serial_number_takes_its_operators_name(name):
    import_sites(build_site(name=name))

    assert Station.objects.get().name == "Voltia"


@pytest.mark.parametrize("power_w", [60.0, 1_000_000.0, ""])
def test_implausible_power_is_unknown(power_w):
    import_sites(build_site(connectors=[("chademo", power_w)]))

    assert Station.objects.get().connectors == [{"type": "chademo", "power_kw": None, "count": 1}]


def test_rare_connector_has_the_type_other():
    import_sites(build_site(connectors=[("iec62196T3A", 3700.0)]))

    assert Station.objects.get().connectors == [{"type": "other", "power_kw": 3.7, "count": 1}]


def test_bad_coordinates_are_skipped_and_counted():
    report = import_sites(build_site(), build_site(site_id="B2", lat="", lon=""))

    assert (report.imported_count, report.bad_coordinate_count) == (1, 1)


def test_importing_twice_changes_nothing():
    import_sites(build_site())
    expected = list(Station.objects.values())

    import_sites(build_site())

    assert list(Station.objects.values()) == expected


def test_site_that_leaves_the_file_is_removed():
    import_sites(build_site())

    import_charger_file(BytesIO(FILE))

    assert Station.objects.get().external_id == "B2"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (FILE[:-20], "invalid_file"),
        (FILE.replace(b"?>", b'?><!DOCTYPE payload [<!ENTITY name "text">]>'), "invalid_file"),
        (FILE.replace(b"+01:00", b""), "invalid_file"),
        (b"<html>502</html>", "empty_file"),
    ],
    ids=["truncated", "entity", "naive time", "html"],
)
def test_refused_file_keeps_the_previous_data(content, expected_code):
    import_sites(build_site())

    with pytest.raises(ApplicationError) as error:
        import_charger_file(BytesIO(content))

    assert (error.value.code, Station.objects.get().external_id) == (expected_code, "A1")
