from datetime import UTC, datetime, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tarifaro.pricing.zones import MAINLAND
from tarifaro.tariffs.market.history import get_pvpc_field_name
from tarifaro.tariffs.models import MarketPrice
from tests.factories import create_client

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def configure_secret(settings):
    settings.TELEGRAM_WEBHOOK_SECRET = "secret"


def post_update(update, secret="secret"):
    headers = {"X-Telegram-Bot-Api-Secret-Token": secret}
    return create_client(None).post("/assistant/webhook", update, headers=headers)


def build_update(text, language_code="es"):
    message = {"chat": {"id": -1001234567890}, "from": {"language_code": language_code}}
    return {"update_id": 1, "message": message | {"text": text}}


def get_reply(text, language_code="es"):
    return post_update(build_update(text, language_code)).json()["text"]


def create_day_prices(day):
    """Store a January day at 0.20 EUR/kWh, except 0.04 from 14:00 to 17:00."""
    midnight = datetime(2027, 1, day - 1, 23, tzinfo=UTC)
    for hour in range(24):
        price = {get_pvpc_field_name(MAINLAND): 0.04 if 14 <= hour < 17 else 0.2}
        MarketPrice.objects.create(hour_start=midnight + timedelta(hours=hour), **price)


def test_reply_is_a_send_message_call_to_the_same_chat():
    reply = post_update(build_update("/start")).json()

    assert (reply["method"], reply["chat_id"]) == ("sendMessage", -1001234567890)


@pytest.mark.parametrize("secret", ["", "other"])
def test_wrong_secret_is_refused(secret):
    assert post_update(build_update("hola"), secret).status_code == 403


def test_webhook_is_closed_without_a_configured_secret(settings):
    settings.TELEGRAM_WEBHOOK_SECRET = ""

    assert post_update(build_update("hola"), secret="").status_code == 403


@pytest.mark.parametrize("update", [{"update_id": 1}, {"message": {"chat": {"id": 1}}}, []])
def test_update_without_text_is_acknowledged(update):
    response = post_update(update)

    assert (response.status_code, response.json()) == (200, {})


def test_message_without_a_sender_is_answered_in_spanish():
    response = post_update({"message": {"chat": {"id": 1}, "text": "Hola!"}})

    assert response.json()["text"].startswith("Hola, soy el asistente")


@pytest.mark.parametrize("text", ["/start", "¡Hola, buenos días!", "buenas noches"])
def test_greeting_gets_the_welcome(faq, text):
    assert get_reply(text).startswith("Hola, soy el asistente")


def test_thanks_are_acknowledged():
    assert get_reply("Vale, muchas gracias!").startswith("De nada")


def test_question_is_answered_from_the_faq(faq):
    assert get_reply("q es el bono social").startswith("¿Qué es el bono social?\n\nEs un descuento")


def test_english_question_is_answered_in_english(faq):
    assert get_reply("how do I switch", "en-GB").startswith("How do I switch supplier?")


@pytest.mark.parametrize("text", ["que es el bono social", "q es el bono social"])
def test_spanish_question_from_an_english_app_is_answered_in_spanish(faq, text):
    assert get_reply(text, "en").startswith("¿Qué es el bono social?")


def test_unmatched_question_points_to_support(faq):
    assert "escribe a nuestro equipo de soporte" in get_reply("receta de tortilla")


@pytest.mark.parametrize("text", ["/precio", "/precio@tarifaro_bot", "precio de la luz hoy?"])
def test_price_question_gets_todays_price_and_cheapest_hours(faq, text):
    create_day_prices(8)

    assert get_reply(text).splitlines()[:2] == [
        "Hoy la luz cuesta de media 0,180 €/kWh. "
        "Las horas más baratas van de 14 a 17 h, a 0,040 €/kWh.",
        "Ahora mismo está a 0,200 €/kWh.",
    ]


def test_tomorrows_prices_are_added_once_published():
    create_day_prices(8)
    create_day_prices(9)

    assert "Tomorrow electricity averages 0.180 €/kWh" in get_reply("/price", "en")


def test_yesterdays_prices_are_not_given_as_todays():
    create_day_prices(7)

    assert get_reply("/precio").startswith("Todavía no tengo los precios de hoy")


def test_webhook_only_reads_the_faq_and_market_prices(faq):
    with CaptureQueriesContext(connection) as queries:
        get_reply("precio de la luz hoy")

    statements = [query["sql"] for query in queries]
    tables = {name for name in connection.introspection.table_names() if name in str(statements)}
    assert tables == {"support_faqentry", "tariffs_marketprice"}
    assert {statement.split()[0] for statement in statements} == {"SELECT", "WITH"}


@pytest.mark.parametrize(("url", "expected"), [("https://t.me/a_bot",) * 2, ("", None)])
def test_app_gets_the_configured_link(client, settings, url, expected):
    settings.ASSISTANT_URL = url

    assert client.get("/assistant").json() == {"url": expected}
