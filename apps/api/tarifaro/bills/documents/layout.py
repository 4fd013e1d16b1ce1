from typing import NamedTuple


class Word(NamedTuple):
    """`middle` is the vertical centre, which grows down the page."""

    text: str
    left: float
    middle: float
    height: float


def join_words(words: list[Word]) -> str:
    """Put the words that stand at one height on one line, from left to right."""
    lines: list[list[Word]] = []
    for word in sorted(words, key=lambda word: word.middle):
        if lines and is_on_same_line(lines[-1][0], word):
            lines[-1].append(word)
        else:
            lines.append([word])
    return "\n".join(
        " ".join(word.text for word in sorted(line, key=lambda word: word.left)) for line in lines
    )


def is_on_same_line(first: Word, second: Word) -> bool:
    return abs(first.middle - second.middle) <= min(first.height, second.height) / 2
