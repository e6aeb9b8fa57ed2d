import pytest

from tests.support.transfers import OTHER_BANK_ACCOUNT, quote_interbank_transfer


@pytest.mark.parametrize(
    ("method", "path_template"),
    [
        ("PUT", "/beneficiaries/{beneficiary_id}"),
        ("DELETE", "/beneficiaries/{beneficiary_id}"),
        ("GET", "/payments/{payment_id}"),
        ("GET", "/transactions?accountId={account_id}"),
        ("GET", "/accounts/{account_id}/statements"),
        ("GET", "/accounts/{account_id}/statements/2027-01"),
    ],
)
def test_only_the_owner_can_use_an_id(customer, create_customer, method, path_template):
    path = path_template.format(
        account_id=customer.account_id,
        beneficiary_id=customer.post("/beneficiaries", **OTHER_BANK_ACCOUNT).json["id"],
        payment_id=customer.pay_quote(quote_interbank_transfer(customer)).json["id"],
    )

    assert create_customer().send_request(method, path, json={}).status_code == 404
    assert customer.send_request(method, path, json={}).status_code < 300


def test_another_customers_account_cannot_pay_a_transfer(customer, recipient):
    response = customer.pay_quote(
        quote_interbank_transfer(customer), account_id=recipient.account_id
    )

    assert response.status_code == 404
