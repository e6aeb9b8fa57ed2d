"""Checks an upload by its content; its name and declared type are ignored."""

from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageOps

from wafira.documents.errors import (
    DocumentEncryptedError,
    DocumentFormatError,
    DocumentTooLargeError,
    DocumentUnreadableError,
    ImageTooLargeError,
    ImageTooSmallError,
)

MAX_BYTE_COUNT = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 52_000_000
MIN_SIDE_PIXELS = 300
MAX_STORED_SIDE_PIXELS = 4096
JPEG_QUALITY = 90


class FileFormat(NamedTuple):
    name: str
    signature: bytes
    content_type: str
    extension: str


JPEG = FileFormat("JPEG", b"\xff\xd8\xff", "image/jpeg", "jpg")
PNG = FileFormat("PNG", b"\x89PNG\r\n\x1a\n", "image/png", "png")
PDF = FileFormat("PDF", b"%PDF-", "application/pdf", "pdf")


def detect_format(content: bytes, allowed_formats: list[FileFormat]) -> FileFormat:
    for file_format in allowed_formats:
        if content.startswith(file_format.signature):
            return file_format
    names = [file_format.name for file_format in allowed_formats]
    raise DocumentFormatError(f"file is not {' or '.join(names)}", formats=", ".join(names))


def decode_image(content: bytes, file_format: FileFormat) -> Image.Image:
    """Check the pixel count from the header, before any pixel is decoded."""
    try:
        image = Image.open(BytesIO(content), formats=[file_format.name])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        if min(image.size) < MIN_SIDE_PIXELS:
            raise ImageTooSmallError(f"A side is under {MIN_SIDE_PIXELS} pixels")
        image.thumbnail((MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS))
        return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError:
        raise ImageTooLargeError(f"Image has over {MAX_PIXEL_COUNT} pixels") from None
    except (OSError, SyntaxError, ValueError):
        raise DocumentUnreadableError(f"file is a damaged {file_format.name}") from None


def reencode_image(content: bytes, file_format: FileFormat) -> bytes:
    """Return the pixels alone, upright: no EXIF, XMP, comment or trailing data survives."""
    image = decode_image(content, file_format)
    image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    image.info.clear()
    output = BytesIO()
    image.save(output, file_format.name, quality=JPEG_QUALITY)
    return output.getvalue()


def check_pdf(content: bytes) -> None:
    # Takes 8 MB, and most workers never receive a PDF.
    from pypdf import PdfReader

    try:
        reader = PdfReader(BytesIO(content))
        needs_password = reader.is_encrypted and not reader.decrypt("")
        has_pages = needs_password or len(reader.pages) > 0
    except Exception:  # pypdf raises built-in exceptions of many types on malformed input.
        raise DocumentUnreadableError("file is a damaged PDF") from None
    if needs_password:
        raise DocumentEncryptedError("PDF needs a password")
    if not has_pages:
        raise DocumentUnreadableError("PDF has no pages")


def sanitize_content(content: bytes, *, is_pdf_allowed: bool) -> tuple[bytes, FileFormat]:
    if len(content) > MAX_BYTE_COUNT:
        raise DocumentTooLargeError(f"file is over {MAX_BYTE_COUNT} bytes")
    file_format = detect_format(content, [JPEG, PNG, PDF] if is_pdf_allowed else [JPEG, PNG])
    if file_format is PDF:
        check_pdf(content)
        return content, file_format
    return reencode_image(content, file_format), file_format
