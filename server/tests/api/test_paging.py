from tests.support.qr import quote_qr_payment


def test_pages_cover_each_transaction_once_newest_first(customer):
    for amount in (1, 2, 3):
        customer.pay_quote(quote_qr_payment(customer, amount))

    first_page = customer.get("/transactions", limit=2).json
    last_page = customer.get("/transactions", limit=2, cursor=first_page["nextCursor"]).json

    assert [item["amount"] for item in first_page["items"] + last_page["items"]] == [
        3,
        2,
        1,
        100_000,
    ]
    assert last_page["nextCursor"] is None
