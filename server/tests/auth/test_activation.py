import pytest


@pytest.fixture
def start_activation(client):
    def start(customer, **overrides):
        body = {
            "accountNumber": customer.account_number,
            "cardLastDigits": customer.card_last_digits,
            "birthDate": customer.birth_date.isoformat(),
            "deviceId": "first-device-0000",
        }
        return client.post("/activations", json=body | overrides).json

    return start


@pytest.fixture
def new_customer(create_customer):
    return create_customer(pin=None, balance=100_000)


def test_activation_signs_the_customer_in(new_customer, start_activation, verify_otp, submit_pin):
    verification = verify_otp(start_activation(new_customer), new_customer.phone)

    session = submit_pin("/activations/complete", verification, "135790")

    new_customer.access_token = session["accessToken"]
    assert new_customer.get_balance() == 100_000


@pytest.mark.parametrize(
    "override",
    [{"accountNumber": "1111111111"}, {"cardLastDigits": "000000"}, {"birthDate": "1990-08-18"}],
)
def test_every_mismatch_gets_the_same_refusal(new_customer, start_activation, override):
    assert start_activation(new_customer, **override)["code"] == "DETAILS_MISMATCH"


def test_sixth_attempt_in_an_hour_is_refused(new_customer, start_activation):
    for _ in range(5):
        start_activation(new_customer, cardLastDigits="000000")

    assert start_activation(new_customer)["code"] == "RATE_LIMITED"


def test_pin_cannot_be_set_before_the_code(new_customer, start_activation, submit_pin):
    refusal = submit_pin("/activations/complete", start_activation(new_customer), "135790")

    assert refusal["code"] == "VERIFICATION_STEP_INVALID"


def test_activation_never_resets_a_pin(customer, start_activation, verify_otp, submit_pin):
    verification = verify_otp(
        verify_otp(start_activation(customer), customer.phone), customer.email
    )

    refusal = submit_pin("/activations/complete", verification, "135790")

    assert verification["customerState"] == "activated"
    assert refusal["code"] == "VERIFICATION_STEP_INVALID"


def test_missing_email_is_collected_and_verified(
    client, create_customer, start_activation, verify_otp, submit_pin
):
    customer = create_customer(pin=None, email=None)
    verification = verify_otp(start_activation(customer), customer.phone)
    assert verification["step"] == "email_address"
    client.post(
        "/otp/send", json={"verificationToken": verification["token"], "email": "A@example.com"}
    )
    verify_otp(verification, "a@example.com")

    customer.access_token = submit_pin("/activations/complete", verification, "135790")[
        "accessToken"
    ]

    assert customer.get("/profile").json["email"] == "a@example.com"


@pytest.mark.parametrize("pin", ["111111", "123456", "654321", "170890", "900817"])
def test_simple_pin_is_refused(new_customer, start_activation, verify_otp, submit_pin, pin):
    verification = verify_otp(start_activation(new_customer), new_customer.phone)

    assert submit_pin("/activations/complete", verification, pin)["code"] == "PIN_TOO_SIMPLE"
