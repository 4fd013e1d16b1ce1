"""The PostgreSQL side of the search: stemming, typo correction and lexeme matching."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import connection

from tarifaro.accounts.models import Locale
from tarifaro.support.models import get_search_config

# A word that no entry contains is replaced by the closest word of the questions and keywords:
# one edit away, with two letters transposed or, for the last word, a completion.
LEXEMES_SQL = """
    WITH vocabulary AS MATERIALIZED (
        SELECT DISTINCT unnest(tsvector_to_array(
            to_tsvector('simple', unaccent(question_{locale} || ' ' || keywords_{locale}))
        )) AS known
        FROM support_faqentry
    )
    SELECT DISTINCT unnest(tsvector_to_array(to_tsvector(%(config)s::regconfig, CASE
        WHEN EXISTS (SELECT FROM support_faqentry WHERE search_{locale} @@ query) THEN word
        ELSE coalesce((
            SELECT known FROM vocabulary
            WHERE (length(known) >= 5 AND levenshtein(word, known) = 1)
                OR (length(known) >= 4 AND length(known) = length(word)
                    AND translate(known, word, '') || translate(word, known, '') = ''
                    AND levenshtein(word, known) = 2)
                OR (word = %(last_word)s AND length(word) >= 3 AND starts_with(known, word))
            ORDER BY starts_with(known, word) DESC, levenshtein(word, known), known
            LIMIT 1
        ), word)
    END)))
    FROM unnest(%(words)s::text[]) AS word, plainto_tsquery(%(config)s::regconfig, word) AS query
    WHERE numnode(query) > 0
"""
MATCHES_SQL = """
    SELECT id, length(ts_filter(search_{locale}, '{{a}}')), matched.weights
    FROM support_faqentry, LATERAL (
        SELECT json_object_agg(lexeme, weights) AS weights
        FROM unnest(search_{locale})
        WHERE lexeme = ANY(%(lexemes)s)
    ) AS matched
    WHERE matched.weights IS NOT NULL
    ORDER BY position, slug
"""


@dataclass(frozen=True)
class EntryMatch:
    entry_id: UUID
    question_lexeme_count: int
    # By matched lexeme, the tsvector weight of each occurrence: A first, then B, then C.
    weights: dict[str, list[str]]


def list_lexemes(words: list[str], locale: str) -> list[str]:
    """Correct and stem `words`, and drop PostgreSQL's stop words."""
    if not words:
        return []
    params = {"config": get_search_config(locale), "words": words, "last_word": words[-1]}
    return [lexeme for (lexeme,) in fetch_rows(LEXEMES_SQL, locale, params)]


def list_matches(lexemes: list[str], locale: str) -> list[EntryMatch]:
    """List the entries that contain any of `lexemes`."""
    return [EntryMatch(*row) for row in fetch_rows(MATCHES_SQL, locale, {"lexemes": lexemes})]


def fetch_rows(template: str, locale: str, params: dict[str, Any]) -> list[tuple[Any, ...]]:
    with connection.cursor() as cursor:
        # Locale() raises for anything but a known column suffix.
        cursor.execute(template.format(locale=Locale(locale).value), params)
        return cursor.fetchall()
