from collections.abc import Iterator

import zxingcpp
from PIL import Image, ImageFilter, ImageOps

from tarifaro.bills.documents.content import is_bill_url

FORMATS = zxingcpp.BarcodeFormats(zxingcpp.BarcodeFormat.QRCode)
ENLARGED_SIZE_PIXELS = 5000


def find_qr_text(image: Image.Image, is_photographic: bool) -> str | None:
    for variant in generate_variants(image.convert("L"), is_photographic):
        for barcode in zxingcpp.read_barcodes(variant, formats=FORMATS):
            if is_bill_url(barcode.text):
                return barcode.text
    return None


def generate_variants(image: Image.Image, is_photographic: bool) -> Iterator[Image.Image]:
    yield image
    if is_photographic:
        # The symbol has about 80 modules, so each can be under three blurred pixels wide.
        sharpened = image.filter(ImageFilter.SHARPEN)
        yield ImageOps.contain(sharpened, (ENLARGED_SIZE_PIXELS, ENLARGED_SIZE_PIXELS))
