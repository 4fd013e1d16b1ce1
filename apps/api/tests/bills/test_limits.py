import pytest
from PIL import Image

from dev.demo.pdf import Page, build_pdf
from tests.bills.builders import build_text_pdf, encode_image
from tests.factories import get_error_code

PASSWORD_HASH = b"<" + b"ab" * 32 + b">"
ENCRYPTION = b"/Encrypt<</Filter/Standard/V 1/R 2/P -4/O%s/U%s>>" % (PASSWORD_HASH, PASSWORD_HASH)
HUGE_IMAGE = Image.new("1", (8000, 7000))
REFUSED_FILES = {
    "oversized": (b"%PDF-" + bytes(20 * 1024 * 1024), "bill_file_too_large"),
    "31 pages": (build_pdf([Page("")] * 31), "bill_too_many_pages"),
    "56 megapixels": (encode_image(HUGE_IMAGE, "PNG"), "bill_too_many_pixels"),
    "56 megapixels in a PDF": (encode_image(HUGE_IMAGE, "PDF"), "bill_too_many_pixels"),
    "locked": (build_pdf([Page("")], ENCRYPTION), "bill_file_locked"),
    "truncated PDF": (build_text_pdf("iberdrola")[:200], "bill_file_damaged"),
    "truncated JPEG": (encode_image(Image.linear_gradient("L"), "JPEG")[:900], "bill_file_damaged"),
    "text": (b"Fecha;Consumo", "bill_file_type_unsupported"),
    "empty": (b"", "bill_file_type_unsupported"),
}


@pytest.mark.parametrize("case", REFUSED_FILES)
def test_refusal_names_the_cause(upload_file, case):
    content, expected_code = REFUSED_FILES[case]

    response = upload_file(content)

    assert (response.status_code, get_error_code(response)) == (400, expected_code)


def test_file_that_takes_too_long_is_refused(upload_file, monkeypatch):
    monkeypatch.setattr("tarifaro.bills.documents.client.REQUEST_TIMEOUT_SECONDS", 0)

    assert get_error_code(upload_file(build_text_pdf("iberdrola"))) == "bill_file_timeout"


def test_draft_needs_a_qr_code_or_a_file(client):
    assert client.post("/bills/drafts", {}).status_code == 400
