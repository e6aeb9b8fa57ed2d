import pytest

from wafira.ledger.bank_balances import calculate_balances

CAMPAIGN_FIELDS = {
    "title-en": "Books",
    "title-id": "Buku",
    "description-en": "For schools",
    "description-id": "Untuk sekolah",
    "cause": "education",
    "target": "1.250.000",
    "is_active": "y",
}


@pytest.fixture
def balance_path(customer, institution_id):
    customer.pay_quote(
        customer.create_quote("/giving/quotes", institutionId=institution_id, amount=50_000)
    )
    return f"/console/institution-balances/{institution_id}?fund=infaq"


def test_new_campaign_appears_in_the_app(administrator, customer, institution_id):
    administrator.post(
        "/console/campaigns/new", institution_id=institution_id, kind="infaq", **CAMPAIGN_FIELDS
    )

    [campaign] = customer.get("/giving/campaigns").json["items"]
    assert (campaign["title"], campaign["target"]) == ({"en": "Books", "id": "Buku"}, 1_250_000)


def test_edit_keeps_the_collected_amount_and_the_fund(administrator, customer, campaign_id):
    customer.pay_quote(
        customer.create_quote("/giving/quotes", campaignId=campaign_id, amount=5_000)
    )
    assert 'value="Air bersih"' in administrator.get(f"/console/campaigns/{campaign_id}").text

    administrator.post(f"/console/campaigns/{campaign_id}", kind="infaq", **CAMPAIGN_FIELDS)

    [campaign] = customer.get("/giving/campaigns").json["items"]
    assert (campaign["target"], campaign["collected"], campaign["kind"]) == (
        1_250_000,
        5_000,
        "donation",
    )


def test_payout_reduces_what_is_owed_once(administrator, balance_path):
    for _ in range(2):
        administrator.post(balance_path, amount="20.000", reference="TRF-1")

    assert "<strong>Rp30.000</strong>" in administrator.get("/console/institution-balances").text


def test_payout_is_posted_to_the_ledger_once(app, administrator, balance_path, institution_id):
    for _ in range(2):
        administrator.post(balance_path, amount="20.000", reference="TRF-1")

    with app.app_context():
        balances = calculate_balances()
    assert balances[f"payable:infaq:{institution_id}"] == 30_000
    assert balances["settlement:remittances"] == 20_000


def test_payout_above_what_is_owed_is_refused(administrator, balance_path):
    response = administrator.post(balance_path, amount="50.001", reference="TRF-1")

    assert "exceeds the Rp50.000 owed" in response.text
