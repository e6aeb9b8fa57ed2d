import pytest


@pytest.fixture
def sign_in(customer, start_sign_in, verify_otp, submit_pin):
    def complete_steps(pin=None):
        verification = verify_otp(
            verify_otp(start_sign_in(customer.phone), customer.phone), customer.email
        )
        return submit_pin("/sessions", verification, pin or customer.pin)

    return complete_steps


def test_new_device_needs_the_email_code(customer, start_sign_in, verify_otp, submit_pin):
    verification = verify_otp(start_sign_in(customer.phone), customer.phone)

    assert verification["step"] == "email_otp"
    assert (
        submit_pin("/sessions", verification, customer.pin)["code"] == "VERIFICATION_STEP_INVALID"
    )


def test_known_device_skips_the_email_code(customer, sign_in, start_sign_in, verify_otp):
    sign_in()

    assert verify_otp(start_sign_in(customer.phone), customer.phone)["step"] == "verified"


def test_email_on_file_cannot_be_replaced_during_sign_in(
    client, customer, start_sign_in, verify_otp
):
    token = verify_otp(start_sign_in(customer.phone), customer.phone)["token"]

    response = client.post("/otp/send", json={"verificationToken": token, "email": "x@example.com"})

    assert response.json["code"] == "VERIFICATION_STEP_INVALID"


def test_wrong_pin_does_not_sign_in(sign_in):
    assert sign_in("000000")["code"] == "PIN_INCORRECT"


def test_sign_in_revokes_the_other_device(customer, sign_in):
    sign_in()

    assert customer.get("/accounts").json["details"] == {"reason": "other_device"}


def test_reply_does_not_reveal_whether_a_number_is_registered(create_customer, start_sign_in):
    create_customer(phone="+6281211110999")

    registered, unknown = start_sign_in("081211110999"), start_sign_in("081222220999")

    assert registered | {"token": ""} == unknown | {"token": ""}


def test_token_fails_after_sign_out(customer):
    customer.delete("/sessions/current")

    assert customer.get("/accounts").status_code == 401


def test_session_expires_90_days_after_its_last_use(customer, clock):
    for _ in range(2):
        clock.advance(days=89)
        assert customer.get("/accounts").status_code == 200
    clock.advance(days=90)

    assert customer.get("/accounts").json["details"] == {"reason": "expired"}
