import pytest

from tests.support.concurrency import count_outcomes
from tests.support.investing import (
    enter_pool_income,
    list_payments_of_kind,
    run_on_two_workers,
    set_time,
)
from wafira.database import db
from wafira.deposits.settings import DepositSettings

BALANCE = 20_000_000


@pytest.fixture
def customer(create_customer):
    return create_customer(balance=BALANCE)


@pytest.fixture
def run_jobs_at(clock, customer, run_jobs):
    def run(day):
        set_time(clock, customer, f"{day}T00:05")
        run_on_two_workers(run_jobs, "advance_deposits", "pay_deposit_profit_shares")

    return run


def place_deposit(customer, amount=10_000_000, tenor_months=12, rollover=False):
    customer.pay_order(
        "/deposits/quotes", amount=amount, tenorMonths=tenor_months, rollover=rollover
    )
    return f"/deposits/{customer.get('/deposits').json['items'][0]['id']}"


def list_balances(customer):
    return {item["type"]: item["balance"] for item in customer.get("/accounts").json["items"]}


def test_a_placement_moves_the_principal_to_a_deposit_account(customer):
    place_deposit(customer, 4_000_000)
    assert list_balances(customer) == {"savings": 16_000_000, "deposit": 4_000_000}


@pytest.mark.parametrize(
    ("amount", "tenor_months", "code"),
    [(1_999_999, 1, "AMOUNT_BELOW_MINIMUM"), (2_000_000, 2, "INVALID_REQUEST")],
)
def test_terms_outside_the_rules_are_refused(customer, amount, tenor_months, code):
    assert (
        customer.post(
            "/deposits/quotes", amount=amount, tenorMonths=tenor_months, rollover=False
        ).json["code"]
        == code
    )


def test_ten_million_at_11_57_and_52_percent_earns_60164_before_tax(app, customer, run_jobs_at):
    place_deposit(customer)
    enter_pool_income(app, "2027-01")
    run_jobs_at("2027-02-12")
    [payment] = list_payments_of_kind(customer, "deposit_profit")
    assert payment["details"]["profit"] == {"gross": 60_164, "tax": 12_033, "net": 48_131}
    assert customer.get_balance() == 10_048_131


@pytest.mark.parametrize(("amount", "tax"), [(7_500_000, 0), (7_500_001, 9_025)])
def test_tax_starts_above_7_5_million(app, customer, amount, tax):
    enter_pool_income(app, "2026-12")
    terms = customer.get("/deposits/offer", amount=amount).json["terms"][-1]
    assert terms["estimate"]["monthlyProfit"]["tax"] == tax


def test_the_principal_does_not_wait_for_the_pool_income(customer, run_jobs_at):
    path = place_deposit(customer, tenor_months=1)
    run_jobs_at("2027-02-12")
    assert list_balances(customer) == {"savings": BALANCE}
    assert customer.get(path).json["shares"][0]["netAmount"] is None


def test_a_late_pool_income_is_paid_after_maturity(app, customer, run_jobs_at):
    place_deposit(customer, 5_000_000, tenor_months=1)
    run_jobs_at("2027-02-12")
    enter_pool_income(app, "2027-01", "10")
    run_jobs_at("2027-02-13")
    assert customer.get_balance() == BALANCE + 24_000


def test_a_late_job_pays_each_month_at_its_own_income(app, customer, run_jobs_at):
    path = place_deposit(customer, 5_000_000, tenor_months=3)
    for month, income in (("01", "10"), ("02", "8"), ("03", "6"), ("04", "50")):
        enter_pool_income(app, f"2027-{month}", income)
    run_jobs_at("2027-06-01")
    assert customer.get_balance() == BALANCE + 24_500 + 19_600 + 14_700
    assert customer.get(path).json["deposit"]["status"] == "matured"


@pytest.mark.parametrize(("day", "status"), [("2027-02-27", "active"), ("2027-02-28", "matured")])
def test_a_deposit_placed_on_the_31st_matures_on_the_months_last_day(
    customer, clock, run_jobs_at, day, status
):
    set_time(clock, customer, "2027-01-31T10:00")
    path = place_deposit(customer, tenor_months=1)
    run_jobs_at(day)
    assert customer.get(path).json["deposit"]["status"] == status


def test_renewals_return_to_the_31st_after_a_short_month(customer, clock, run_jobs_at):
    set_time(clock, customer, "2027-01-31T10:00")
    path = place_deposit(customer, tenor_months=1, rollover=True)
    run_jobs_at("2027-04-30")
    detail = customer.get(path).json
    assert [share["dueDate"] for share in detail["shares"]] == [
        "2027-04-30",
        "2027-03-31",
        "2027-02-28",
    ]
    assert detail["deposit"]["maturityDate"] == "2027-05-31"


def test_a_new_ratio_applies_only_from_the_renewal(app, customer, run_jobs_at):
    path = place_deposit(customer, 5_000_000, tenor_months=1, rollover=True)
    with app.app_context():
        DepositSettings(one_month_percent=40).save_as_current()
        db.session.commit()
    enter_pool_income(app, "2027-01", "10")
    enter_pool_income(app, "2027-02", "10")
    run_jobs_at("2027-03-12")
    assert [share["netAmount"] for share in customer.get(path).json["shares"]] == [20_000, 24_000]


def test_rollover_can_be_turned_off_before_maturity(customer, run_jobs_at):
    path = place_deposit(customer, tenor_months=1, rollover=True)
    customer.put(f"{path}/rollover", rollover=False)
    run_jobs_at("2027-02-12")
    assert customer.get_balance() == BALANCE


def test_rollover_cannot_be_turned_on_at_maturity(customer, clock):
    path = place_deposit(customer, tenor_months=1)
    set_time(clock, customer, "2027-02-12T00:00")
    assert customer.put(f"{path}/rollover", rollover=True).json["code"] == "DEPOSIT_ENDED"


def test_an_early_withdrawal_forfeits_only_the_current_month(app, customer, clock, run_jobs_at):
    path = place_deposit(customer)
    enter_pool_income(app, "2027-01")
    set_time(clock, customer, "2027-02-20T10:00")
    details = customer.pay_order(f"{path}/withdrawal-quotes")["details"]
    enter_pool_income(app, "2027-02")
    run_jobs_at("2027-03-12")
    assert (details["forfeitedProfit"], details["forfeitedProfitDate"]) == (48_131, "2027-03-12")
    assert list_balances(customer) == {"savings": BALANCE + 48_131}


def test_a_withdrawal_quote_expires_when_the_month_ends(customer, clock):
    path = place_deposit(customer)
    set_time(clock, customer, "2027-02-11T23:59")
    quote = customer.create_quote(f"{path}/withdrawal-quotes")
    clock.advance(minutes=1)
    assert customer.pay_quote(quote).json["code"] == "QUOTE_EXPIRED"


def test_a_deposit_is_withdrawn_once(customer):
    path = place_deposit(customer)
    quotes = [customer.create_quote(f"{path}/withdrawal-quotes") for _ in range(2)]
    assert count_outcomes(map(customer.pay_quote, quotes)) == {"OK": 1, "DEPOSIT_ENDED": 1}


def test_another_customers_deposit_is_not_found(customer, create_customer):
    path, other = place_deposit(customer), create_customer()
    responses = [
        other.get(path),
        other.put(f"{path}/rollover", rollover=True),
        other.post(f"{path}/withdrawal-quotes"),
    ]
    assert count_outcomes(responses) == {"NOT_FOUND": 3}
