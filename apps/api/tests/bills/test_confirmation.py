import pytest

from tarifaro.bills.models import Bill
from tests.bills.builders import CUPS, build_qr_text, build_text_pdf
from tests.bills.conftest import NOVEMBER_VALUES
from tests.factories import SupplyFactory, build_cups, get_error_code

NEW_SUPPLY = {
    "alias": "Casa",
    "cups": CUPS,
    "postcode": "28001",
    "power_p1_kw": 4.6,
    "power_p2_kw": 4.6,
}


def test_scanned_qr_code_prefills_the_fields(supply, scan_qr):
    expected = NOVEMBER_VALUES | {
        "parsed_ok": True,
        "cups": CUPS,
        "power_p1_kw": 4.6,
        "power_price_p1": 0.1,
        "supply_id": str(supply.id),
    }

    draft = scan_qr()

    assert {name: draft[name] for name in expected} == expected


def test_confirming_a_scanned_qr_code_saves_a_bill(client, supply, scan_qr, confirm_draft):
    confirm_draft(scan_qr())

    [bill] = client.get("/bills", {"supply_id": supply.id}).json()
    assert (bill["total_eur"], bill["parsed_ok"], bill["max_demand_p1_kw"]) == (74.11, True, 3.9)


def test_edited_value_replaces_the_extracted_one(scan_qr, confirm_draft):
    assert confirm_draft(scan_qr(), total_eur=70).json()["total_eur"] == 70


def test_bill_can_create_its_supply(client, user):
    client.post("/bills", NOVEMBER_VALUES | {"new_supply": NEW_SUPPLY})

    assert user.supplies.get().bills.count() == 1


def test_refused_bill_creates_no_supply(client, user):
    client.post("/bills", NOVEMBER_VALUES | {"new_supply": NEW_SUPPLY, "energy_kwh": 40_000})

    assert not user.supplies.exists()


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"period_end": "2026-10-01"}, "bill_period_invalid"),
        ({"period_start": "2025-01-01"}, "bill_period_invalid"),
        ({"period_start": "0001-01-01"}, "bill_period_out_of_range"),
        ({"period_end": "9999-12-31"}, "bill_period_out_of_range"),
        ({"energy_kwh": -1}, "bill_energy_implausible"),
        ({"energy_kwh": 30_000}, "bill_energy_implausible"),
        ({"energy_kwh": "NaN"}, "invalid"),
        ({"energy_p1_kwh": 300}, "bill_energy_split_invalid"),
        ({f"energy_p{period}_kwh": 50 for period in (1, 2, 3)}, "bill_energy_split_invalid"),
    ],
)
def test_impossible_values_are_refused(post_bill, values, expected_code):
    assert get_error_code(post_bill(**values)) == expected_code


def test_draft_notices_a_duplicate(post_bill, scan_qr):
    post_bill(period_start="2026-11-01")

    assert scan_qr()["is_duplicate"]


def test_duplicate_is_not_saved(post_bill):
    post_bill()

    assert get_error_code(post_bill()) == "bill_duplicate"


def test_replacing_a_duplicate_keeps_its_file(upload_file, scan_qr, confirm_draft):
    pdf = build_text_pdf("iberdrola")
    confirm_draft(upload_file(pdf).json())

    confirm_draft(scan_qr(), replaces_duplicate=True)

    assert Bill.objects.get().read_file() == pdf


def test_replacing_a_duplicate_keeps_its_accumulated_year(scan_qr, confirm_draft, post_bill):
    confirm_draft(scan_qr())

    post_bill(replaces_duplicate=True)

    assert Bill.objects.get().accumulated_p1_kwh == 1000


def test_rectifying_bill_is_kept_beside_the_original(post_bill, scan_qr, confirm_draft):
    post_bill()

    assert confirm_draft(scan_qr(tf="R")).status_code == 201


def test_draft_names_the_supply_that_has_its_cups(client, user, supply):
    other_supply = SupplyFactory(user=user)
    body = {"qr_text": build_qr_text(), "supply_id": other_supply.id}

    assert client.post("/bills/drafts", body).json()["supply_id"] == str(supply.id)


def test_draft_does_not_name_the_supply_of_another_user(scan_qr):
    SupplyFactory(cups=CUPS)

    assert scan_qr()["supply_id"] is None


def test_bill_of_another_supply_is_not_saved(scan_qr, confirm_draft):
    assert get_error_code(confirm_draft(scan_qr(cups=build_cups(7)))) == "bill_of_other_supply"


@pytest.mark.parametrize("period_start", ["2026-10-31", "2026-11-01"])
def test_typed_november_has_30_days_with_either_start_date(post_bill, period_start):
    assert post_bill(period_start=period_start).json()["day_count"] == 30
