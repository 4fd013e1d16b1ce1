"""Answers a chat message from the FAQ and the market prices. Stores nothing."""

import re
from datetime import datetime, timedelta

from tarifaro.academy.models import LinkedScreen
from tarifaro.academy.texts import get_text
from tarifaro.accounts.models import Locale
from tarifaro.pricing.zones import MAINLAND
from tarifaro.support.assistant_texts import TEXTS, AssistantTexts
from tarifaro.support.faq import search_entries
from tarifaro.tariffs.market.daily import PriceDay, get_price_day

# As in the app, Catalan, Galician and Basque get Spanish. So does an unknown language.
SPANISH_LANGUAGE_CODES = {"es", "ca", "gl", "eu", ""}
# In a group, a command has the form /precio@bot_name.
WELCOME_COMMAND = re.compile(r"/(start|help|ayuda)\b", re.IGNORECASE)
PRICE_COMMAND = re.compile(r"/(precio|price)s?\b", re.IGNORECASE)
# Removed before searching, because words such as "días" and "noches" occur in the FAQ.
GREETING = re.compile(
    r"\b(hola|buen[oa]s( d[ií]as| tardes| noches)?|hello|hi|good (morning|afternoon|evening))\b\W*",
    re.IGNORECASE,
)
THANKS = re.compile(r"\W*((vale|ok|muchas)\W+)*(gracias|thanks|thank you)\W*", re.IGNORECASE)


def build_reply(text: str, language_code: str, now: datetime) -> str:
    is_spanish = language_code.lower().partition("-")[0] in SPANISH_LANGUAGE_CODES
    locale = Locale.SPANISH if is_spanish else Locale.ENGLISH
    question = GREETING.sub("", text)
    if WELCOME_COMMAND.match(text) or not re.search(r"\w", question):
        return TEXTS[locale].welcome
    if THANKS.fullmatch(text):
        return TEXTS[locale].acknowledgement
    if PRICE_COMMAND.match(text):
        return describe_prices(TEXTS[locale], now)
    # language_code is the language of the sender's app, which may not be the one they write in.
    other_locale = Locale.ENGLISH if is_spanish else Locale.SPANISH
    return (
        find_answer(question, locale, now)
        or find_answer(question, other_locale, now)
        or TEXTS[locale].no_match
    )


def find_answer(question: str, locale: str, now: datetime) -> str | None:
    entries = search_entries(question, locale)
    if not entries:
        return None
    entry = entries[0]
    if entry.screen == LinkedScreen.PRICES:
        introduction = describe_prices(TEXTS[locale], now)
    else:
        introduction = get_text(entry, "question", locale)
    return f"{introduction}\n\n{get_text(entry, 'answer', locale)}"


def describe_prices(texts: AssistantTexts, now: datetime) -> str:
    local_date = now.astimezone(MAINLAND.time_zone).date()
    today = get_price_day(local_date, MAINLAND)
    if not today:
        return texts.prices_missing

    lines = [describe_day(texts, texts.today, today)]
    for hour in today.hours:
        if hour.hour_start <= now < hour.hour_start + timedelta(hours=1):
            lines.append(texts.current_price.format(price=format_price(texts, hour.price)))
    if tomorrow := get_price_day(local_date + timedelta(days=1), MAINLAND):
        lines.append(describe_day(texts, texts.tomorrow, tomorrow))
    return "\n".join([*lines, texts.price_note])


def describe_day(texts: AssistantTexts, day_name: str, day: PriceDay) -> str:
    return texts.day_prices.format(
        day=day_name,
        mean=format_price(texts, day.mean_price),
        start=day.cheapest_start_hour,
        end=day.cheapest_end_hour,
        cheapest=format_price(texts, day.cheapest_mean_price),
    )


def format_price(texts: AssistantTexts, price: float) -> str:
    return f"{price:z.3f} €/kWh".replace(".", texts.decimal_separator)
