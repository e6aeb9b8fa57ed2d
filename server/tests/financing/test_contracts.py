from tests.financing.helpers import (
    GOLD_INSTALMENT_ORDER,
    MULTIPURPOSE_ORDER,
    get_contract,
    get_grams,
    give_plan,
    list_notification_texts,
    sign_contract,
)
from tests.support.concurrency import run_concurrently

INSTALMENT_QUOTES = "/financing/instalments/quotes"
SETTLEMENT_QUOTES = "/financing/settlements/quotes"


def authorize_debit(customer, contract_id, pin=None):
    return customer.put(
        f"/financing/contracts/{contract_id}/automatic-debit",
        accountId=str(customer.account_id),
        pin=pin or customer.pin,
    )


def get_paid_count(customer, contract_id):
    return get_contract(customer, contract_id)["summary"]["paidCount"]


def test_gold_joins_the_holding_with_the_last_instalment(customer):
    plan_id = give_plan(customer, 59)
    assert get_grams(customer) == (0, 0, 0)

    customer.pay_order(INSTALMENT_QUOTES, contractId=plan_id, number=60)

    summary = get_contract(customer, plan_id)["summary"]
    assert (summary["status"], summary["remainingAmount"]) == ("paid_off", 0)
    assert get_grams(customer) == (10, 0, 0)


def test_instalment_is_payable_only_once_its_month_has_begun(customer):
    contract_id = sign_contract(customer, MULTIPURPOSE_ORDER)
    customer.pay_order(INSTALMENT_QUOTES, contractId=contract_id, number=1)

    response = customer.post(INSTALMENT_QUOTES, contractId=contract_id, number=2)

    assert response.json["code"] == "INSTALMENT_NOT_PAYABLE"
    assert get_contract(customer, contract_id)["payableFrom"] == "2027-02-12"


def test_overdue_instalment_has_no_late_fee(customer, advance_days):
    contract_id = sign_contract(customer, MULTIPURPOSE_ORDER)
    advance_days(41)

    assert get_contract(customer, contract_id)["summary"]["overdueDayCount"] == 10
    assert (
        customer.pay_order(INSTALMENT_QUOTES, contractId=contract_id, number=1)["total"]
        == 1_100_000
    )


def test_early_settlement_waives_the_margin_of_months_not_elapsed(customer, advance_days):
    contract_id = sign_contract(customer, MULTIPURPOSE_ORDER)
    advance_days(31)
    customer.pay_order(INSTALMENT_QUOTES, contractId=contract_id, number=1)

    payment = customer.pay_order(SETTLEMENT_QUOTES, contractId=contract_id)

    assert payment["details"]["settlement"] == {
        "remainingAmount": 12_100_000,
        "discount": 1_100_000,
        "amount": 11_000_000,
    }
    assert get_contract(customer, contract_id)["summary"]["status"] == "settled_early"


def test_settlement_quote_expires_when_an_instalment_is_paid(customer):
    contract_id = sign_contract(customer, GOLD_INSTALMENT_ORDER)
    quote = customer.create_quote(SETTLEMENT_QUOTES, contractId=contract_id)
    customer.pay_order(INSTALMENT_QUOTES, contractId=contract_id, number=1)

    assert customer.pay_quote(quote).json["code"] == "QUOTE_EXPIRED"


def test_automatic_debit_needs_the_pin(customer):
    contract_id = sign_contract(customer, MULTIPURPOSE_ORDER)

    assert authorize_debit(customer, contract_id, pin="135790").json["code"] == "PIN_INCORRECT"
    assert get_contract(customer, contract_id)["debitAccountId"] is None


def test_automatic_debit_waits_for_the_due_date(customer, advance_days, run_jobs):
    contract_id = sign_contract(customer, MULTIPURPOSE_ORDER)
    authorize_debit(customer, contract_id)
    paid_counts = []

    for day_count in (30, 1, 0):
        advance_days(day_count)
        run_jobs("debit_due_instalments")
        paid_counts.append(get_paid_count(customer, contract_id))

    assert paid_counts == [0, 1, 1]


def test_automatic_debit_catches_up_to_the_payoff(customer, advance_days, run_jobs):
    contract_id = sign_contract(customer, MULTIPURPOSE_ORDER)
    authorize_debit(customer, contract_id)
    advance_days(400)

    run_jobs("debit_due_instalments")

    assert get_contract(customer, contract_id)["summary"]["status"] == "paid_off"
    assert customer.get_balance() == 50_000_000 - 1_200_000


def test_stopped_automatic_debit_takes_nothing(customer, advance_days, run_jobs):
    contract_id = sign_contract(customer, MULTIPURPOSE_ORDER)
    authorize_debit(customer, contract_id)
    customer.delete(f"/financing/contracts/{contract_id}/automatic-debit")
    advance_days(31)

    run_jobs("debit_due_instalments")

    assert get_paid_count(customer, contract_id) == 0


def test_failed_debit_is_notified_once_and_retried(customer, create_customer, clock, run_jobs):
    debtor = create_customer()
    plan_id = give_plan(debtor, 10, overdue_count=1)
    authorize_debit(debtor, plan_id)
    for _ in range(2):
        run_jobs("debit_due_instalments")
        clock.advance(days=1)
    assert sum("could not debit" in text for text in list_notification_texts(debtor)) == 1

    sign_contract(debtor, MULTIPURPOSE_ORDER)
    run_jobs("debit_due_instalments")

    assert get_paid_count(debtor, plan_id) == 11


def test_manual_and_automatic_payment_debit_once(customer, advance_days, run_jobs):
    contract_id = sign_contract(customer, MULTIPURPOSE_ORDER)
    authorize_debit(customer, contract_id)
    advance_days(31)
    quote = customer.create_quote(INSTALMENT_QUOTES, contractId=contract_id, number=1)

    run_concurrently(
        [
            lambda: customer.pay_quote(quote),
            lambda: run_jobs("debit_due_instalments"),
            lambda: run_jobs("debit_due_instalments"),
        ]
    )

    assert customer.get_balance() == 62_000_000 - 1_100_000


def test_instalment_is_announced_before_and_after_its_due_date(customer, advance_days, run_jobs):
    sign_contract(customer, MULTIPURPOSE_ORDER)

    for day_count in (27, 1, 1, 3, 1):
        advance_days(day_count)
        run_jobs("send_instalment_notices")

    notices = [text for text in list_notification_texts(customer) if "due on 12/02/2027" in text]
    assert ["was due" in text for text in notices] == [True, False]
