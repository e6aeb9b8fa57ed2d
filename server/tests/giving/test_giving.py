from datetime import date
from functools import partial

from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.giving import create_campaign, create_institution, sum_payable_accounts


def test_concurrent_donations_sum_exactly(app, create_customer, institution_id, campaign_id):
    donors = [create_customer(balance=100_000) for _ in range(12)]
    amounts = [1_001 + index for index in range(12)]
    payments = [
        partial(
            donor.pay_quote,
            donor.create_quote("/giving/quotes", campaignId=campaign_id, amount=amount),
        )
        for donor, amount in zip(donors, amounts, strict=True)
    ]

    assert count_outcomes(run_concurrently(payments)) == {"OK": 12}

    campaign = donors[0].get(f"/giving/campaigns/{campaign_id}").json["campaign"]
    assert (campaign["collected"], campaign["donationCount"]) == (sum(amounts), 12)
    assert sum_payable_accounts(app) == {f"payable:donation:{institution_id}": sum(amounts)}


def test_each_fund_has_its_own_ledger_account(app, create_customer, institution_id, campaign_id):
    customer = create_customer(balance=1_000_000)
    quotes = [
        customer.create_quote("/giving/quotes", campaignId=campaign_id, amount=10_000),
        customer.create_quote("/giving/quotes", institutionId=institution_id, amount=20_000),
        customer.create_quote(
            "/zakat/quotes", institutionId=institution_id, basis="income", assets=10_000_000
        ),
    ]

    for quote in quotes:
        customer.pay_quote(quote)

    assert sum_payable_accounts(app) == {
        f"payable:donation:{institution_id}": 10_000,
        f"payable:infaq:{institution_id}": 20_000,
        f"payable:zakat:{institution_id}": 250_000,
    }


def test_refused_payment_leaves_the_progress_unchanged(customer, campaign_id):
    quote = customer.create_quote("/giving/quotes", campaignId=campaign_id, amount=100_001)

    assert customer.pay_quote(quote).json["code"] == "INSUFFICIENT_FUNDS"
    assert customer.get("/giving/campaigns").json["items"][0]["collected"] == 0


def test_campaign_that_ends_after_the_quote_takes_no_money(app, customer, institution_id, clock):
    campaign_id = create_campaign(app, institution_id, ends_on=date(2027, 1, 12))
    clock.advance(hours=13, minutes=58)
    quote = customer.create_quote("/giving/quotes", campaignId=campaign_id, amount=10_000)
    clock.advance(minutes=2)

    assert customer.pay_quote(quote).json["code"] == "CAMPAIGN_CLOSED"
    assert customer.get_balance() == 100_000


def test_list_has_only_open_campaigns_of_the_kind(app, customer, institution_id, campaign_id):
    create_campaign(app, institution_id, kind="infaq")
    create_campaign(app, institution_id, is_active=False)
    create_campaign(app, institution_id, ends_on=date(2027, 1, 11))
    create_campaign(app, create_institution(app, is_active=False))

    items = customer.get("/giving/campaigns", kind="donation").json["items"]

    assert [item["id"] for item in items] == [campaign_id]


def test_amount_below_the_minimum_is_refused(customer, campaign_id):
    response = customer.post("/giving/quotes", campaignId=campaign_id, amount=999)

    assert response.json["details"] == {"minimum": 1_000}


def test_quote_needs_exactly_one_recipient(customer, campaign_id, institution_id):
    for recipients in ({}, {"campaignId": campaign_id, "institutionId": institution_id}):
        assert customer.post("/giving/quotes", amount=5_000, **recipients).status_code == 400
