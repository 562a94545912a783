"""Checks of uploaded bytes. Call a function that decodes an image through `run_image_task`."""

import asyncio
import os
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from hashlib import sha256
from io import BytesIO
from typing import BinaryIO, TypeVar

from PIL import Image, ImageOps

from plantroom import limits
from plantroom.errors import ApiError, ErrorCode

CONTENT_TYPE_BY_EXTENSION = {"jpg": "image/jpeg", "png": "image/png", "pdf": "application/pdf"}

_PDF_TRAILER_SIZE = 1024
_HASH_CHUNK_SIZE = 256 * 1024
_REENCODING_QUALITY = 90

InputT = TypeVar("InputT")
ResultT = TypeVar("ResultT")

# A decoded image and its copy take up to 200 MB, so the thread count bounds the memory of a burst.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


@dataclass(frozen=True)
class VerifiedContent:
    file: BinaryIO
    extension: str
    size: int
    sha256: str


async def run_image_task(function: Callable[[InputT], ResultT], argument: InputT) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(_executor, function, argument)


def calculate_sha256(file: BinaryIO) -> str:
    file.seek(0)
    digest = sha256()
    while chunk := file.read(_HASH_CHUNK_SIZE):
        digest.update(chunk)
    return digest.hexdigest()


def decode_image(file: BinaryIO, *, formats: list[str], is_draft: bool = False) -> Image.Image:
    """Decode the whole image, which also detects a truncated one.

    With `is_draft`, a JPEG is decoded at an eighth of its width and height.
    """
    too_large_error = ApiError(
        ErrorCode.IMAGE_TOO_LARGE, f"image exceeds {limits.MAX_IMAGE_PIXELS} pixels"
    )
    try:
        image = Image.open(file, formats=formats)
        if image.width * image.height > limits.MAX_IMAGE_PIXELS:
            raise too_large_error
        if is_draft:
            image.draft(None, (1, 1))
        image.load()
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            ErrorCode.MEDIA_UNSUPPORTED, "content is damaged or has an unsupported format"
        ) from error
    return image


def _is_complete_pdf(file: BinaryIO, size: int) -> bool:
    file.seek(0)
    header = file.read(5)
    file.seek(max(0, size - _PDF_TRAILER_SIZE))
    return header == b"%PDF-" and b"%%EOF" in file.read()


def _strip_metadata(image: Image.Image) -> BytesIO:
    """Encode `image` upright, without the EXIF and XMP data that may hold a location."""
    image_format = "PNG" if image.format == "PNG" else "JPEG"
    ImageOps.exif_transpose(image, in_place=True)
    image.info = {
        name: value for name, value in image.info.items() if name in ("icc_profile", "transparency")
    }
    output = BytesIO()
    image.save(
        output, image_format, quality=_REENCODING_QUALITY, icc_profile=image.info.get("icc_profile")
    )
    return output


def verify_content(file: BinaryIO) -> VerifiedContent:
    """Identify `file` by its content, and return the bytes to store."""
    size = file.seek(0, os.SEEK_END)
    if size == 0:
        raise ApiError(ErrorCode.MEDIA_EMPTY, "file has 0 bytes")

    if _is_complete_pdf(file, size):
        extension = "pdf"
    else:
        image = decode_image(file, formats=["JPEG", "PNG"], is_draft=True)
        extension = "png" if image.format == "PNG" else "jpg"
        if image.getexif() or "xmp" in image.info:
            del image  # A PNG has no draft, so two copies would double the memory.
            file = _strip_metadata(decode_image(file, formats=["JPEG", "PNG"]))
    return VerifiedContent(
        file=file,
        extension=extension,
        size=file.seek(0, os.SEEK_END),
        sha256=calculate_sha256(file),
    )
