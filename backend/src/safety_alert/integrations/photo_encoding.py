"""Re-encodes uploaded photos, so that only their pixels are kept."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from safety_alert.errors import InvalidInputError, PayloadTooLargeError, UnavailableError

MAX_PHOTO_BYTE_COUNT = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_SIZE = (2560, 2560)
JPEG_QUALITY = 85

# Bounds memory: a waiting upload stays in its temporary file until a thread is free.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photo-encoder")


async def reencode_photo(upload: BinaryIO, field_name: str) -> bytes:
    """Return an upright JPEG without metadata. Errors name the upload as `field_name`."""
    byte_count = upload.seek(0, os.SEEK_END)
    if byte_count > MAX_PHOTO_BYTE_COUNT:
        raise PayloadTooLargeError(
            f"{field_name}: must have at most {MAX_PHOTO_BYTE_COUNT} bytes, got {byte_count}",
            code="photo_too_large",
        )
    try:
        return await asyncio.get_running_loop().run_in_executor(_executor, _encode_pixels, upload)
    except Image.DecompressionBombError:
        raise InvalidInputError(
            f"{field_name}: must have at most {MAX_PIXEL_COUNT} pixels",
            code="photo_too_many_pixels",
        ) from None
    except MemoryError:
        raise UnavailableError(f"{field_name}: not enough memory; retry the request") from None
    # Pillow raises many types for a malformed file, and their messages can quote its metadata.
    except Exception:
        raise InvalidInputError(
            f"{field_name}: must be a complete JPEG file", code="photo_not_jpeg"
        ) from None


def _encode_pixels(upload: BinaryIO) -> bytes:
    with Image.open(upload, formats=["JPEG"]) as original:
        # Image.open has read only the header, so nothing is allocated for the pixels yet.
        if original.width * original.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        original.thumbnail(MAX_STORED_SIZE, reducing_gap=1)
        # getexif caches the orientation. With `info` cleared, the encoder copies no comment, and
        # exif_transpose does not rewrite the other tags, which fails on a malformed one.
        original.getexif()
        original.info.clear()
        image = ImageOps.exif_transpose(original).convert("RGB")
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
