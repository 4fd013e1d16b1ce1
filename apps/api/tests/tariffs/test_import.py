from datetime import date
from decimal import Decimal

import pytest
from django.core.management import call_command
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.core.errors import ApplicationError
from tarifaro.core.records import build_instance, read_records
from tarifaro.tariffs.models import Tariff
from tarifaro.tariffs.selectors import list_catalogue
from tarifaro.tariffs.services import import_tariffs
from tests.factories import SupplyFactory

ROW = {
    "supplier": "Ejemplo",
    "name": "Tres",
    "type": "tou",
    "energy_price_p1": "0.2",
    "energy_price_p2": "0.15",
    "energy_price_p3": "0.1",
    "power_price_p1": "0.09",
    "power_price_p2": "0.01",
    "valid_from": "2026-11-01",
    "checked_on": "2026-11-01",
}
NEW_PRICE_ROW = {**ROW, "energy_price_p1": "0.25", "valid_from": "2027-01-01"}


def build_csv(*rows, delimiter=","):
    lines = [rows[0].keys(), *(row.values() for row in rows)]
    return "\n".join(delimiter.join(line) for line in lines).encode()


def test_importing_the_starter_catalogue_twice_adds_nothing(db):
    call_command("import_tariffs")
    first_ids = set(Tariff.objects.values_list("id"))

    call_command("import_tariffs")

    assert set(Tariff.objects.values_list("id")) == first_ids != set()


def test_price_change_replaces_the_offer_in_the_catalogue(db):
    import_tariffs(build_csv(ROW))

    import_tariffs(build_csv(NEW_PRICE_ROW))

    assert list_catalogue("electricity", date(2027, 1, 1)).get().energy_price_p1 == Decimal("0.25")


def test_supply_keeps_the_prices_it_signed(db):
    import_tariffs(build_csv(ROW))
    supply = SupplyFactory(current_tariff=Tariff.objects.get())

    import_tariffs(build_csv(NEW_PRICE_ROW))

    assert Tariff.objects.get(supply=supply).energy_price_p1 == Decimal("0.2")


@pytest.mark.parametrize(
    ("changes", "message"),
    [
        ({"energy_price_p1": "barato"}, "Line 3: energy_price_p1"),
        ({"energy_price_p2": ""}, "Line 3: .*tariff_has_energy_prices"),
        ({"power_price_p1": "3.1"}, "Line 3: power_price_p1 must be between"),
        ({"supplier": ""}, "Line 3: supplier"),
    ],
)
def test_invalid_row_is_named_and_nothing_is_stored(db, changes, message):
    with pytest.raises(ApplicationError, match=message):
        import_tariffs(build_csv(ROW, {**ROW, "name": "Otra", **changes}))

    assert Tariff.objects.count() == 0


def test_unknown_column_is_refused():
    with pytest.raises(ApplicationError, match="'monthly_fee' is unknown"):
        read_records(build_csv({**ROW, "monthly_fee": "4"}), Tariff)


@given(
    price=st.decimals("0.001", "0.999", places=6),
    day=st.dates(date(2020, 1, 1), date(2030, 1, 1)),
    delimiter=st.sampled_from(";\t"),
)
def test_spanish_spreadsheet_spelling_gives_the_same_values(price, day, delimiter):
    row = {"Energy price P1": str(price).replace(".", ","), "VALID_FROM": f"{day:%d/%m/%Y}"}

    [record] = read_records(b"Ofertas\n\n" + build_csv(row, delimiter=delimiter), Tariff)

    tariff = build_instance(Tariff, record)
    assert (tariff.energy_price_p1, tariff.valid_from) == (price, day)
