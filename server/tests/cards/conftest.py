import pytest

from dev.simulator.card_accounts import CardBook
from dev.simulator.partners.card_issuer import SAMPLE_CARD_NUMBER, SAMPLE_EXPIRY


@pytest.fixture
def customer(create_customer):
    return create_customer(balance=5_000_000)


@pytest.fixture
def control_issuer(running_simulator, customer):
    def control(path, holder=customer, **fields):
        body = {"customerId": str(holder.customer_id), "holderName": holder.full_name, **fields}
        return running_simulator.app.test_client().post(f"/control/cards/{path}", json=body).json

    return control


@pytest.fixture
def post_purchase(control_issuer):
    return lambda amount: control_issuer(
        "transaction", kind="purchase", description="Toko Lentera", amount=amount
    )


@pytest.fixture
def issuer_account(control_issuer, customer, simulator):
    """The issuer's record of the customer's newly issued card."""
    control_issuer("issue")
    return simulator.get_state(CardBook).accounts_by_customer_id[str(customer.customer_id)]


@pytest.fixture
def billed_account(issuer_account, control_issuer, post_purchase):
    """An active card with 2,000,000 billed, due in 20 days, and 300,000 unbilled."""
    control_issuer("status", status="active")
    post_purchase(2_000_000)
    control_issuer("statement")
    post_purchase(300_000)
    return issuer_account


@pytest.fixture
def start_activation(customer):
    return lambda number=SAMPLE_CARD_NUMBER, expiry=SAMPLE_EXPIRY: customer.post(
        "/card/activations", cardNumber=number, expiry=expiry
    )


@pytest.fixture
def verified_token(customer, issuer_account, start_activation, read_otp):
    token = start_activation().json["token"]
    customer.post("/otp/verify", verificationToken=token, code=read_otp(customer.phone))
    return token


@pytest.fixture
def get_card(customer):
    return lambda: customer.get("/card/dashboard").json["card"]


@pytest.fixture
def list_notification_titles(customer):
    return lambda: [item["title"]["en"] for item in customer.get("/notifications").json["items"]]
