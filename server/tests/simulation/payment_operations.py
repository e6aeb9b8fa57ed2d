"""Everyday payments. Each operation takes the simulation and a random customer."""

from dev.bill_samples import SAMPLE_BILLERS, SCHOOL_CODE, STUDENT_NUMBER
from dev.qris_codes import create_qris_payload
from dev.simulator.partners.interbank import create_credit_request
from dev.simulator.partners.qris import create_refund_request
from tests.support.snap import call_bank_as
from tests.support.transfers import OTHER_BANK_ACCOUNT

BILLER_CATEGORIES = sorted({category for category, *_ in SAMPLE_BILLERS.values()} - {"ewallet"})


def deliver_partner_request(simulation, partner_name, path, body):
    for _ in range(simulation.random.randint(1, 2)):
        reply = call_bank_as(simulation.running_simulator, partner_name, path, body)
        assert not reply["responseCode"].startswith("5"), reply


def transfer_internally(simulation, customer):
    recipient = simulation.choose_item(simulation.customers)
    amount = simulation.choose_amount(10_000, 30_000_000)
    simulation.pay(
        customer, "/transfers/quotes", accountNumber=recipient.account_number, amount=amount
    )


def transfer_to_other_bank(simulation, customer):
    amount = simulation.choose_amount(10_000, 30_000_000)
    simulation.pay(customer, "/transfers/quotes", **OTHER_BANK_ACCOUNT, amount=amount)


def receive_credit(simulation, customer):
    body = create_credit_request(
        customer.account_number, simulation.choose_amount(1_000_000, 90_000_000)
    )
    deliver_partner_request(simulation, "interbank", "/transfer-intrabank", body)


def pay_merchant(simulation, customer):
    amount = simulation.choose_amount(1_000, 3_000_000)
    payment = simulation.pay(customer, "/qr/quotes", payload=create_qris_payload(), amount=amount)
    simulation.records["qr_payments"].append(payment)


def refund_merchant_payment(simulation, _customer):
    """The acquirer refunds only what it has accepted, which may still be pending at the bank."""
    accepted_payments = simulation.get_accepted_payments()
    payment = simulation.choose_item(
        [
            item
            for item in simulation.records["qr_payments"]
            if item["reference"] in accepted_payments
        ][-3:]
    )
    body = create_refund_request(
        payment["reference"], payment["amount"] // simulation.random.randint(1, 3)
    )
    deliver_partner_request(simulation, "qris", "/qr/qr-mpm-refund", body)


def pay_biller(simulation, customer, category):
    biller = simulation.choose_listed_item(customer, "/bills/billers", category=category)["biller"]
    number = f"0812{simulation.random.randrange(3):010d}"
    number = number[:4] + number[4 - biller["minDigitCount"] :]
    inquiry = simulation.post(
        customer,
        "/bills/inquiry",
        billerId=biller["id"],
        customerNumber=STUDENT_NUMBER if biller["code"] == SCHOOL_CODE else number,
    )
    item = simulation.choose_item(inquiry["items"])
    amount = (
        None
        if item["mode"] == "exact"
        else item["minimumAmount"] + simulation.choose_amount(1, 300_000)
    )
    items = [
        *({"id": item_id} for item_id in item["requiredItemIds"]),
        {"id": item["id"], "amount": amount},
    ]
    simulation.pay(customer, "/bills/quotes", inquiryId=inquiry["id"], items=items)


def pay_bill(simulation, customer):
    pay_biller(simulation, customer, simulation.choose_item(BILLER_CATEGORIES))


def top_up_wallet(simulation, customer):
    pay_biller(simulation, customer, "ewallet")


def use_card(simulation, customer):
    holder = {"customerId": str(customer.customer_id), "holderName": customer.full_name}
    if simulation.get(customer, "/card/dashboard")["card"] is None:
        simulation.control_partner("cards/issue", **holder)
        simulation.control_partner("cards/status", **holder, status="active")
    amount = simulation.choose_amount(50_000, 3_000_000)
    simulation.control_partner(
        "cards/transaction", **holder, kind="purchase", description="Toko Lentera", amount=amount
    )
    if simulation.has_chance(0.7):
        simulation.control_partner("cards/statement", **holder)
    option = simulation.choose_item(["full", "minimum", "other"])
    simulation.pay(
        customer, "/card/quotes", option=option, amount=amount if option == "other" else None
    )


def pay_zakat(simulation, customer):
    institution = simulation.choose_listed_item(customer, "/giving/institutions")
    assets = simulation.choose_amount(20_000_000, 400_000_000)
    basis = simulation.choose_item(["income", "wealth"])
    simulation.pay(
        customer,
        "/zakat/quotes",
        basis=basis,
        assets=assets,
        isHeldForYear=True,
        institutionId=institution["id"],
    )


def donate_to_campaign(simulation, customer):
    campaign = simulation.choose_listed_item(customer, "/giving/campaigns")
    simulation.pay(
        customer,
        "/giving/quotes",
        campaignId=campaign["id"],
        amount=simulation.choose_amount(5_000, 2_000_000),
    )


def save_for_hajj(simulation, customer):
    simulation.pay(customer, "/hajj/quotes", amount=simulation.choose_amount(100_000, 5_000_000))
    if simulation.has_chance(0.5):
        simulation.put(
            customer,
            "/hajj/plan",
            dayOfMonth=simulation.random.randint(1, 28),
            monthlyAmount=simulation.choose_amount(100_000, 5_000_000),
            sourceAccountId=str(customer.account_id),
            pin=customer.pin,
        )


def close_hajj_account(simulation, customer):
    simulation.pay(customer, "/hajj/closing-quotes")


OPERATIONS = [
    transfer_internally,
    transfer_to_other_bank,
    receive_credit,
    pay_merchant,
    refund_merchant_payment,
    pay_bill,
    top_up_wallet,
    use_card,
    pay_zakat,
    donate_to_campaign,
    save_for_hajj,
    close_hajj_account,
]
