"""Turns the administrator's bilingual text fields into what the app displays."""

import math
import re
from dataclasses import dataclass
from enum import StrEnum
from itertools import groupby

from django.db import models

SPACE_BEFORE_UNIT = re.compile(r"(?<=\d) (?=(?:kWh|kWp|kW|W|h|MB)\b|[€%°])")
WORDS_PER_MINUTE = 130


class BlockKind(StrEnum):
    PARAGRAPH = "paragraph"
    HEADING = "heading"
    BULLETS = "bullets"
    STEPS = "steps"
    TIP = "tip"
    EXAMPLE = "example"
    PERIODS = "periods"


PREFIX_PATTERNS = {
    BlockKind.HEADING: r"#+ ",
    BlockKind.BULLETS: r"- ",
    BlockKind.STEPS: r"\d{1,2}\. ",
    BlockKind.TIP: r"> ",
    BlockKind.EXAMPLE: r"= ",
    BlockKind.PERIODS: r"\[periods\] ",
}


@dataclass(frozen=True)
class ArticleBlock:
    """Consecutive lines of one kind, without their prefixes."""

    kind: BlockKind
    lines: list[str]


def get_text(instance: models.Model, field_name: str, locale: str) -> str:
    """Read `<field_name>_<locale>`, with a no-break space between each number and its unit."""
    return join_units(getattr(instance, f"{field_name}_{locale}"))


def join_units(text: str) -> str:
    return SPACE_BEFORE_UNIT.sub("\N{NO-BREAK SPACE}", text)


def parse_blocks(body: str) -> list[ArticleBlock]:
    lines = (parse_line(line.strip()) for line in body.splitlines() if line.strip())
    return [
        ArticleBlock(kind, [text for _, text in group])
        for kind, group in groupby(lines, key=lambda line: line[0])
    ]


def parse_line(line: str) -> tuple[BlockKind, str]:
    for kind, pattern in PREFIX_PATTERNS.items():
        if prefix := re.match(pattern, line):
            return kind, line[prefix.end() :].lstrip()
    return BlockKind.PARAGRAPH, line


def estimate_reading_minutes(body: str) -> int:
    return math.ceil(len(body.split()) / WORDS_PER_MINUTE)
