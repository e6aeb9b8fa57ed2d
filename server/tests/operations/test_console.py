from tests.support.console import StaffClient
from tests.support.qr import quote_qr_payment
from wafira.console.models import StaffRole
from wafira.database import db
from wafira.operations.models import Reconciliation


def test_trial_balance_lists_the_settlement_account(app, customer):
    customer.pay_quote(quote_qr_payment(customer))

    page = StaffClient(app, StaffRole.ADMINISTRATOR).get("/console/trial-balance").text

    assert "settlement:qris" in page
    assert "Rp25.000" in page


def test_reconciliation_page_shows_a_mismatch(app, clock):
    with app.app_context():
        db.session.add(
            Reconciliation(business_date=clock.now.date(), mismatches=["Balance differs"])
        )
        db.session.commit()

    page = StaffClient(app, StaffRole.ADMINISTRATOR).get("/console/reconciliations").text

    assert "Balance differs" in page
