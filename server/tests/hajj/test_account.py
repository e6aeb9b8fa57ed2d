from tests.hajj.support import get_hajj_account, list_runs, save_plan
from tests.support.console import StaffClient
from tests.support.giving import create_institution


def test_first_deposit_opens_the_account(saver):
    assert (saver.get_balance(), get_hajj_account(saver)["balance"]) == (900_000, 100_000)


def test_first_deposit_has_its_own_minimum(customer, saver):
    assert customer.post("/hajj/quotes", amount=99_999).json["details"] == {"minimum": 100_000}
    assert saver.post("/hajj/quotes", amount=10_000).status_code == 200


def test_two_opening_quotes_open_one_account(create_customer):
    customer = create_customer(balance=500_000)
    quotes = [customer.create_quote("/hajj/quotes", amount=100_000) for _ in range(2)]

    responses = [customer.pay_quote(quote) for quote in quotes]

    assert responses[1].json["code"] == "QUOTE_EXPIRED"
    assert len(customer.get("/accounts").json["items"]) == 2


def test_refused_first_deposit_opens_nothing(customer):
    customer.pay_quote(customer.create_quote("/hajj/quotes", amount=200_000))

    assert get_hajj_account(customer) is None


def test_hajj_funds_pay_for_nothing_else(app, saver):
    quote = saver.create_quote(
        "/giving/quotes", institutionId=create_institution(app), amount=5_000
    )

    response = saver.pay_quote(quote, account_id=get_hajj_account(saver)["id"])

    assert response.json["code"] == "ACCOUNT_NOT_ALLOWED"


def test_closing_returns_the_funds_and_stops_the_plan(saver, clock, run_jobs):
    save_plan(saver)

    saver.pay_quote(saver.create_quote("/hajj/closing-quotes"))
    clock.advance(days=30)
    run_jobs("run_due_hajj_plans")

    assert (saver.get_balance(), get_hajj_account(saver), list_runs(saver)) == (1_000_000, None, [])


def test_deposit_after_the_closing_quote_expires_it(saver):
    closing_quote = saver.create_quote("/hajj/closing-quotes")
    saver.pay_quote(saver.create_quote("/hajj/quotes", amount=50_000))

    assert saver.pay_quote(closing_quote).json["code"] == "QUOTE_EXPIRED"
    assert get_hajj_account(saver)["balance"] == 150_000


def test_frozen_account_cannot_be_closed(app, saver):
    quote = saver.create_quote("/hajj/closing-quotes")
    StaffClient(app).post(
        f"/console/accounts/{get_hajj_account(saver)['id']}/freeze", reason="Fraud"
    )

    assert saver.pay_quote(quote).json["code"] == "ACCOUNT_FROZEN"


def test_console_package_is_listed_until_it_departs(app, customer, clock):
    texts = {
        f"{name}-{language}": "Umrah"
        for name in ("name", "description", "inclusions")
        for language in ("en", "id")
    }
    StaffClient(app).post(
        "/console/pilgrimage-packages/new",
        kind="umrah",
        organizer="Safar",
        contact_phone="021 555 0142",
        price="28.500.000",
        day_count="9",
        departure_city="Jakarta",
        departure_date="2027-01-13",
        is_active="y",
        **texts,
    )

    assert [item["price"] for item in customer.get("/hajj/packages").json["items"]] == [28_500_000]
    clock.advance(days=1)
    assert customer.get("/hajj/packages").json["items"] == []
