"""Generates QR codes, and bills in each supplier's labels as PDFs, scans and photos."""

import io
import tomllib
from pathlib import Path

import numpy as np
import pypdfium2 as pdfium
from PIL import ExifTags, Image, ImageFilter
from pillow_heif import register_heif_opener

from dev.demo.pdf import Page, build_pdf

register_heif_opener()

CUPS = "ES0021000000000001RK"
GAS_CUPS = "ES0230901000012345JM"
LAYOUTS = {
    path.stem: tomllib.loads(path.read_text(encoding="utf-8"))
    for path in sorted((Path(__file__).parent / "layouts").glob("*.toml"))
}
# November 2026: 300 kWh at fixed prices, after 3,650 kWh in a year.
QR_PARAMETERS = {
    "cp": "28001",
    "cups": CUPS,
    "com": "R2-515",
    "tc": "E0",
    "tf": "N",
    "iniF": "2026-10-31",
    "finF": "2026-11-30",
    "imp": "74.11",
    "pP1": "4.6",
    "pP2": "4.6",
    "pmaxP1": "3.9",
    "pmaxP2": "3.1",
    "cfP1": "80",
    "cfP2": "70",
    "cfP3": "150",
    "iniA": "2025-11-30",
    "caP1": "1000",
    "caP2": "900",
    "caP3": "1750",
    "prP1": "36.5",
    "prP2": "7.3",
    "impPot": "16.56",
    "prE1": "0.2",
    "prE2": "0.14",
    "prE3": "0.1",
    "impEner": "40.80",
    "finContrato": "2027-05-31",
    "finPen": "0000-00-00",
}
LEGAL_NOTICE = """
Puede consultar el precio voluntario para el pequeño consumidor (PVPC) y los requisitos
del bono social en la web del ministerio. Para reclamar, llame al 900 000 000.
"""
PHOTO_SIZE = (3024, 4032)
# The EXIF orientation of an image that is stored rotated 90 degrees counter-clockwise.
ROTATED_ORIENTATION = 6


def build_qr_text(**overrides):
    """None removes a parameter."""
    pairs = (QR_PARAMETERS | overrides).items()
    query = "&".join(f"{key}={value}" for key, value in pairs if value is not None)
    return f"https://comparador.cnmc.gob.es/comparador/QRE?{query}"


def build_text_pdf(layout_name, **page_options):
    return build_pdf([Page(LAYOUTS[layout_name]["text"] + LEGAL_NOTICE, **page_options)])


def render_pages(pdf, dpi):
    return [
        page.render(scale=dpi / 72, grayscale=True).to_pil() for page in pdfium.PdfDocument(pdf)
    ]


def encode_image(image, image_format, **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_scanned_pdf(pdf):
    first, *others = (
        page.rotate(0.8, Image.Resampling.BICUBIC, fillcolor=255) for page in render_pages(pdf, 200)
    )
    return encode_image(first, "PDF", resolution=200, save_all=True, append_images=others)


def build_photo(pdf, image_format="JPEG", skew_degrees=4, rotation_degrees=0, orientation=1):
    """A 12-megapixel photo of the first page on a dark table, with a shadow, blur and noise."""
    page = render_pages(pdf, 300)[0]
    page = page.rotate(skew_degrees, Image.Resampling.BILINEAR, expand=True, fillcolor=70)
    photo = Image.new("L", PHOTO_SIZE, 70)
    photo.paste(page, ((photo.width - page.width) // 2, (photo.height - page.height) // 2))
    pixels = np.asarray(photo.filter(ImageFilter.GaussianBlur(1.1)), np.float32)
    pixels *= np.linspace(0.55, 0.85, photo.width, dtype=np.float32)
    pixels += np.random.default_rng(0).integers(15, 27, pixels.shape, dtype=np.uint8)
    photo = Image.fromarray(pixels.astype(np.uint8)).rotate(rotation_degrees, expand=True)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    options = {"quality": 85}
    if image_format == "HEIF":
        options = {"quality": 40, "enc_params": {"preset": "ultrafast"}}
    return encode_image(photo.convert("RGB"), image_format, exif=exif.tobytes(), **options)
