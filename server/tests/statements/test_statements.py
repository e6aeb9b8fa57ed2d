from base64 import b64decode
from io import BytesIO

import pytest
from pypdf import PdfReader

from dev.simulator.core import FailureMode
from tests.support.transfers import quote_interbank_transfer, quote_internal_transfer
from wafira.customers.models import Language
from wafira.ledger.models import AccountType, TransactionType
from wafira.statements import service
from wafira.statements.texts import get_texts


def get_statement(customer, month, language="en"):
    return customer.get(f"/accounts/{customer.account_id}/statements/{month}", language=language)


def read_statement(customer, month, language="en"):
    content = b64decode(get_statement(customer, month, language).json["base64Content"])
    return " ".join(
        " ".join(page.extract_text() for page in PdfReader(BytesIO(content)).pages).split()
    )


def test_months_run_from_the_opening_to_the_present(customer, clock):
    clock.advance(days=60)

    months = customer.get(f"/accounts/{customer.account_id}/statements").json["items"]

    assert months == ["2027-03", "2027-02", "2027-01"]


@pytest.mark.parametrize(
    ("month", "expected_status"), [("2026-12", 404), ("2027-02", 404), ("2027-13", 400)]
)
def test_unavailable_month_is_refused(customer, month, expected_status):
    assert get_statement(customer, month).status_code == expected_status


def test_summary_and_rows_agree_with_the_ledger(customer, clock):
    clock.advance(days=30)
    customer.pay_quote(quote_interbank_transfer(customer, 20_000))
    clock.advance(days=30)
    customer.pay_quote(quote_interbank_transfer(customer, 5_000))

    text = read_statement(customer, "2027-02")

    assert "Closing balance Rp100.000 Rp0 Rp22.500 Rp77.500" in text
    assert "-Rp22.500 Rp77.500" in text


def test_payment_returned_next_month_has_a_row_in_each(customer, clock, simulator, run_jobs):
    clock.advance(days=19, hours=13, minutes=55)
    simulator.set_failure_mode("interbank", FailureMode.TIMEOUT_BEFORE_ACCEPTING)
    customer.pay_quote(quote_interbank_transfer(customer, 20_000))
    for _ in range(2):
        clock.advance(minutes=20)
        run_jobs("check_pending_payments")

    assert "Closing balance Rp0 Rp100.000 Rp22.500 Rp77.500" in read_statement(customer, "2027-01")
    february_text = read_statement(customer, "2027-02")
    assert "Closing balance Rp77.500 Rp22.500 Rp0 Rp100.000" in february_text
    assert "Returned" in february_text


def test_month_without_transactions_carries_the_balance(customer, clock):
    clock.advance(days=30)

    assert "Saldo akhir Rp100.000 Rp0 Rp0 Rp100.000" in read_statement(customer, "2027-02", "id")


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Nguyễn Şükrü Łukasz", "Nguyễn Şükrü Łukasz"),
        ("Siti 李明", "Siti LiMing"),
        ("Siti Иванова", "Siti Ivanova"),
        ("Siti سليم", "Siti slym"),
        ("Siti \U0001f338", "Siti :cherry_blossom:"),
        ("<b>A & B</i>", "<b>A & B</i>"),
    ],
)
def test_any_name_is_printed_as_text(customer, create_customer, name, expected):
    customer.pay_quote(quote_internal_transfer(customer, create_customer(full_name=name)))

    assert expected in read_statement(customer, "2027-01")


def test_month_past_the_row_limit_is_refused(customer, monkeypatch):
    monkeypatch.setattr(service, "MAX_ROW_COUNT", 1)
    customer.pay_quote(quote_interbank_transfer(customer))

    assert get_statement(customer, "2027-01").json["code"] == "STATEMENT_TOO_LARGE"


def test_every_account_and_transaction_type_has_a_text():
    assert {*AccountType, *TransactionType} <= set(get_texts(Language.ENGLISH))
