import ctypes
from collections.abc import Iterator
from functools import cached_property
from itertools import groupby

import pypdfium2 as pdfium
from PIL import Image
from pypdfium2 import raw

from tarifaro.bills.documents.content import check_image_size, check_page_count
from tarifaro.bills.documents.layout import Word, join_words
from tarifaro.core.errors import ApplicationError

# The long side of an A4 page at 300 dpi.
RENDER_SIZE_PIXELS = 3508
MAX_CHARACTERS_PER_PAGE = 20_000
LOCKED_ERROR_CODES = (raw.FPDF_ERR_PASSWORD, raw.FPDF_ERR_SECURITY)


class Pdf:
    content_type = "application/pdf"

    def __init__(self, content: bytes) -> None:
        try:
            self.document = pdfium.PdfDocument(content)
            self.page_count = len(self.document)
            check_page_count(self.page_count)
            self.pages = list(self.document)
        except pdfium.PdfiumError as error:
            if error.err_code in LOCKED_ERROR_CODES:
                raise ApplicationError("bill_file_locked", "The PDF needs a password.") from error
            raise ApplicationError("bill_file_damaged", "The PDF cannot be opened.") from error
        for page in self.pages:
            for image in page.get_objects([raw.FPDF_PAGEOBJ_IMAGE]):
                check_image_size(*image.get_px_size())

    @cached_property
    def text_pages(self) -> list[pdfium.PdfTextPage]:
        return [page.get_textpage() for page in self.pages]

    @property
    def is_photographic(self) -> bool:
        return not any(map(count_characters, self.text_pages))

    def render_page(self, page_index: int, size_pixels: int = RENDER_SIZE_PIXELS) -> Image.Image:
        page = self.pages[page_index]
        return page.render(scale=size_pixels / max(page.get_size())).to_pil()

    def list_links(self) -> list[str]:
        return [url for page in self.pages for url in self.generate_page_links(page)]

    def generate_page_links(self, page: pdfium.PdfPage) -> Iterator[str]:
        position, link = ctypes.c_int(0), raw.FPDF_LINK()
        while raw.FPDFLink_Enumerate(page, ctypes.byref(position), ctypes.byref(link)):
            action = raw.FPDFLink_GetAction(link)
            if byte_count := raw.FPDFAction_GetURIPath(self.document, action, None, 0):
                buffer = ctypes.create_string_buffer(byte_count)
                raw.FPDFAction_GetURIPath(self.document, action, buffer, byte_count)
                yield buffer.value.decode(errors="replace")

    def list_texts(self) -> list[str]:
        """Position keeps a table's rows together, and stored order keeps columns of text apart."""
        if self.is_photographic:
            return []
        by_position = (join_words(list_words(page)) for page in self.text_pages)
        as_stored = (page.get_text_range(count=count_characters(page)) for page in self.text_pages)
        return ["\n".join(by_position), "\n".join(as_stored)]


def count_characters(page: pdfium.PdfTextPage) -> int:
    return min(page.count_chars(), MAX_CHARACTERS_PER_PAGE)


def list_words(page: pdfium.PdfTextPage) -> list[Word]:
    characters = [
        chr(raw.FPDFText_GetUnicode(page, index)) for index in range(count_characters(page))
    ]
    words, start_index = [], 0
    for is_space, run in groupby(characters, str.isspace):
        text = "".join(run)
        if not is_space:
            left, bottom, _, top = page.get_charbox(start_index, loose=True)
            # A PDF's y axis points up.
            words.append(Word(text, left, middle=-(top + bottom) / 2, height=top - bottom))
        start_index += len(text)
    return words
