from django.core.files.uploadedfile import SimpleUploadedFile

from tarifaro.consumption.models import ConsumptionHour
from tests.consumption.files import CUPS, build_csv, build_day_lines
from tests.factories import SupplyFactory


def upload_file(client, supply, content):
    data = {"supply_id": supply.id, "file": SimpleUploadedFile("consumo.csv", content)}
    return client.post("/consumption/imports", data, format="multipart")


def list_stored_values():
    hours = ConsumptionHour.objects.order_by("hour_start")
    return list(hours.values_list("import_kwh", "export_kwh"))


def test_import_reports_what_it_stored(client, user):
    supply = SupplyFactory(user=user, cups=CUPS)

    response = upload_file(client, supply, build_csv(*build_day_lines("01/12/2026")))

    assert response.json() == {
        "hour_count": 24,
        "first_hour_start": "2026-12-01T00:00:00+01:00",
        "last_hour_start": "2026-12-01T23:00:00+01:00",
        "import_kwh": 0.3,
        "export_kwh": None,
    }


def test_imports_merge_by_hour(client, user):
    supply = SupplyFactory(user=user)
    upload_file(client, supply, b"Fecha;Hora;Consumo\n01/12/2026;1;1\n01/12/2026;2;1")

    upload_file(client, supply, b"Fecha;Hora;Consumo\n01/12/2026;2;2\n01/12/2026;3;2")

    assert list_stored_values() == [(1, None), (2, None), (2, None)]


def test_file_without_export_keeps_the_stored_export(client, user):
    supply = SupplyFactory(user=user)
    upload_file(client, supply, b"Fecha;Hora;AE_kWh;AS_kWh\n01/12/2026;13;0;1,8")

    upload_file(client, supply, b"Fecha;Hora;AE_kWh\n01/12/2026;13;0")

    assert list_stored_values() == [(0, 1.8)]


def test_bad_row_is_named_and_nothing_is_stored(client, user):
    content = b"Fecha;Hora;Consumo\n01/12/2026;1;0,47\n01/12/2026;2;372"

    response = upload_file(client, SupplyFactory(user=user), content)

    assert response.json()["errors"][0]["params"] == {"line": 3, "value": "372"}
    assert list_stored_values() == []


def test_supply_of_another_user_is_not_found(client):
    assert upload_file(client, SupplyFactory(), build_csv()).status_code == 404


def test_hours_that_the_distributor_estimated_are_marked(client, user):
    content = b"Fecha;Hora;Consumo_kWh;Metodo_obtencion\n01/12/2026;1;0,4;R\n01/12/2026;2;0,3;E"

    upload_file(client, SupplyFactory(user=user), content)

    assert ConsumptionHour.objects.get(is_estimated=True).import_kwh == 0.3
