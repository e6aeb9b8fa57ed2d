"""Reading a QR code from a saved image or a screenshot."""

from datetime import timedelta
from io import BytesIO

import zxingcpp
from PIL import Image, UnidentifiedImageError

from wafira.documents.content import MAX_PIXEL_COUNT
from wafira.documents.errors import DocumentFormatError, DocumentUnreadableError, ImageTooLargeError
from wafira.qr.errors import NoCodeInImageError, SeveralCodesInImageError
from wafira.rate_limits import RateLimit

IMAGE_LIMIT = RateLimit("qr_image", 20, timedelta(minutes=10))
IMAGE_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_SCANNED_SIZE = (3000, 3000)
PAYMENT_CODE_PREFIX = "000201"


def decode_grayscale_image(content: bytes) -> Image.Image:
    """Transparent pixels become white, since their colour channels are often black."""
    try:
        image = Image.open(BytesIO(content), formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.thumbnail(MAX_SCANNED_SIZE)
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("L")
    except Image.DecompressionBombError:
        raise ImageTooLargeError(f"file has over {MAX_PIXEL_COUNT} pixels") from None
    except UnidentifiedImageError:
        formats = ", ".join(IMAGE_FORMATS)
        raise DocumentFormatError(f"file is none of {formats}", formats=formats) from None
    except (OSError, SyntaxError, ValueError):
        raise DocumentUnreadableError("file is a damaged image") from None


def read_code_from_image(content: bytes) -> str:
    """A payment code wins over other codes beside it, such as a poster's link."""
    barcodes = zxingcpp.read_barcodes(
        decode_grayscale_image(content),
        formats=zxingcpp.BarcodeFormats(zxingcpp.BarcodeFormat.QRCode),
        text_mode=zxingcpp.TextMode.Plain,
    )
    texts: set[str] = {barcode.text.strip() for barcode in barcodes}
    candidates = {text for text in texts if text.startswith(PAYMENT_CODE_PREFIX)} or texts
    if not candidates:
        raise NoCodeInImageError("file shows no readable QR code")
    if len(candidates) > 1:
        raise SeveralCodesInImageError(f"file shows {len(candidates)} different QR codes")
    return candidates.pop()
