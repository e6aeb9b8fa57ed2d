OTHER_BANK_ACCOUNT = {"bankCode": "014", "accountNumber": "5270318840"}


def quote_internal_transfer(customer, recipient, amount=25_000, **body):
    return customer.create_quote(
        "/transfers/quotes", accountNumber=recipient.account_number, amount=amount, **body
    )


def quote_interbank_transfer(customer, amount=25_000, **body):
    return customer.create_quote("/transfers/quotes", **OTHER_BANK_ACCOUNT, amount=amount, **body)
