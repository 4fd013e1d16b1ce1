from dataclasses import dataclass

from tarifaro.core.errors import ApplicationError
from tarifaro.core.tables.limits import MAX_SIZE_MB

MAX_PAGE_COUNT = 30
MAX_MEGAPIXELS = 50
# Later pages are searched for links and a text layer, but are not rendered to be read.
MAX_SCANNED_PAGE_COUNT = 6
# The child process exits with this after it writes an ApplicationError as JSON.
REFUSAL_EXIT_CODE = 3
QR_HOST = "comparador.cnmc.gob.es"
FILE_EXTENSIONS = {
    "application/pdf": "pdf",
    "image/jpeg": "jpg",
    "image/png": "png",
    "image/webp": "webp",
    "image/heic": "heic",
}


@dataclass(frozen=True)
class DocumentContent:
    content_type: str
    page_count: int
    # Empty if there is no QR code of the CNMC.
    qr_text: str
    # The same words in alternative orders. Empty if there is no text.
    texts: list[str]


def is_bill_url(text: str) -> bool:
    """Bills also link to the comparator's home page, without parameters."""
    return QR_HOST in text.lower() and "cups=" in text.lower()


def check_byte_count(byte_count: int) -> None:
    if byte_count > MAX_SIZE_MB * 1024 * 1024:
        message = f"The file has {byte_count} bytes; the limit is {MAX_SIZE_MB} MB."
        raise ApplicationError("bill_file_too_large", message, max_size_mb=MAX_SIZE_MB)


def check_page_count(page_count: int) -> None:
    if page_count > MAX_PAGE_COUNT:
        message = f"The PDF has {page_count} pages; the limit is {MAX_PAGE_COUNT}."
        raise ApplicationError("bill_too_many_pages", message, max_page_count=MAX_PAGE_COUNT)


def check_image_size(width: int, height: int) -> None:
    # A sensor that is sold as 50 megapixels has slightly more.
    if round(width * height / 1e6) > MAX_MEGAPIXELS:
        message = f"The image is {width} x {height}; the limit is {MAX_MEGAPIXELS} megapixels."
        raise ApplicationError("bill_too_many_pixels", message, max_megapixels=MAX_MEGAPIXELS)
