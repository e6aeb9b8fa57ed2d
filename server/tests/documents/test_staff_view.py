from tests.support.console import StaffClient, list_audit_events
from tests.support.documents import create_pdf, upload_document


def upload_and_get_path(customer, content=None):
    return f"/console/documents/{upload_document(customer, content=content).json['id']}"


def test_staff_view_is_audited_and_not_cached(app, customer):
    reviewer = StaffClient(app, "reviewer")

    with reviewer.get(upload_and_get_path(customer)) as response:
        assert (response.mimetype, response.headers["Cache-Control"]) == ("image/jpeg", "no-store")

    [event] = list_audit_events(app, "document.viewed")
    assert (event.staff_id, event.customer_id) == (reviewer.staff_id, customer.customer_id)


def test_pdf_is_a_download(app, customer):
    with StaffClient(app).get(upload_and_get_path(customer, create_pdf())) as response:
        assert response.headers["Content-Disposition"].startswith("attachment")


def test_customers_token_does_not_open_its_own_document(customer):
    assert "/console/sign-in" in customer.get(upload_and_get_path(customer)).location
