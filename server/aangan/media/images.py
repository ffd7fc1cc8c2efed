"""Validation and re-encoding of uploaded images."""

from enum import StrEnum, auto
from tempfile import TemporaryFile
from typing import BinaryIO

from PIL import Image, ImageOps

from aangan.core.concurrency import CPU_BOUND_SEMAPHORE
from aangan.core.errors import ApiError

MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 80


class PhotoSize(StrEnum):
    FULL = auto()
    PREVIEW = auto()
    THUMBNAIL = auto()


# In descending order: each size is scaled from the previous one.
MAX_EDGE_PIXELS = {PhotoSize.FULL: 1600, PhotoSize.PREVIEW: 720, PhotoSize.THUMBNAIL: 240}


class PhotoTooLargeError(ApiError):
    status_code = 413
    code = "photo_too_large"


class PhotoInvalidError(ApiError):
    status_code = 422
    code = "photo_invalid"
    field_name = "file"


def decode_image(source_file: BinaryIO) -> Image.Image:
    """Return upright RGB pixels in a new image, which has none of the source's metadata."""
    try:
        with Image.open(source_file, formats=ACCEPTED_FORMATS) as source_image:
            # Image.open reads only the header, so this check precedes decompression.
            if source_image.width * source_image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            upright_image = ImageOps.exif_transpose(source_image).convert("RGBA")
    except Image.DecompressionBombError:
        raise PhotoTooLargeError(f"file has more than {MAX_PIXEL_COUNT} pixels") from None
    except (OSError, ValueError, SyntaxError):
        raise PhotoInvalidError("file is not a complete JPEG, PNG or WebP image") from None
    image = Image.new("RGB", upright_image.size, "white")
    image.paste(upright_image, mask=upright_image)
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    """Pillow releases the GIL while it encodes to a file, but not while it encodes to a buffer."""
    with TemporaryFile() as output_file:
        image.save(output_file, "JPEG", quality=JPEG_QUALITY, optimize=True)
        output_file.seek(0)
        return output_file.read()


def encode_photo_sizes(source_file: BinaryIO, byte_count: int) -> dict[PhotoSize, bytes]:
    if byte_count > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(f"file has {byte_count} bytes; the limit is {MAX_PHOTO_BYTES}")
    encoded_sizes = {}
    with CPU_BOUND_SEMAPHORE:
        image = decode_image(source_file)
        for size, max_edge in MAX_EDGE_PIXELS.items():
            image.thumbnail((max_edge, max_edge))
            encoded_sizes[size] = encode_jpeg(image)
    return encoded_sizes
