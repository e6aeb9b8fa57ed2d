import sqlalchemy as sa

from dev.simulator.core import FailureMode
from tests.support.qr import quote_qr_payment
from wafira.auth.models import Otp
from wafira.database import db
from wafira.payments.models import Quote


def list_ids(app, model):
    with app.app_context():
        return [str(row_id) for row_id in db.session.scalars(sa.select(model.id))]


def test_expired_quotes_are_deleted_except_those_of_pending_payments(
    app, customer, simulator, clock, run_jobs
):
    _, pending_quote = quote_qr_payment(customer), quote_qr_payment(customer)
    simulator.set_failure_mode("qris", FailureMode.SERVER_ERROR)
    customer.pay_quote(pending_quote)
    clock.advance(days=2)

    run_jobs("delete_expired_rows")

    assert list_ids(app, Quote) == [pending_quote["id"]]


def test_replay_works_after_its_quote_is_deleted(customer, clock, run_jobs):
    quote = quote_qr_payment(customer)
    payment = customer.pay_quote(quote, key="one-key").json
    clock.advance(days=2)

    run_jobs("delete_expired_rows")

    assert customer.pay_quote(quote, key="one-key").json == payment


def test_expired_codes_are_deleted(app, client, clock, run_jobs):
    client.post("/sign-ins", json={"phone": "081200001111", "deviceId": "first-device-0000"})
    assert list_ids(app, Otp)
    clock.advance(days=2)

    run_jobs("delete_expired_rows")

    assert list_ids(app, Otp) == []
