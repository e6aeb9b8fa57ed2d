"""Another customer's id gives 404. The owner's same request proves that the id exists."""

from tests.bills.samples import DECEMBER_BILL
from tests.financing.helpers import MULTIPURPOSE_ORDER
from tests.support.openapi import OPENAPI_DOCUMENT, get_id_name
from tests.support.qr import quote_qr_payment


def find_exposed_requests(owner, other_customer, requests):
    """Return the requests that do not give 404 to `other_customer` alone, with both statuses.

    Each request is a method, a path and a function from the sender to the body.
    """
    exposed_requests = {}
    for method, path, create_body in requests:
        other_status, owner_status = (
            sender.send_request(
                method, path, json=create_body(sender), headers={"Idempotency-Key": path}
            ).status_code
            for sender in (other_customer, owner)
        )
        if other_status != 404 or owner_status == 404:
            exposed_requests[method, path] = (other_status, owner_status)
    return exposed_requests


def test_another_customers_id_in_a_path_is_not_found(owner, customer, owned_ids, catalog_ids):
    body_factories = {
        "/beneficiaries/{id}": lambda _: {"nickname": "Budi"},
        "/deposits/{id}/rollover": lambda _: {"rollover": True},
        "/financing/contracts/{id}/automatic-debit": lambda sender: {
            "accountId": str(sender.account_id),
            "pin": sender.pin,
        },
    }
    requests = [
        (
            method.upper(),
            path.format(id=owned_ids[get_id_name(path)], month="2027-01"),
            body_factories.get(path, lambda _: None),
        )
        for path, operations in OPENAPI_DOCUMENT["paths"].items()
        if "{id}" in path and get_id_name(path) not in catalog_ids
        for method in operations
    ]
    requests.sort(key=lambda request: request[0] == "DELETE")

    assert find_exposed_requests(owner, customer, requests) == {}


def test_another_customers_id_in_a_body_is_not_found(owner, customer, owned_ids):
    def create_request(path, id_name, **fields):
        return "POST", path, lambda _: {id_name: owned_ids[id_name], **fields}

    account_id, pin = owned_ids["accountId"], owner.pin
    hajj_plan = {
        "sourceAccountId": account_id,
        "dayOfMonth": 5,
        "monthlyAmount": 500_000,
        "pin": pin,
    }
    for sender in (owner, customer):
        sender.pay_quote(sender.create_quote("/hajj/quotes", amount=100_000))
    requests = [
        create_request("/bills/quotes", "inquiryId", items=[{"id": DECEMBER_BILL}]),
        create_request("/financing/acceptances/quotes", "applicationId"),
        create_request("/financing/applications", "incomeDocumentId", order=MULTIPURPOSE_ORDER),
        create_request("/financing/instalments/quotes", "contractId", number=49),
        create_request("/financing/settlements/quotes", "contractId"),
        create_request("/financing/pawn-renewals/quotes", "pawnId"),
        create_request("/financing/pawn-repayments/quotes", "pawnId"),
        create_request(
            "/support/cases", "transactionId", reason="other", message="Please check this"
        ),
        (
            "POST",
            "/financing/simulations",
            lambda _: {"order": {"product": "gold_pawn", "planId": owned_ids["contractId"]}},
        ),
        ("PUT", "/hajj/plan", lambda _: hajj_plan),
        (
            "POST",
            "/payments",
            lambda sender: {
                "quoteId": owned_ids["quoteId"],
                "accountId": str(sender.account_id),
                "pin": pin,
            },
        ),
        (
            "POST",
            "/payments",
            lambda sender: {
                "quoteId": quote_qr_payment(sender)["id"],
                "accountId": account_id,
                "pin": pin,
            },
        ),
    ]

    assert find_exposed_requests(owner, customer, requests) == {}
