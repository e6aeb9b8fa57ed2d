from functools import partial

import pytest

from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.transfers import quote_internal_transfer
from wafira.ledger.models import AccountStatus, AccountType


def test_transfer_moves_the_amount_without_a_fee(customer, recipient):
    payment = customer.pay_quote(quote_internal_transfer(customer, recipient)).json

    assert (payment["status"], payment["counterparty"]) == ("success", "Ahmad Fauzi")
    assert (customer.get_balance(), recipient.get_balance()) == (75_000, 125_000)


def test_credit_names_the_sender_and_the_note(customer, recipient):
    customer.pay_quote(quote_internal_transfer(customer, recipient, note="  Uang \n buku "))

    [credit] = recipient.list_payments()
    assert (credit["counterparty"], credit["details"]["note"]) == ("Siti Rahmawati", "Uang buku")
    assert credit["details"]["accountNumber"] == customer.account_number[-4:]


def test_separators_in_the_account_number_are_ignored(customer, create_customer):
    create_customer(full_name="Wulandari", account_number="7120456619")

    quote = customer.create_quote("/transfers/quotes", accountNumber=" 712-045.66 19", amount=1)

    assert quote["counterparty"] == "Wulandari"


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [(AccountStatus.FROZEN, "RECIPIENT_FROZEN"), (AccountStatus.CLOSED, "RECIPIENT_CLOSED")],
)
def test_recipient_that_became_inactive_is_refused(
    customer, recipient, set_account_status, status, expected_code
):
    quote = quote_internal_transfer(customer, recipient)
    set_account_status(recipient, status)

    assert customer.pay_quote(quote).json["code"] == expected_code
    assert customer.get_balance() == 100_000


@pytest.mark.parametrize("account_type", [AccountType.DEPOSIT, AccountType.HAJJ_SAVINGS])
def test_only_savings_accept_another_customers_transfer(
    customer, recipient, add_account, account_type
):
    account = add_account(recipient, account_type)

    response = customer.post("/transfers/quotes", accountNumber=account.number, amount=1)

    assert response.json["code"] == "RECIPIENT_NOT_FOUND"


def test_only_savings_account_is_refused_as_destination(customer):
    response = customer.post("/transfers/quotes", accountNumber=customer.account_number, amount=1)

    assert response.json["code"] == "TRANSFER_TO_SAME_ACCOUNT"


def test_destination_cannot_pay_its_own_transfer(customer, add_account):
    add_account(customer, AccountType.SAVINGS)

    response = customer.pay_quote(quote_internal_transfer(customer, customer))

    assert response.json["code"] == "TRANSFER_TO_SAME_ACCOUNT"


def test_opposite_concurrent_transfers_all_succeed(customer, recipient):
    payments = [
        partial(payer.pay_quote, quote_internal_transfer(payer, payee, 1_000))
        for payer, payee in [(customer, recipient), (recipient, customer)] * 10
    ]

    assert count_outcomes(run_concurrently(payments)) == {"OK": 20}
    assert (customer.get_balance(), recipient.get_balance()) == (100_000, 100_000)


def test_concurrent_payers_all_credit_one_account(create_customer, recipient):
    payers = [create_customer(balance=1_000) for _ in range(12)]
    payments = [
        partial(payer.pay_quote, quote_internal_transfer(payer, recipient, 1_000))
        for payer in payers
    ]

    assert count_outcomes(run_concurrently(payments)) == {"OK": 12}
    assert recipient.get_balance() == 112_000


def test_credit_that_fails_leaves_no_debit(customer, create_customer):
    max_bigint = 2**63 - 1
    quote = quote_internal_transfer(customer, create_customer(balance=max_bigint))

    assert customer.pay_quote(quote).status_code == 500
    assert (customer.get_balance(), customer.list_payments()) == (100_000, [])
