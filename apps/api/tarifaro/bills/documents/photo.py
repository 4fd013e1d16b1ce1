import io

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from tarifaro.bills.documents.content import check_image_size
from tarifaro.core.errors import ApplicationError

FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
CONTENT_TYPES = {
    "JPEG": "image/jpeg",
    # Pillow's name for a JPEG with an embedded depth or gain map.
    "MPO": "image/jpeg",
    "PNG": "image/png",
    "WEBP": "image/webp",
    "HEIF": "image/heic",
}

register_heif_opener()
# check_image_size applies a lower limit, with an error that names it.
Image.MAX_IMAGE_PIXELS = None


class Photo:
    """An image with the interface of a one-page Pdf."""

    page_count = 1
    is_photographic = True

    def __init__(self, content: bytes) -> None:
        try:
            image = Image.open(io.BytesIO(content), formats=FORMATS)
            check_image_size(*image.size)
            self.content_type = CONTENT_TYPES[str(image.format)]
            self.image = convert_to_rgb(ImageOps.exif_transpose(image))
        except UnidentifiedImageError as error:
            message = f"The content is not a PDF or one of {', '.join(FORMATS)}."
            raise ApplicationError("bill_file_type_unsupported", message) from error
        except (OSError, ValueError, EOFError, SyntaxError, RuntimeError) as error:
            raise ApplicationError("bill_file_damaged", "The image cannot be decoded.") from error

    def render_page(self, page_index: int, size_pixels: int | None = None) -> Image.Image:
        if size_pixels and max(self.image.size) > size_pixels:
            return ImageOps.contain(self.image, (size_pixels, size_pixels))
        return self.image

    def list_links(self) -> list[str]:
        return []

    def list_texts(self) -> list[str]:
        return []


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")
