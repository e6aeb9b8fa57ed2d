from decimal import Decimal

from tests.financing.helpers import (
    get_debt,
    get_grams,
    get_pawn,
    order_sale,
    pawn_ten_grams,
)
from tests.support.gold import set_gold_price
from wafira.database import db
from wafira.financing.pawns.notices import send_pawn_notices
from wafira.ledger.models import Account, AccountStatus

REPAYMENT_QUOTES = "/financing/pawn-repayments/quotes"
RENEWAL_QUOTES = "/financing/pawn-renewals/quotes"


def test_part_payment_pays_the_fee_first(customer, advance_days):
    pawn_id = pawn_ten_grams(customer)
    advance_days(20)

    customer.pay_order(REPAYMENT_QUOTES, pawnId=pawn_id, amount=1_000_000)

    assert get_debt(customer, pawn_id) == {
        "principal": 16_240_000,
        "storageFee": 0,
        "total": 16_240_000,
    }
    assert get_grams(customer) == (0, 0, 10)


def test_payment_above_the_debt_is_refused(customer):
    response = customer.post(REPAYMENT_QUOTES, pawnId=pawn_ten_grams(customer), amount=17_120_001)

    assert response.json["details"] == {"maximum": 17_120_000}


def test_redemption_returns_the_gold_and_stops_the_fee(customer, advance_days):
    pawn_id = pawn_ten_grams(customer)
    advance_days(120)

    payment = customer.pay_order(REPAYMENT_QUOTES, pawnId=pawn_id)
    advance_days(30)

    assert (payment["total"], get_debt(customer, pawn_id)["total"]) == (17_960_000, 0)
    assert get_grams(customer) == (10, 0, 0)


def test_redemption_quote_expires_when_a_new_period_starts(customer, clock):
    pawn_id = pawn_ten_grams(customer)
    clock.advance(days=15, hours=13, minutes=59)
    quote = customer.create_quote(REPAYMENT_QUOTES, pawnId=pawn_id)
    clock.advance(minutes=1)

    assert customer.pay_quote(quote).json["code"] == "QUOTE_EXPIRED"


def test_renewal_opens_thirty_days_before_the_due_date(app, customer, advance_days):
    pawn_id = pawn_ten_grams(customer)
    advance_days(89)
    set_gold_price(app)

    assert customer.post(RENEWAL_QUOTES, pawnId=pawn_id).json["details"] == {
        "renewableFrom": "2027-04-12"
    }


def test_renewal_charges_no_day_twice(app, customer, advance_days):
    pawn_id = pawn_ten_grams(customer)
    advance_days(110)
    set_gold_price(app)

    payment = customer.pay_order(RENEWAL_QUOTES, pawnId=pawn_id)

    pawn = get_pawn(customer, pawn_id)
    assert (payment["total"], get_debt(customer, pawn_id)["total"]) == (985_000, 17_000_000)
    assert (pawn["nextFeeDate"], pawn["summary"]["dueDate"]) == ("2027-05-13", "2027-09-09")


def test_renewal_repays_the_excess_loan_when_gold_has_fallen(app, customer, advance_days):
    pawn_id = pawn_ten_grams(customer)
    advance_days(120)
    set_gold_price(app, 1_800_000)

    payment = customer.pay_order(RENEWAL_QUOTES, pawnId=pawn_id)
    advance_days(1)

    assert payment["details"]["principalPart"] == 1_700_000
    assert get_debt(customer, pawn_id) == {
        "principal": 15_300_000,
        "storageFee": 108_000,
        "total": 15_408_000,
    }


def test_notices_go_14_7_and_1_days_before_and_the_day_after(
    customer, advance_days, run_jobs, list_messages
):
    pawn_ten_grams(customer)
    advance_days(104)
    notice_days = []

    for day in range(105, 124):
        advance_days(1)
        run_jobs("send_pawn_notices")
        notice_days += [day] * (len(list_messages(customer.phone)) - len(notice_days))

    assert notice_days == [106, 113, 119, 121]


def test_gold_is_not_sold_during_the_grace_period(app, customer, advance_days, run_jobs):
    pawn_id = pawn_ten_grams(customer)
    advance_days(134)
    run_jobs("send_pawn_notices")

    assert "grace period has not ended" in order_sale(app, pawn_id).text
    assert get_grams(customer) == (0, 0, 10)


def test_gold_is_not_sold_before_the_notice_is_sent(app, customer, advance_days):
    pawn_id = pawn_ten_grams(customer)
    advance_days(135)
    with app.app_context():
        # The notice is stored, but no worker delivers it.
        send_pawn_notices()

    assert "notice has not been sent" in order_sale(app, pawn_id).text
    assert get_grams(customer) == (0, 0, 10)


def test_gold_is_not_sold_while_the_account_is_frozen(app, customer, advance_days, run_jobs):
    pawn_id = pawn_ten_grams(customer)
    advance_days(135)
    run_jobs("send_pawn_notices")
    with app.app_context():
        db.session.get_one(Account, customer.account_id).status = AccountStatus.FROZEN
        db.session.commit()

    assert "while an account is frozen" in order_sale(app, pawn_id).text
    assert get_grams(customer) == (0, 0, 10)


def test_sale_takes_only_the_grams_needed_and_returns_the_rest_once(
    app, customer, advance_days, run_jobs
):
    pawn_id = pawn_ten_grams(customer)
    advance_days(135)
    run_jobs("send_pawn_notices")

    for _ in range(2):
        order_sale(app, pawn_id, sell_per_gram=2_100_000)

    assert get_grams(customer) == (Decimal("1.3904"), 0, 0)
    assert customer.get_balance() == 66_975_000 + 160
    assert get_debt(customer, pawn_id)["total"] == 0


def test_shortfall_stays_owed_without_further_fees(app, customer, advance_days, run_jobs):
    pawn_id = pawn_ten_grams(customer)
    advance_days(135)
    run_jobs("send_pawn_notices")
    order_sale(app, pawn_id, sell_per_gram=1_700_000)
    advance_days(30)

    payment = customer.pay_order(REPAYMENT_QUOTES, pawnId=pawn_id)

    assert (payment["total"], get_pawn(customer, pawn_id)["summary"]["status"]) == (
        1_080_000,
        "sold",
    )
    assert get_grams(customer) == (0, 0, 0)
