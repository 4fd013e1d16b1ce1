import json
from datetime import date

from tarifaro.bills.models import Bill
from tests.factories import SupplyFactory, create_hours, get_error_code
from tests.privacy.user_rows import create_user_rows


def test_json_keeps_text_and_numbers(user, download_export):
    SupplyFactory(user=user, alias='=Ático "2"')

    [supply] = json.loads(download_export(user).read("data/supplies.supply.json"))

    assert (supply["alias"], supply["power_p1_kw"]) == ('=Ático "2"', 4.6)


def test_csv_distinguishes_the_repeated_october_hour(user, download_export):
    supply = SupplyFactory(user=user)
    create_hours(supply, day_count=1, end=date(2026, 10, 26))

    lines = download_export(user).read(f"consumption/{supply.cups}.csv").decode().splitlines()

    assert lines[:4] == [
        "hour_start,source,import_kwh,export_kwh,is_estimated",
        "2026-10-25T01:00:00+02:00,meter,0.5,,False",
        "2026-10-25T02:00:00+02:00,meter,0.5,,False",
        "2026-10-25T02:00:00+01:00,meter,0.5,,False",
    ]


def test_file_missing_from_storage_does_not_block_the_export(db, download_export):
    user = create_user_rows()
    bill = Bill.objects.get()
    bill.file.storage.delete(bill.file.name)

    assert f"files/{bill.file.name}" not in download_export(user).namelist()


def test_eleventh_export_in_an_hour_is_refused(client, user, download_export):
    for _ in range(10):
        download_export(user)

    assert get_error_code(client.get("/account/export")) == "throttled"
