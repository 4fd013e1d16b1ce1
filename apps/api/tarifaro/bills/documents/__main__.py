"""Reads a file from standard input. Usage: inspect | recognize PAGE_INDEX | render PAGE_INDEX"""

import io
import json
import sys
from dataclasses import asdict

from tarifaro.bills.documents.barcodes import find_qr_text
from tarifaro.bills.documents.content import (
    MAX_SCANNED_PAGE_COUNT,
    REFUSAL_EXIT_CODE,
    DocumentContent,
    is_bill_url,
)
from tarifaro.bills.documents.pdf import Pdf
from tarifaro.bills.documents.photo import Photo
from tarifaro.core.errors import ApplicationError

# The specification lets the header start anywhere in the first kilobyte.
PDF_HEADER_WINDOW = 1024
PREVIEW_SIZE_PIXELS = 2000


def run_command(command: str, page_index: str = "0") -> bytes:
    content = sys.stdin.buffer.read()
    document = Pdf(content) if b"%PDF-" in content[:PDF_HEADER_WINDOW] else Photo(content)
    if command == "inspect":
        return json.dumps(asdict(inspect_document(document))).encode()
    if command == "recognize":
        # pytesseract imports pandas, which would take longer than either of the other commands.
        from tarifaro.bills.documents.recognition import recognize_text

        return recognize_text(document.render_page(int(page_index))).encode()

    output = io.BytesIO()
    document.render_page(int(page_index), PREVIEW_SIZE_PIXELS).save(output, "JPEG", quality=80)
    return output.getvalue()


def inspect_document(document: Pdf | Photo) -> DocumentContent:
    return DocumentContent(
        content_type=document.content_type,
        page_count=document.page_count,
        qr_text=find_bill_url(document),
        texts=document.list_texts(),
    )


def find_bill_url(document: Pdf | Photo) -> str:
    if links := list(filter(is_bill_url, document.list_links())):
        return max(links, key=len)
    for page_index in range(min(document.page_count, MAX_SCANNED_PAGE_COUNT)):
        if qr_text := find_qr_text(document.render_page(page_index), document.is_photographic):
            return qr_text
    return ""


if __name__ == "__main__":
    try:
        sys.stdout.buffer.write(run_command(*sys.argv[1:]))
    except ApplicationError as error:
        json.dump({"code": error.code, "message": str(error), **error.params}, sys.stdout)
        sys.exit(REFUSAL_EXIT_CODE)
