"""Writes simple A4 PDFs, for the demo bills and the tests."""

from dataclasses import dataclass

import numpy as np
import zxingcpp

PAGE_WIDTH, PAGE_HEIGHT = 595, 842
COLUMN_LEFTS = (45, 235, 480)
LINE_HEIGHT = 15
QR_SIZE = 100
FONT = b"<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>"


@dataclass(frozen=True)
class Page:
    """`|` separates the columns of `text`."""

    text: str
    qr_text: str = ""
    link: str = ""


def build_pdf(pages: list[Page], trailer_entries: bytes = b"") -> bytes:
    # Objects are numbered from 1, and each page takes two from number 3 on.
    page_numbers = range(3, 3 + 2 * len(pages), 2)
    kids = b" ".join(b"%d 0 R" % number for number in page_numbers)
    objects = [
        b"<</Type/Catalog/Pages 2 0 R>>",
        b"<</Type/Pages/Count %d/Kids[%s]/MediaBox[0 0 %d %d]/Resources<</Font<</F %s>>>>>>"
        % (len(pages), kids, PAGE_WIDTH, PAGE_HEIGHT, FONT),
    ]
    for page, number in zip(pages, page_numbers, strict=True):
        stream = draw_text(page.text) + draw_qr_code(page.qr_text)
        link = b"<</Subtype/Link/Rect[0 0 9 9]/A<</S/URI/URI%s>>>>" % encode_string(page.link)
        objects += [
            b"<</Type/Page/Parent 2 0 R/Contents %d 0 R/Annots[%s]>>"
            % (number + 1, link if page.link else b""),
            b"<</Length %d>>\nstream\n%s\nendstream" % (len(stream), stream),
        ]

    content, offsets = b"%PDF-1.4\n", b"0000000000 65535 f \n"
    for index, body in enumerate(objects):
        offsets += b"%010d 00000 n \n" % len(content)
        content += b"%d 0 obj\n%s\nendobj\n" % (index + 1, body)
    size = len(objects) + 1
    trailer = b"trailer\n<</Size %d/Root 1 0 R%s>>" % (size, trailer_entries)
    return content + b"xref\n0 %d\n%s%s\nstartxref\n%d\n%%%%EOF" % (
        size,
        offsets,
        trailer,
        len(content),
    )


def draw_text(text: str) -> bytes:
    """Draw column by column, as report generators do, so the stored order is not by rows."""
    cells = sorted(
        (COLUMN_LEFTS[column_index], row_index, cell.strip())
        for row_index, line in enumerate(text.splitlines())
        for column_index, cell in enumerate(line.split("|"))
    )
    return b"".join(
        b"BT /F 9 Tf %d %d Td %s Tj ET\n"
        % (left, PAGE_HEIGHT - LINE_HEIGHT * (row_index + 4), encode_string(cell))
        for left, row_index, cell in cells
    )


def draw_qr_code(text: str) -> bytes:
    if not text:
        return b""
    modules = np.asarray(zxingcpp.create_barcode(text, zxingcpp.BarcodeFormat.QRCode).to_image())
    scale = QR_SIZE / len(modules)
    squares = b" ".join(b"%d %d 1 1 re" % (x, y) for y, x in np.argwhere(modules == 0))
    return b"%f 0 0 %f 430 160 cm %s f" % (scale, -scale, squares)


def encode_string(text: str) -> bytes:
    return b"<%s>" % text.encode("cp1252").hex().encode()
