"""Recognizes the text of a scanned or photographed page with Tesseract."""

import os
import re
from itertools import groupby
from typing import NamedTuple

import pytesseract
from PIL import Image

from tarifaro.bills.documents.preprocessing import crop_densest_band, prepare_page

TIMEOUT_SECONDS = 45
# Page segmentation mode 6 reads each row across the columns of a table.
OPTIONS = "--psm 6 -c tessedit_do_invert=0"
MIN_NUMBER_CONFIDENCE = 75
MIN_UPRIGHT_CONFIDENCE = 80

# Tesseract's threads spin, which slows it down when workers share the cores.
os.environ.setdefault("OMP_THREAD_LIMIT", "1")


class RecognizedWord(NamedTuple):
    line_key: tuple[int, int, int]
    text: str
    confidence: float


def recognize_text(image: Image.Image) -> str:
    """Return the page's lines, with "?" after each number that may be misread."""
    words = recognize_words(rotate_upright(prepare_page(image)))
    lines = groupby(words, key=lambda word: word.line_key)
    return "\n".join(" ".join(map(mark_uncertain_numbers, line_words)) for _, line_words in lines)


def mark_uncertain_numbers(word: RecognizedWord) -> str:
    # Tesseract reads the label P1 as a word.
    text = re.sub(r"^(\(?P)[1lIi]{1,2}\b", r"\g<1>1", word.text)
    if word.confidence >= MIN_NUMBER_CONFIDENCE or re.fullmatch(r"\W*P\d\W*", text):
        return text
    return re.sub(r"\d+(?:[.,/-]\d+)*", r"\g<0>?", text)


def rotate_upright(page: Image.Image) -> Image.Image:
    """`page` has horizontal lines, which may be upside down. Test a sample both ways."""
    sample = crop_densest_band(page)
    confidence = measure_confidence(sample)
    if confidence >= MIN_UPRIGHT_CONFIDENCE or confidence >= measure_confidence(sample.rotate(180)):
        return page
    return page.rotate(180)


def measure_confidence(image: Image.Image) -> float:
    confidences = [word.confidence for word in recognize_words(image)]
    return sum(confidences) / len(confidences) if confidences else 0


def recognize_words(image: Image.Image) -> list[RecognizedWord]:
    # pytesseract writes the image to a file in this format, and PNG compression is slow.
    image.format = "BMP"
    columns = pytesseract.image_to_data(
        image, "spa", OPTIONS, output_type=pytesseract.Output.DICT, timeout=TIMEOUT_SECONDS
    )
    line_keys = zip(columns["block_num"], columns["par_num"], columns["line_num"], strict=True)
    rows = zip(line_keys, columns["text"], columns["conf"], strict=True)
    return [RecognizedWord(*row) for row in rows if row[1].strip()]
