import pytest
from hypothesis import given
from hypothesis import strategies as st

from tarifaro.academy.texts import ArticleBlock, join_units, parse_blocks


@pytest.mark.parametrize(
    ("prefix", "kind"),
    [
        ("", "paragraph"),
        ("# ", "heading"),
        ("- ", "bullets"),
        ("12. ", "steps"),
        ("> ", "tip"),
        ("= ", "example"),
        ("[periods] ", "periods"),
    ],
)
def test_prefix_selects_the_block_kind(prefix, kind):
    assert parse_blocks(f"{prefix}Texto") == [ArticleBlock(kind, ["Texto"])]


def test_consecutive_steps_form_one_block():
    assert parse_blocks("1. Uno\r\n\r\n 2. Dos") == [ArticleBlock("steps", ["Uno", "Dos"])]


def test_leading_amount_is_not_a_step():
    assert parse_blocks("5.000 kWh") == [ArticleBlock("paragraph", ["5.000 kWh"])]


@given(st.text(alphabet="#->=1. a\n\r"))
def test_every_non_blank_line_is_kept(body):
    parsed_lines = [line for block in parse_blocks(body) for line in block.lines if line]

    assert len(parsed_lines) == len([line for line in body.splitlines() if line.strip()])


def test_only_units_are_joined_to_their_number():
    assert join_units("2 kW, 3 hogares") == "2\u00a0kW, 3 hogares"
