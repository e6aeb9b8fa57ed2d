from io import BytesIO

import sqlalchemy as sa
from PIL import Image
from pypdf import PdfWriter

from wafira.database import db
from wafira.documents.models import KycDocument
from wafira.documents.service import get_document_path


def create_image(image_format="JPEG", size=(640, 400), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def create_pdf(password=None):
    writer = PdfWriter()
    writer.add_blank_page(595, 842)
    if password is not None:
        writer.encrypt(password, owner_password="owner", algorithm="AES-256")
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def upload_document(customer, document_type="income_proof", content=None, name="photo.jpg"):
    file = (BytesIO(create_image() if content is None else content), name)
    return customer.send_request(
        "POST", "/kyc/documents", data={"type": document_type, "file": file}
    )


def count_stored_documents(app):
    """Count the document rows, each of which must have its file."""
    with app.app_context():
        documents = db.session.scalars(sa.select(KycDocument)).all()
        assert all(get_document_path(document).exists() for document in documents)
    return len(documents)
