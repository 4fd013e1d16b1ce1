from dataclasses import dataclass

from tarifaro.accounts.models import Locale


@dataclass(frozen=True)
class AssistantTexts:
    welcome: str
    no_match: str
    acknowledgement: str
    today: str
    tomorrow: str
    day_prices: str
    current_price: str
    price_note: str
    prices_missing: str
    decimal_separator: str


TEXTS: dict[str, AssistantTexts] = {
    Locale.SPANISH: AssistantTexts(
        welcome=(
            "Hola, soy el asistente automático de Tarifaro. Pregúntame por tu factura, las "
            "tarifas, la potencia, el bono social o las placas solares. Con /precio te digo a "
            "cuánto está hoy la luz y sus horas más baratas.\n\n"
            "No guardo tus mensajes ni tengo acceso a tu cuenta."
        ),
        no_match=(
            "No tengo una buena respuesta para eso. Prueba con otras palabras, como «qué potencia "
            "necesito», o escribe a nuestro equipo de soporte desde la app, en Aprende > "
            "Escríbenos."
        ),
        acknowledgement="De nada. Aquí estoy si te surge otra duda.",
        today="Hoy",
        tomorrow="Mañana",
        day_prices=(
            "{day} la luz cuesta de media {mean}. Las horas más baratas van de {start} a {end} h, "
            "a {cheapest}."
        ),
        current_price="Ahora mismo está a {price}.",
        price_note="Son precios de la tarifa regulada (PVPC), sin impuestos y en hora peninsular.",
        prices_missing="Todavía no tengo los precios de hoy. Vuelve a preguntarme más tarde.",
        decimal_separator=",",
    ),
    Locale.ENGLISH: AssistantTexts(
        welcome=(
            "Hello, I'm Tarifaro's automated assistant. Ask me about your bill, tariffs, "
            "contracted power, the social discount or solar panels. Send /price for today's "
            "electricity price and its cheapest hours.\n\n"
            "I don't store your messages and I can't see your account."
        ),
        no_match=(
            "I don't have a good answer to that. Try other words, such as “how much power do I "
            "need”, or write to our support team in the app, under Learn > Contact us."
        ),
        acknowledgement="You're welcome. Ask me again any time.",
        today="Today",
        tomorrow="Tomorrow",
        day_prices=(
            "{day} electricity averages {mean}. The cheapest hours run from {start}:00 to "
            "{end}:00, at {cheapest}."
        ),
        current_price="Right now it costs {price}.",
        price_note="These are regulated tariff (PVPC) prices, before taxes and in mainland time.",
        prices_missing="I don't have today's prices yet. Ask me again later.",
        decimal_separator=".",
    ),
}
