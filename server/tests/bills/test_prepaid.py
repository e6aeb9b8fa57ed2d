import re

import pytest
import sqlalchemy as sa

from dev.bill_samples import (
    FULL_WALLET_NUMBER,
    GOPAY_CODE,
    LATE_TOKEN_METER_NUMBER,
    METER_NUMBER,
    TOKEN_CODE,
    WALLET_NUMBER,
)
from dev.simulator.core import FailureMode
from tests.bills.samples import OPENING_BALANCE
from wafira.customers.masking import mask_customer_name
from wafira.database import db
from wafira.notifications.models import Notification


def test_token_receipt_has_the_token_its_energy_and_its_tax(inquire, pay_items):
    token = pay_items(inquire(TOKEN_CODE, METER_NUMBER), "100000")["details"]["token"]

    assert re.fullmatch(r"\d{20}", token["number"])
    assert (token["kwh"], token["energyAmount"], token["taxAmount"]) == ("67.6", 97_656, 2_344)


def test_accepted_purchase_stays_pending_without_its_token(inquire, pay_items):
    assert pay_items(inquire(TOKEN_CODE, LATE_TOKEN_METER_NUMBER), "50000")["status"] == "pending"


@pytest.mark.parametrize(
    ("meter_number", "mode"),
    [
        (LATE_TOKEN_METER_NUMBER, FailureMode.NONE),
        (METER_NUMBER, FailureMode.TIMEOUT_AFTER_ACCEPTING),
    ],
    ids=["reply_without_token", "timeout"],
)
def test_late_token_is_fetched_and_notified(
    app, customer, inquire, pay_items, simulator, clock, run_jobs, meter_number, mode
):
    simulator.set_failure_mode("billers", mode)
    payment = pay_items(inquire(TOKEN_CODE, meter_number), "50000")
    clock.advance(minutes=1)

    run_jobs("check_pending_payments")

    assert len(customer.get_payment(payment)["details"]["token"]["number"]) == 20
    with app.app_context():
        assert db.session.scalars(sa.select(Notification.link)).one()["params"] == {
            "transactionId": payment["id"]
        }


def test_two_products_in_one_order_are_refused(inquire, request_quote):
    assert (
        request_quote(inquire(TOKEN_CODE, METER_NUMBER), "20000", "50000")["code"]
        == "INVALID_REQUEST"
    )


def test_repeated_purchase_is_warned_about(inquire, request_quote, pay_items):
    pay_items(inquire(TOKEN_CODE, METER_NUMBER), "20000")

    assert request_quote(inquire(TOKEN_CODE, METER_NUMBER), "20000")["duplicatePaidAt"]


@pytest.mark.parametrize(
    "number", ["0812-9876-5432", "+62 812 9876 5432", "6281298765432", "81298765432"]
)
def test_wallet_number_is_read_in_any_spelling(inquire, number):
    assert inquire(GOPAY_CODE, number)["customerNumber"] == WALLET_NUMBER


def test_wallet_owner_is_masked(inquire):
    assert inquire(GOPAY_CODE, WALLET_NUMBER)["customerName"] == "Ahmad F****"


def test_one_word_name_is_masked():
    assert mask_customer_name("Sukarno") == "Suka***"


def test_top_up_debits_the_amount_and_the_fee(customer, inquire, pay_items):
    payment = pay_items(inquire(GOPAY_CODE, WALLET_NUMBER), ("top_up", 75_500))

    assert (payment["type"], payment["status"]) == ("topup", "success")
    assert customer.get_balance() == OPENING_BALANCE - 76_500


@pytest.mark.parametrize(
    ("amount", "expected_details"),
    [(9_999, {"minimum": 10_000}), (2_000_001, {"maximum": 2_000_000})],
)
def test_top_up_outside_the_wallets_limits_is_refused(
    inquire, request_quote, amount, expected_details
):
    assert (
        request_quote(inquire(GOPAY_CODE, WALLET_NUMBER), ("top_up", amount))["details"]
        == expected_details
    )


def test_full_wallet_is_refused(inquire):
    assert inquire(GOPAY_CODE, FULL_WALLET_NUMBER)["code"] == "WALLET_FULL"


def test_top_up_is_settled_after_a_timeout(
    customer, inquire, pay_items, simulator, clock, run_jobs
):
    simulator.set_failure_mode("billers", FailureMode.TIMEOUT_AFTER_ACCEPTING)
    payment = pay_items(inquire(GOPAY_CODE, WALLET_NUMBER), ("top_up", 50_000))
    clock.advance(minutes=1)

    run_jobs("check_pending_payments")

    assert (payment["status"], customer.get_payment(payment)["status"]) == ("pending", "success")


@pytest.mark.parametrize(
    ("code", "number"),
    [
        ("2002", "532100448127"),
        ("4001", WALLET_NUMBER),
        ("4101", WALLET_NUMBER),
        ("5001", "532100448127"),
        ("6001", "0001428837105"),
        ("7001", "532100448127"),
    ],
    ids=["electricity_bill", "airtime", "data", "water", "bpjs", "internet"],
)
def test_other_category_is_paid_through_the_same_flow(inquire, pay_items, code, number):
    inquiry = inquire(code, number)

    assert pay_items(inquiry, inquiry["items"][0]["id"])["status"] == "success"
