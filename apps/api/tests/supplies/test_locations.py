import pytest

from tarifaro.core.errors import ApplicationError
from tarifaro.supplies.geonames import import_postcodes
from tarifaro.supplies.locations import locate_postcode
from tests.factories import SupplyFactory

pytestmark = pytest.mark.django_db


def build_file(*points):
    return "".join(
        f"ES\t{code}\tLugar\tRegión\tRG\tProvincia\tP\tMunicipio\t1\t{latitude}\t{longitude}\t4\n"
        for code, latitude, longitude in points
    ).encode()


def test_postcode_is_located_at_the_median_of_its_places():
    import_postcodes(build_file(("03700", 38.8, 0.1), ("03700", 38.9, 0.2), ("03700", 40, -3)))

    assert locate_postcode("03700") == (38.9, 0.1)


def test_unknown_postcode_is_located_at_the_province_capital():
    assert locate_postcode("41999") == (37.39, -6.0)


def test_point_outside_spain_is_refused_with_its_line():
    with pytest.raises(ApplicationError, match=r"Line 2.*'388' is not between 27 and 44"):
        import_postcodes(build_file(("03700", 38.8, 0.1), ("03701", 388, 0.1)))


def test_empty_file_keeps_the_stored_postcodes():
    import_postcodes(build_file(("03700", 38.8, 0.1)))

    with pytest.raises(ApplicationError):
        import_postcodes(b"")

    assert locate_postcode("03700") == (38.8, 0.1)


def test_supply_response_has_the_location_of_its_postcode(client, user):
    import_postcodes(build_file(("03700", 38.8, 0.1)))
    SupplyFactory(user=user, postcode="03700")

    [supply] = client.get("/supplies").json()

    assert (supply["latitude"], supply["longitude"]) == (38.8, 0.1)
