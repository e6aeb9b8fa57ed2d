import pytest

from tests.support.qr import quote_qr_payment

NEW_PIN = "975310"


def submit_identity(verifier, verification, customer, national_id=None):
    return verifier.post(
        "/pin-resets/identity",
        verification,
        nationalId=national_id or customer.national_id,
        birthDate=str(customer.birth_date),
    )


def submit_new_pin(verifier, verification):
    return verifier.post("/pin-resets/complete", verification, pin=NEW_PIN, deviceName="Phone")


@pytest.fixture
def identify(verifier):
    def run(customer):
        verification = verifier.complete("/pin-resets", phone=customer.phone)
        assert submit_identity(verifier, verification, customer).status_code == 204
        return verification

    return run


def test_reset_signs_in_with_the_new_pin_and_ends_the_old_session(verifier, identify, customer):
    session = submit_new_pin(verifier, identify(customer)).json

    assert customer.get("/profile").json["code"] == "SESSION_ENDED"
    customer.access_token = session["accessToken"]
    assert customer.post("/pin/verify", pin=NEW_PIN).status_code == 204


def test_reset_on_the_signed_in_device_keeps_its_session(identify, customer):
    customer.post("/pin/reset", verificationToken=identify(customer)["token"], pin=NEW_PIN)

    assert customer.post("/pin/verify", pin=NEW_PIN).status_code == 204


def test_another_customers_verification_resets_nothing(identify, customer, create_customer):
    token = identify(create_customer())["token"]

    assert (
        customer.post("/pin/reset", verificationToken=token, pin=NEW_PIN).json["code"]
        == "VERIFICATION_EXPIRED"
    )


def test_reset_needs_the_email_code(verifier, customer):
    verification = verifier.verify_step(verifier.start("/pin-resets", phone=customer.phone))

    assert (
        submit_identity(verifier, verification, customer).json["code"]
        == "VERIFICATION_STEP_INVALID"
    )


def test_reset_needs_the_identity(verifier, customer):
    verification = verifier.complete("/pin-resets", phone=customer.phone)

    assert (
        submit_identity(verifier, verification, customer, "1" * 16).json["code"]
        == "DETAILS_MISMATCH"
    )
    assert submit_new_pin(verifier, verification).json["code"] == "VERIFICATION_STEP_INVALID"


def test_identity_guesses_are_limited(verifier, customer):
    verification = verifier.complete("/pin-resets", phone=customer.phone)
    for _ in range(5):
        submit_identity(verifier, verification, customer, "1" * 16)

    assert submit_identity(verifier, verification, customer).json["code"] == "RATE_LIMITED"


def test_sign_in_codes_do_not_reset_the_pin(verifier, customer):
    verification = verifier.complete("/sign-ins", phone=customer.phone)

    assert (
        submit_identity(verifier, verification, customer).json["code"]
        == "VERIFICATION_STEP_INVALID"
    )


def test_verification_resets_once(verifier, identify, customer):
    verification = identify(customer)
    submit_new_pin(verifier, verification)

    assert submit_new_pin(verifier, verification).json["code"] == "VERIFICATION_EXPIRED"


def test_codes_of_a_replaced_email_reset_nothing(verifier, identify, customer):
    verification = identify(customer)
    change = customer.post("/contact-changes", pin=customer.pin, email="new@example.com").json
    customer.post(
        "/contact-changes/complete", verificationToken=verifier.verify_step(change)["token"]
    )

    assert submit_new_pin(verifier, verification).json["code"] == "VERIFICATION_STEP_INVALID"


def test_reset_does_not_lift_a_lock(identify, customer):
    for _ in range(3):
        customer.post("/pin/verify", pin="000001")

    customer.post("/pin/reset", verificationToken=identify(customer)["token"], pin=NEW_PIN)

    assert customer.post("/pin/verify", pin=NEW_PIN).json["code"] == "PIN_LOCKED"


def test_second_reset_does_not_renew_the_capped_allowance(identify, create_customer, clock):
    customer = create_customer(balance=5_000_000)
    outcomes = []
    for _ in range(2):
        customer.post("/pin/reset", verificationToken=identify(customer)["token"], pin=NEW_PIN)
        quote = quote_qr_payment(customer, amount=600_000)
        outcomes.append(customer.pay_quote(quote, pin=NEW_PIN).json.get("code"))
        clock.advance(minutes=2)

    assert outcomes == [None, "SECURITY_CAP_EXCEEDED"]
