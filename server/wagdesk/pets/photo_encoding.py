"""Conversion of an uploaded image to an upright JPEG of bounded size with no metadata."""

import io
import struct
from dataclasses import dataclass

from PIL import Image, ImageOps

from wagdesk.core.errors import InvalidFieldsError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 52
JPEG_QUALITY = 82
TOO_MANY_PIXELS_MESSAGE = f"Use a photo of {MAX_MEGAPIXELS} megapixels or fewer."
UNREADABLE_MESSAGE = "We couldn't read that photo. Use a JPEG, PNG or WebP image."
# Pillow reports corrupt pixel data or EXIF data with any of these.
CORRUPT_IMAGE_ERRORS = (OSError, SyntaxError, ValueError, IndexError, TypeError, struct.error)


@dataclass(frozen=True)
class EncodedPhoto:
    content: bytes
    width: int
    height: int


def encode_photo(upload: bytes, max_edge_px: int) -> EncodedPhoto:
    try:
        return encode_jpeg(decode_image(upload, max_edge_px))
    except Image.DecompressionBombError:
        raise InvalidFieldsError({"file": TOO_MANY_PIXELS_MESSAGE}) from None
    except CORRUPT_IMAGE_ERRORS:
        raise InvalidFieldsError({"file": UNREADABLE_MESSAGE}) from None


def decode_image(upload: bytes, max_edge_px: int) -> Image.Image:
    """Return `upload` as an upright RGBA image with no edge longer than `max_edge_px`."""
    with Image.open(io.BytesIO(upload), formats=ACCEPTED_FORMATS) as image:
        # Image.open reads only the header, so an oversized image is refused before it is decoded.
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise InvalidFieldsError({"file": TOO_MANY_PIXELS_MESSAGE})
        image.thumbnail((max_edge_px, max_edge_px))
        return ImageOps.exif_transpose(image).convert("RGBA")


def encode_jpeg(image: Image.Image) -> EncodedPhoto:
    # A new image has none of the upload's metadata, and gives transparent pixels a background.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return EncodedPhoto(output.getvalue(), canvas.width, canvas.height)
