import pytest

from dev.simulator.core import FailureMode
from dev.simulator.snap import PaymentBook
from tests.support.transfers import OTHER_BANK_ACCOUNT, quote_interbank_transfer


def test_transfer_costs_the_fee_and_sends_the_amount(customer, simulator):
    payment = customer.pay_quote(quote_interbank_transfer(customer)).json

    sent_body = simulator.get_state(PaymentBook).payments[payment["reference"]].request_body
    assert (sent_body["amount"]["value"], sent_body["sourceAccountNo"]) == (
        "25000.00",
        customer.account_number,
    )
    assert (payment["status"], customer.get_balance()) == ("success", 72_500)


def test_refusal_returns_the_amount_and_the_fee(customer, simulator):
    simulator.set_failure_mode("interbank", FailureMode.REFUSAL)

    assert customer.pay_quote(quote_interbank_transfer(customer)).json["status"] == "failed"
    assert customer.get_balance() == 100_000


@pytest.mark.parametrize(
    "mode", [FailureMode.TIMEOUT_AFTER_ACCEPTING, FailureMode.TIMEOUT_BEFORE_ACCEPTING]
)
def test_timeout_ends_in_one_successful_transfer(customer, simulator, clock, run_jobs, mode):
    simulator.set_failure_mode("interbank", mode)
    payment = customer.pay_quote(quote_interbank_transfer(customer)).json
    simulator.set_failure_mode("interbank", FailureMode.NONE)

    clock.advance(minutes=1)
    run_jobs("check_pending_payments")

    assert (customer.get_payment(payment)["status"], customer.get_balance()) == ("success", 72_500)


@pytest.mark.parametrize(
    ("change", "expected_code"),
    [
        ({"accountNumber": "5270310404"}, "RECIPIENT_NOT_FOUND"),
        ({"accountNumber": "5270310403"}, "RECIPIENT_FROZEN"),
        ({"accountNumber": "52703x8840"}, "INVALID_REQUEST"),
        ({"bankCode": "001"}, "INVALID_REQUEST"),
    ],
)
def test_name_check_refusal_names_its_cause(customer, change, expected_code):
    response = customer.post("/transfers/recipients", **(OTHER_BANK_ACCOUNT | change))

    assert response.json["code"] == expected_code


def test_same_payee_and_amount_is_flagged_as_a_duplicate(customer):
    customer.pay_quote(quote_interbank_transfer(customer))

    assert quote_interbank_transfer(customer)["duplicatePaidAt"] is not None
