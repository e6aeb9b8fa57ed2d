from dev.qris_codes import create_qris_payload


def quote_qr_payment(customer, amount=25_000):
    return customer.create_quote("/qr/quotes", payload=create_qris_payload(), amount=amount)
