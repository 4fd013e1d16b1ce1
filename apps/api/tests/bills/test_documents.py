import pytest

from dev.demo.pdf import Page, build_pdf
from tarifaro.bills.documents.preprocessing import find_line_angle
from tests.bills.builders import (
    LAYOUTS,
    LEGAL_NOTICE,
    ROTATED_ORIENTATION,
    build_photo,
    build_qr_text,
    build_scanned_pdf,
    build_text_pdf,
    render_pages,
)


def assert_layout_is_read(draft, layout_name):
    expected = LAYOUTS[layout_name]["expected"]
    assert {name: draft[name] for name in expected} == expected


@pytest.fixture
def recognize_file(client, upload_file):
    return lambda content: client.get(f"/bills/drafts/{upload_file(content).json()['id']}").json()


@pytest.mark.parametrize("layout_name", LAYOUTS)
def test_text_pdf_is_read_in_the_response(upload_file, layout_name):
    assert_layout_is_read(upload_file(build_text_pdf(layout_name)).json(), layout_name)


@pytest.mark.parametrize("layout_name", ["iberdrola", "endesa", "naturgy"])
def test_scanned_pdf_is_recognized(recognize_file, layout_name):
    draft = recognize_file(build_scanned_pdf(build_text_pdf(layout_name)))

    assert_layout_is_read(draft, layout_name)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize(
    ("layout_name", "rotation"),
    [
        ("iberdrola", {"rotation_degrees": 90, "orientation": ROTATED_ORIENTATION}),
        ("endesa", {"rotation_degrees": 180, "skew_degrees": -7}),
        ("naturgy", {"rotation_degrees": 270}),
    ],
)
def test_rotated_photo_is_recognized(recognize_file, layout_name, rotation, image_format):
    draft = recognize_file(build_photo(build_text_pdf(layout_name), image_format, **rotation))

    assert_layout_is_read(draft, layout_name)


def test_vertical_rules_are_not_taken_for_lines_of_text():
    [page] = render_pages(build_text_pdf("iberdrola"), 150)
    for left in range(50, page.width, 200):
        page.paste(0, (left, 0, left + 6, page.height))

    assert find_line_angle(page) == pytest.approx(0, abs=0.3)


def test_upload_answers_before_text_is_recognized(upload_file, monkeypatch):
    monkeypatch.setattr("tarifaro.bills.tasks.run_recognition", lambda draft_id: None)

    draft = upload_file(build_pdf([Page("")] * 2)).json()

    assert (draft["is_recognizing"], draft["scanned_page_count"]) == (True, 2)


def test_missing_tesseract_leaves_a_blank_draft(recognize_file, monkeypatch):
    monkeypatch.setenv("PATH", "")

    draft = recognize_file(build_pdf([Page("")]))

    assert (draft["is_recognizing"], draft["warnings"]) == (False, ["recognition_failed"])


@pytest.mark.parametrize("carrier", ["link", "qr_text"])
def test_qr_code_on_a_later_page_takes_precedence_over_the_text(upload_file, carrier):
    pages = [Page(LAYOUTS["iberdrola"]["text"]), Page(LEGAL_NOTICE, **{carrier: build_qr_text()})]

    assert upload_file(build_pdf(pages)).json()["total_eur"] == 74.11


def test_unrelated_qr_code_is_ignored(upload_file):
    pdf = build_text_pdf("iberdrola", qr_text="https://example.com/pagar")

    assert upload_file(pdf).json()["total_eur"] == 85.22


@pytest.mark.parametrize("convert", [build_photo, build_scanned_pdf])
def test_qr_code_in_an_image_is_read_in_the_response(upload_file, convert):
    content = convert(build_text_pdf("iberdrola", qr_text=build_qr_text()))

    assert upload_file(content).json()["total_eur"] == 74.11


def test_text_gives_the_prices_that_a_2021_code_lacks(upload_file):
    pdf = build_text_pdf("iberdrola", link=build_qr_text(tc=0, prE1=None, prP1=None))

    assert upload_file(pdf).json()["energy_price_p1"] == 0.148729
