"""Ranks matches by inverse document frequency (IDF), which PostgreSQL's ts_rank lacks."""

import math
from uuid import UUID

from tarifaro.support.search.queries import EntryMatch

# By tsvector weight: question, keywords, answer.
FIELD_FACTORS = {"A": 1.0, "B": 0.9, "C": 0.35}
# A word that no entry contains suggests an off-topic query, so it outweighs any known word.
UNKNOWN_WORD_FACTOR = 1.5
# An entry is relevant if it matches every word, or this share of the query's weight.
MIN_COVERAGE = 0.38
# Caps that weight, so that the details of a long message do not hide its topic.
MAX_UNKNOWN_WORD_COUNT = 2.3
TERM_FREQUENCY_BONUS = 0.15
QUESTION_OVERLAP_BONUS = 0.3


def rank_matches(lexemes: list[str], matches: list[EntryMatch], entry_count: int) -> list[UUID]:
    """Return the ids of the relevant entries, best first."""
    idfs = {
        lexeme: calculate_idf(frequency, entry_count)
        for lexeme in lexemes
        if (frequency := sum(get_field_factor(match, lexeme) for match in matches))
    }
    unknown_weight = UNKNOWN_WORD_FACTOR * calculate_idf(0, entry_count)
    query_weight = sum(idfs.get(lexeme, unknown_weight) for lexeme in lexemes)
    min_weight = MIN_COVERAGE * min(query_weight, MAX_UNKNOWN_WORD_COUNT * unknown_weight)

    def is_relevant(match: EntryMatch) -> bool:
        weight = sum(idfs[lexeme] * get_field_factor(match, lexeme) for lexeme in match.weights)
        return weight >= min_weight or len(match.weights) == len(lexemes)

    ranked = sorted(filter(is_relevant, matches), key=lambda match: -score_match(match, idfs))
    return [match.entry_id for match in ranked]


def score_match(match: EntryMatch, idfs: dict[str, float]) -> float:
    score = sum(
        idfs[lexeme]
        * get_field_factor(match, lexeme)
        * (1 + TERM_FREQUENCY_BONUS * math.log(len(weights)))
        for lexeme, weights in match.weights.items()
    )
    # Favours the entry whose question has the fewest words that the query lacks.
    overlap_count = sum("A" in weights for weights in match.weights.values())
    overlap = overlap_count / max(match.question_lexeme_count, 1)
    return score * (1 + QUESTION_OVERLAP_BONUS * overlap)


def get_field_factor(match: EntryMatch, lexeme: str) -> float:
    return FIELD_FACTORS[match.weights[lexeme][0]] if lexeme in match.weights else 0


def calculate_idf(document_frequency: float, entry_count: int) -> float:
    return math.log(1 + entry_count / (document_frequency + 0.5))
