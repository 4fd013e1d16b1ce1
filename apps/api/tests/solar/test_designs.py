import pytest

from tarifaro.solar.design import services
from tests.factories import UserFactory, create_client, create_hours, get_error_code
from tests.solar.installations import INSTALLATION


@pytest.fixture
def list_path(supply):
    return f"/supplies/{supply.id}/solar-designs"


@pytest.fixture
def design_path(client, supply, list_path, regulated_rates):
    create_hours(supply, day_count=30)
    return f"/solar-designs/{client.post(list_path, INSTALLATION).json()['id']}"


def test_saved_design_keeps_its_inputs(client, list_path, design_path):
    [design] = client.get(list_path).json()

    assert {name: design[name] for name in INSTALLATION} == INSTALLATION


def test_saved_design_has_the_simulated_saving(client, list_path, design_path, get_estimate):
    [design] = client.get(list_path).json()

    assert design["results"]["saving_eur"] == get_estimate()["current_tariff"]["saving_eur"]


def test_update_recalculates_the_design(client, list_path, design_path):
    client.put(design_path, INSTALLATION | {"cost_eur": 50_000})

    [design] = client.get(list_path).json()
    assert design["results"]["payback_years"] is None


def test_deleted_design_leaves_the_list(client, list_path, design_path):
    client.delete(design_path)

    assert client.get(list_path).json() == []


def test_design_count_is_limited(client, list_path, design_path, monkeypatch):
    monkeypatch.setattr(services, "MAX_DESIGN_COUNT", 1)

    assert get_error_code(client.post(list_path, INSTALLATION)) == "solar_design_limit"


def test_design_without_consumption_is_refused(client, list_path):
    assert get_error_code(client.post(list_path, INSTALLATION)) == "consumption_missing"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("kwp", 15.01),
        ("kwp", "NaN"),
        ("tilt", 91),
        ("tilt", -1),
        ("azimuth", 361),
        ("battery_kwh", -1),
        ("cost_eur", 1e30),
    ],
)
def test_value_out_of_range_is_named(post_simulation, name, value):
    assert post_simulation(**{name: value}).json()["errors"][0]["attr"] == name


def test_another_user_gets_404(supply, list_path, design_path):
    other_client = create_client(UserFactory())

    responses = [
        other_client.get(list_path),
        other_client.post(list_path, INSTALLATION),
        other_client.post(f"/supplies/{supply.id}/solar-simulations", INSTALLATION),
        other_client.put(design_path, INSTALLATION),
        other_client.delete(design_path),
    ]

    assert {response.status_code for response in responses} == {404}
