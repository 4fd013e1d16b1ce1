import re
import unicodedata

from tarifaro.accounts.models import Locale

MAX_WORD_COUNT = 40
MAX_WORD_LENGTH = 30

# Greetings, question words, auxiliary verbs and chat abbreviations, which PostgreSQL's stop word
# lists lack. Written without accents.
EXTRA_STOP_WORDS: dict[str, str] = {
    Locale.SPANISH: """
        hola buenas buenos gracias favor porfa oye ok pues duda pregunta
        ke xq pq porq pa cuanto cuanta cuantos cuantas cuales
        si mas tan asi aqui tambien solo alguna algun alguien cosa exactamente realmente siempre
        estan estais sois teneis tener sera seria ser estar habeis haber va van voy vais
        puedo puede pueden podeis podemos podria quiero queria quisiera gustaria
        debo deberia hago hace hacen haceis hacer saber dime decir explica explicame
        significa sirve consiste pasa pongo pone ver veo
        tal bien mal nunca todavia aun entonces luego despues llevo acabo creo dice dicho diciendo
        ultimamente normalmente bastante ningun ninguna cualquier posible manera forma
    """,
    Locale.ENGLISH: """
        hello hi hey thanks thank please pls ok question
        whats hows im ive dont doesnt cant isnt wont much many really exactly actually always
        could would want like know tell explain mean means get got see happens someone thing
        still also even ever already lately usually possible way think anything something
    """,
}


def extract_words(text: str, locale: str) -> list[str]:
    """Return the lower-case, unaccented words of `text` that can identify a topic."""
    unaccented = re.sub("[\u0300-\u036f]", "", unicodedata.normalize("NFKD", text)).lower()
    stop_words = EXTRA_STOP_WORDS[locale].split()
    # The first alternative keeps a name such as 2.0TD in one word.
    words = re.findall(r"\d\.\d[a-z]+|[a-z0-9]{2,}", unaccented)
    return [
        word[:MAX_WORD_LENGTH] for word in words if word not in stop_words and not word.isdigit()
    ][:MAX_WORD_COUNT]
