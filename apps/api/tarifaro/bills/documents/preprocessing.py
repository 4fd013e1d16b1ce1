"""Turns a photo of a page into dark, horizontal lines of text on white."""

import numpy as np
from PIL import Image, ImageFilter, ImageOps

PAGE_SIZE_PIXELS = 3200
THUMBNAIL_FACTOR = 4
BACKGROUND_FACTOR = 16
WHITE = 255
# A pixel at or above this share of the paper's brightness is paper.
PAPER_LEVEL = 0.88
# Keeps the noise of a nearly black area from becoming ink.
NOISE_LEVEL = 10
MAX_SKEW_DEGREES = 20
BAND_HEIGHT_PIXELS = 240


def prepare_page(image: Image.Image) -> Image.Image:
    size = (PAGE_SIZE_PIXELS, PAGE_SIZE_PIXELS)
    page = flatten_lighting(ImageOps.contain(image.convert("L"), size))
    return page.rotate(
        find_line_angle(page), Image.Resampling.BICUBIC, expand=True, fillcolor=WHITE
    )


def flatten_lighting(page: Image.Image) -> Image.Image:
    """Divide by the local brightness, which whitens shadows and the surface under the page."""
    small = page.reduce(BACKGROUND_FACTOR)
    closed = small.filter(ImageFilter.MaxFilter(5)).filter(ImageFilter.MinFilter(7))
    background = np.asarray(closed.resize(page.size, Image.Resampling.BILINEAR), np.float32)
    ratio = (np.asarray(page, np.float32) + NOISE_LEVEL) / (background * PAPER_LEVEL + NOISE_LEVEL)
    return Image.fromarray((np.minimum(ratio, 1) * WHITE).astype(np.uint8))


def find_line_angle(page: Image.Image) -> float:
    """Return the rotation, in degrees, after which rows of text and of paper alternate most."""
    ink = ImageOps.invert(page.reduce(THUMBNAIL_FACTOR))

    def measure_row_contrast(angle: float) -> float:
        # Sums the strokes that a row crosses, so that a table's rule does not count as a line.
        pixels = np.asarray(ink.rotate(angle, expand=True), np.int16)
        row_sums = np.abs(np.diff(pixels, axis=1)).sum(axis=1)
        return float(np.square(np.diff(row_sums)).sum())

    skews = range(-MAX_SKEW_DEGREES, MAX_SKEW_DEGREES + 1)
    coarse = max((turn + skew for turn in (0, 90) for skew in skews), key=measure_row_contrast)
    return max((coarse + tenths / 10 for tenths in range(-7, 8)), key=measure_row_contrast)


def crop_densest_band(page: Image.Image) -> Image.Image:
    """Return the band with the most stroke edges, which is text and not a logo or a rule."""
    is_ink = np.asarray(page) < WHITE * 2 // 3
    edge_counts = np.diff(is_ink, axis=1).sum(axis=1)
    top = int(np.convolve(edge_counts, np.ones(BAND_HEIGHT_PIXELS), "valid").argmax())
    return page.crop((0, top, page.width, top + BAND_HEIGHT_PIXELS))
