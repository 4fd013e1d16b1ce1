from datetime import date
from decimal import Decimal

from django.core.files.base import ContentFile

from tarifaro.tariffs.models import Tariff
from tests.factories import TariffFactory


def test_catalogue_lists_only_offers_valid_today(client):
    TariffFactory(name="Expired", valid_to=date(2027, 1, 7))
    TariffFactory(name="Last day", valid_to=date(2027, 1, 8))
    TariffFactory(name="Future", valid_from=date(2027, 1, 9))

    assert [tariff["name"] for tariff in client.get("/tariffs").json()] == ["Last day"]


def test_uploaded_logo_is_served_without_a_token(client, anonymous_client):
    TariffFactory(supplier__logo=ContentFile(b"image bytes", name="logo.png"))
    logo_url = client.get("/tariffs").json()[0]["logo_url"]

    response = anonymous_client.get(logo_url, headers={"Accept": "image/*"})

    assert response.getvalue() == b"image bytes"


def test_price_edit_in_the_admin_creates_a_new_row(admin_client):
    path = f"/admin/tariffs/tariff/{TariffFactory().id}/change/"
    form = admin_client.get(path).context["adminform"].form
    values = {field.name: field.value() for field in form if field.value() is not None}

    admin_client.post(path, {**values, "power_price_p1": "0.11"})

    versions = Tariff.objects.order_by("valid_from").values_list("power_price_p1", "valid_to")
    assert list(versions) == [(Decimal("0.1"), date(2027, 1, 7)), (Decimal("0.11"), None)]
