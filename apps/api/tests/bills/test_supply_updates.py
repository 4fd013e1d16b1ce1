import pytest

from tests.factories import TariffFactory


@pytest.fixture
def pvpc(db):
    return TariffFactory(type="regulated", energy_price_p1=0)


def test_only_differences_are_offered(supply, scan_qr):
    assert scan_qr()["supply_updates"] == ["tariff"]


def test_applied_prices_are_not_offered_again(scan_qr, confirm_draft):
    confirm_draft(scan_qr(), supply_updates=["tariff"])

    assert scan_qr()["supply_updates"] == []


def test_accepted_prices_become_the_current_tariff(scan_qr, confirm_draft, get_supply):
    confirm_draft(scan_qr(), supply_updates=["tariff"])

    prices = get_supply()["current_prices"]
    assert (prices["energy_price_p3"], prices["power_price_p1"]) == (0.1, 0.1)


@pytest.mark.parametrize(("accepted", "expected_kw"), [(["power"], 3.45), ([], 4.6)])
def test_power_changes_only_if_accepted(scan_qr, confirm_draft, get_supply, accepted, expected_kw):
    confirm_draft(scan_qr(pP1="3.45"), supply_updates=accepted)

    assert get_supply()["power_p1_kw"] == expected_kw


def test_new_prices_keep_the_typed_surplus_price(user, supply, scan_qr, confirm_draft, get_supply):
    supply.current_tariff = TariffFactory(supplier=None, owner=user, surplus_price="0.06")
    supply.save()

    confirm_draft(scan_qr(), supply_updates=["tariff"])

    assert get_supply()["current_prices"]["surplus_price"] == 0.06


def test_pvpc_bill_selects_the_regulated_tariff(pvpc, scan_qr, confirm_draft, get_supply):
    confirm_draft(scan_qr(tc="A0"), supply_updates=["tariff"])

    assert get_supply()["current_tariff_id"] == str(pvpc.id)


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        # 42.5% and 57.5% of 57.36 EUR.
        ({"tc": "A0", "dtoBS": "24.38"}, "vulnerable"),
        ({"tc": "A0", "dtoBS": "32.98"}, "severely_vulnerable"),
        ({"tc": "2", "bs": "2"}, "severely_vulnerable"),
    ],
)
def test_social_discount_is_taken_from_the_bill(
    pvpc, scan_qr, confirm_draft, get_supply, parameters, expected
):
    confirm_draft(scan_qr(**parameters), supply_updates=["social_discount"])

    assert get_supply()["social_discount"] == expected


def test_surplus_marks_the_supply_as_solar(scan_qr, confirm_draft, get_supply):
    confirm_draft(scan_qr(exc="12.40"))

    assert get_supply()["has_solar"]
