from django.core.files.base import ContentFile

from tests.factories import SupplierFactory


def test_user_data_is_not_cacheable(client):
    assert client.get("/supplies")["Cache-Control"] == "no-store"


def test_logo_stays_cacheable(anonymous_client):
    SupplierFactory(logo=ContentFile(b"image bytes", name="logo.png"))

    assert anonymous_client.get("/logos/logo.png")["Cache-Control"] == "max-age=86400"
