import pytest
from PIL import ExifTags, Image

from tests.support.documents import create_image, create_pdf, upload_document
from wafira.database import db
from wafira.documents.models import KycDocument
from wafira.documents.service import UPLOAD_LIMIT, get_document_path


def get_stored_path(app, response):
    with app.app_context():
        return get_document_path(db.session.get_one(KycDocument, response.json["id"]))


def list_stored_files(app):
    return sorted(app.extensions["config"].upload_directory.rglob("*.*"))


def create_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (6.0, 12.0, 0.0)
    return exif


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        (create_image(), "image/jpeg"),
        (create_image(mode="CMYK"), "image/jpeg"),
        (create_image("PNG", mode="RGBA"), "image/png"),
        (create_image("PNG", mode="P"), "image/png"),
        (create_pdf(), "application/pdf"),
        (create_pdf(password=""), "application/pdf"),
    ],
    ids=["jpeg", "cmyk", "png", "palette", "pdf", "pdf_with_owner_password"],
)
def test_format_is_detected_from_the_content(customer, content, expected_type):
    assert (
        upload_document(customer, content=content, name="a.txt").json["contentType"]
        == expected_type
    )


def test_stored_name_is_generated(app, customer):
    path = get_stored_path(app, upload_document(customer, name="../../ktp.jpg"))

    assert path.parent.parent == app.extensions["config"].upload_directory
    assert "ktp" not in path.name


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_location_is_removed_and_orientation_is_applied(app, customer, image_format):
    response = upload_document(customer, content=create_image(image_format, exif=create_exif()))

    with Image.open(get_stored_path(app, response)) as image:
        assert (image.size, dict(image.getexif())) == ((400, 640), {})


def test_comment_xmp_and_trailing_data_are_removed(app, customer):
    content = create_image(comment=b"Tebet", xmp=b"Tebet") + b"Tebet"

    assert (
        b"Tebet"
        not in get_stored_path(app, upload_document(customer, content=content)).read_bytes()
    )


REFUSALS = {
    "empty": ("id_card", b"", "DOCUMENT_FORMAT_UNSUPPORTED"),
    "html": ("income_proof", b"<html></html>", "DOCUMENT_FORMAT_UNSUPPORTED"),
    "gif": ("selfie", create_image("GIF"), "DOCUMENT_FORMAT_UNSUPPORTED"),
    "pdf_as_id_card": ("id_card", create_pdf(), "DOCUMENT_FORMAT_UNSUPPORTED"),
    "truncated_jpeg": ("id_card", create_image()[:900], "DOCUMENT_UNREADABLE"),
    "truncated_pdf": ("income_proof", create_pdf()[:100], "DOCUMENT_UNREADABLE"),
    "password": ("income_proof", create_pdf("17081990"), "DOCUMENT_ENCRYPTED"),
    "thumbnail": ("id_card", create_image(size=(120, 80)), "IMAGE_TOO_SMALL"),
    "pixel_count": ("id_card", create_image("PNG", (8000, 8000), "1"), "IMAGE_TOO_LARGE"),
    "over_10_megabytes": ("id_card", create_image() + bytes(10 * 2**20), "DOCUMENT_TOO_LARGE"),
    "over_request_limit": ("id_card", bytes(12 * 2**20), "REQUEST_TOO_LARGE"),
    "unknown_type": ("passport", create_image(), "INVALID_REQUEST"),
}


@pytest.mark.parametrize(
    ("document_type", "content", "expected_code"), REFUSALS.values(), ids=REFUSALS
)
def test_refusal_names_the_cause_and_leaves_no_file(
    app, customer, document_type, content, expected_code
):
    earlier_files = list_stored_files(app)

    assert upload_document(customer, document_type, content).json["code"] == expected_code
    assert list_stored_files(app) == earlier_files


@pytest.mark.parametrize("fields", [{}, {"file": "text"}])
def test_form_without_a_file_is_refused(customer, fields):
    response = customer.send_request(
        "POST",
        "/kyc/documents",
        data={"type": "id_card", **fields},
        content_type="multipart/form-data",
    )

    assert response.json["code"] == "INVALID_REQUEST"


def test_refused_uploads_count_towards_the_rate_limit(customer):
    for _ in range(UPLOAD_LIMIT.max_request_count):
        upload_document(customer, content=b"")

    assert upload_document(customer).json["code"] == "RATE_LIMITED"
