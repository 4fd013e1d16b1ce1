import tomllib
from pathlib import Path

import pytest
from django.core.management import call_command
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.support.faq import search_entries
from tarifaro.support.models import FaqEntry

QUESTIONS = tomllib.loads((Path(__file__).parent / "questions.toml").read_text("utf-8"))


def list_questions(client, **query):
    return [entry["question"] for entry in client.get("/faq", query).json()]


def list_slugs(query):
    return [entry.slug for entry in search_entries(query, "es")]


def test_empty_query_lists_every_entry_by_category(client, faq):
    categories = [entry["category"] for entry in client.get("/faq?q=").json()]

    assert categories == ["tariffs"] * 13 + ["social_discount"] * 5


@pytest.mark.parametrize(
    "query",
    ["penalización", "PENALIZACION", "permanecia", "permamencia", "permanenica", "perma"],
    ids=["accent", "no_accent", "deletion", "substitution", "transposition", "prefix"],
)
def test_search_ignores_accents_and_one_typo(client, faq, query):
    assert list_questions(client, q=query)[0].startswith("¿Tengo permanencia?")


def test_locale_selects_the_language(client, faq):
    questions = list_questions(client, q="switching suplier", locale="en")

    assert questions[0] == "How do I switch supplier?"


def test_edited_entry_is_searchable_at_once(faq):
    FaqEntry.objects.filter(slug="pvpc").update(keywords_es="semirregulada")

    assert list_slugs("semirregulada") == ["pvpc"]


@pytest.mark.parametrize("query", ["de la que", "' & !(:* %s {0}", "🙂"])
def test_query_without_a_topic_has_no_result(client, faq, query):
    assert list_questions(client, q=query) == []


@pytest.mark.parametrize("query", ["a" * 201, "luz\0"], ids=["long", "nul"])
def test_invalid_query_is_refused(client, query):
    assert client.get("/faq", {"q": query}).status_code == 400


def test_punctuation_does_not_change_the_result(faq):
    @given(st.text(st.characters(categories=["P", "Z"])))
    def check_result(punctuation):
        assert list_slugs(f"{punctuation}tarifa plana{punctuation}")[0] == "flat-rate"

    check_result()


def test_at_least_17_of_20_colloquial_questions_get_their_entry_first(db):
    call_command("import_faq")

    hits = [list_slugs(query)[:1] == [slug] for query, slug in QUESTIONS["on_topic"].items()]

    assert sum(hits) >= 17


def test_off_topic_questions_have_no_result(db):
    call_command("import_faq")

    assert [query for query in QUESTIONS["off_topic"] if list_slugs(query)] == []
