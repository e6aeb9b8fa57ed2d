import pytest

from tests.financing.helpers import MULTIPURPOSE_ORDER, submit_order
from tests.support.documents import count_stored_documents, upload_document
from tests.support.onboarding import Applicant
from tests.support.verifications import Verifier
from wafira.database import db
from wafira.documents.models import KycDocument
from wafira.documents.service import get_document_path


@pytest.fixture
def count_remaining_documents(app, clock, run_jobs):
    def count(elapsed_hours=25):
        clock.advance(hours=elapsed_hours)
        run_jobs("delete_unused_documents")
        return count_stored_documents(app)

    return count


@pytest.fixture
def applicant(app, client, simulator):
    return Applicant(app, Verifier(client, simulator))


@pytest.mark.parametrize(("elapsed_hours", "is_kept"), [(23, True), (25, False)])
def test_unattached_upload_and_its_file_are_deleted_after_a_day(
    app, customer, count_remaining_documents, elapsed_hours, is_kept
):
    document_id = upload_document(customer).json["id"]
    with app.app_context():
        path = get_document_path(db.session.get_one(KycDocument, document_id))

    assert count_remaining_documents(elapsed_hours) == int(is_kept)
    assert path.exists() is is_kept


def test_income_proof_of_an_application_is_kept(customer, count_remaining_documents):
    submit_order(customer, MULTIPURPOSE_ORDER)

    assert count_remaining_documents() == 1


def test_photos_of_a_draft_application_are_kept(applicant, count_remaining_documents):
    applicant.save_photo()
    applicant.save_selfies()

    assert count_remaining_documents() == 4


def test_retaken_photo_is_deleted(applicant, count_remaining_documents):
    applicant.save_photo()
    applicant.save_photo()

    assert count_remaining_documents() == 1
