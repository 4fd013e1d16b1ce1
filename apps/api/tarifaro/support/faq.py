from dataclasses import dataclass
from uuid import UUID

from tarifaro.academy.models import LinkedScreen
from tarifaro.academy.texts import get_text
from tarifaro.support.models import FaqCategory, FaqEntry
from tarifaro.support.search.queries import list_lexemes, list_matches
from tarifaro.support.search.ranking import rank_matches
from tarifaro.support.search.words import extract_words

MAX_RESULT_COUNT = 10


@dataclass(frozen=True)
class FaqAnswer:
    id: UUID
    category: FaqCategory
    question: str
    answer: str
    screen: LinkedScreen | None


def list_answers(query: str, locale: str) -> list[FaqAnswer]:
    """List the best matches of `query` or, if it is empty, every entry by category."""
    return [
        FaqAnswer(
            id=entry.id,
            category=FaqCategory(entry.category),
            question=get_text(entry, "question", locale),
            answer=get_text(entry, "answer", locale),
            screen=LinkedScreen(entry.screen) if entry.screen else None,
        )
        for entry in (search_entries(query, locale) if query else list_entries())
    ]


def list_entries() -> list[FaqEntry]:
    categories = FaqCategory.values
    entries = FaqEntry.objects.defer("search_es", "search_en")
    return sorted(entries, key=lambda entry: categories.index(entry.category))


def search_entries(query: str, locale: str) -> list[FaqEntry]:
    lexemes = list_lexemes(extract_words(query, locale), locale)
    matches = list_matches(lexemes, locale)
    entry_ids = rank_matches(lexemes, matches, FaqEntry.objects.count())[:MAX_RESULT_COUNT]
    entries = FaqEntry.objects.filter(id__in=entry_ids)
    return sorted(entries, key=lambda entry: entry_ids.index(entry.id))
